import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/StateViews';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';

export function NoWatchState({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const isAdmin = circle.role === 'admin';
  const pairAction = {
    label: 'Pair a watch',
    onPress: () => navigation.navigate('ReplaceWatch', { wearerId: circle.id }),
  };
  return (
    <EmptyState
      icon="watch"
      tone="neutral"
      title="No watch"
      message={`${getFirstName(circle.name)} can’t send alerts or be located until ${isAdmin ? 'you pair' : 'an admin pairs'} one.`}
      action={isAdmin ? pairAction : undefined}
    />
  );
}
