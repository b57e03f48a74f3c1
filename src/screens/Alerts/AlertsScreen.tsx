import { TitleHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { NotPermittedState } from '../../components/StateViews';
import { useSelectedCircle } from '../../contexts/SelectedCircleContext';
import { getFirstName } from '../../utils/names';
import { AlertHistory } from './AlertHistory';

export function AlertsScreen() {
  const circle = useSelectedCircle();
  const header = <TitleHeader title="Alerts" subtitle={circle.name} />;

  return circle.rights.alerts ? (
    <Screen header={header} isScrollable={false}>
      <AlertHistory circle={circle} />
    </Screen>
  ) : (
    <Screen header={header} hasTabBar>
      <NotPermittedState
        message={`You don’t get ${getFirstName(circle.name)}’s alerts. An admin of this circle can change that.`}
      />
    </Screen>
  );
}
