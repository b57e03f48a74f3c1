import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function PlannerScreen() {
  return <Screen header={<BackHeader title="Planner" />}>{null}</Screen>;
}
