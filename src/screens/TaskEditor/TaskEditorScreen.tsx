import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TaskEditorScreen() {
  return <Screen header={<BackHeader title="TaskEditor" />}>{null}</Screen>;
}
