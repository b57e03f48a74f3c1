import type { RootScreenProps } from '../../navigation/types';
import { CirclesList } from './CirclesList';

export function CirclesScreen({ route }: RootScreenProps<'Circles'>) {
  return <CirclesList isRoot={false} inviteCode={route.params?.inviteCode} />;
}
