import type { ReactNode } from 'react';
import { BackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import { useCircles } from '../../hooks/useCircles';
import type { Schemas } from '../../services/api/types';

interface CircleGateProps {
  wearerId: string;
  /** The header of the loading, error and "Not permitted" states. */
  title: string;
  requirement: 'membership' | 'admin' | 'alerts';
  children: (circle: Schemas['Circle']) => ReactNode;
}

/** Renders `children` while the user meets `requirement` in the circle. */
export function CircleGate({
  wearerId,
  title,
  requirement,
  children,
}: CircleGateProps) {
  const circlesQuery = useCircles();
  const circle = circlesQuery.data?.find(({ id }) => id === wearerId);

  if (
    circle &&
    {
      membership: true,
      admin: circle.role === 'admin',
      alerts: circle.rights.alerts,
    }[requirement]
  ) {
    return children(circle);
  }
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryView
        query={circlesQuery}
        isPermitted={!circle}
        notPermittedMessage={
          requirement === 'admin'
            ? 'Only an admin of this circle can open this.'
            : undefined
        }
      >
        {() => (
          <EmptyState
            icon="account-group"
            tone="neutral"
            title="You’re not in this circle"
            message="Ask one of its admins for an invitation."
          />
        )}
      </QueryView>
    </Screen>
  );
}
