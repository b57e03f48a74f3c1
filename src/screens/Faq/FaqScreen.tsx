import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function FaqScreen() {
  return <Screen header={<BackHeader title="Faq" />}>{null}</Screen>;
}
