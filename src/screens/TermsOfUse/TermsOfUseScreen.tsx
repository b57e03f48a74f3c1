import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function TermsOfUseScreen() {
  return <Screen header={<BackHeader title="TermsOfUse" />}>{null}</Screen>;
}
