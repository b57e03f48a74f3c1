import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TermsScreen() {
  return <Screen header={<BackHeader title="Terms" />}>{null}</Screen>;
}
