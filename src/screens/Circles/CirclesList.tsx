import { TitleHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';

export function CirclesList(_props: { isRoot: boolean }) {
  return (
    <Screen header={<TitleHeader title="Your circles" />}>
      <EmptyState title="Pair a watch or accept an invitation" />
    </Screen>
  );
}
