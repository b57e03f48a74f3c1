import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import { useExternalLinks } from '../../components/useExternalLinks';
import { useEmergencyInfo } from '../../hooks/useEmergencyInfo';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { CircleGate } from '../CareCircle/CircleGate';
import { InfoEntry } from './InfoEntry';

const TITLE = 'Emergency info';

export function EmergencyInfoScreen({
  route,
}: RootScreenProps<'EmergencyInfo'>) {
  return (
    <CircleGate
      wearerId={route.params.wearerId}
      title={TITLE}
      requirement="alerts"
    >
      {circle => <EmergencyInfo circle={circle} />}
    </CircleGate>
  );
}

function isEmpty({
  homeAddress,
  doorCode,
  conditions,
  medicines,
  allergies,
}: Schemas['EmergencyInfo']): boolean {
  return ![homeAddress, doorCode, conditions, medicines, allergies].some(
    Boolean,
  );
}

function EmergencyInfo({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { callPhone } = useExternalLinks();
  const query = useEmergencyInfo(circle);
  const isAdmin = circle.role === 'admin';
  const firstName = getFirstName(circle.name);
  const emergencyNumber = query.data?.emergencyNumber;
  const openEditor = () =>
    navigation.navigate('EditEmergencyInfo', { wearerId: circle.id });

  const hiddenDoorCodeText = !query.isStoredCopy
    ? 'Shown only during an alert'
    : query.error
      ? 'Needs a connection. It’s never kept on this phone.'
      : 'Loading…';

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <BackHeader
          title={TITLE}
          subtitle={circle.name}
          trailing={
            isAdmin && (
              <IconButton
                icon="pencil-outline"
                label="Edit emergency info"
                isDisabled={isOffline}
                onPress={openEditor}
              />
            )
          }
        />
      }
      footer={
        emergencyNumber && (
          <Button
            label={`Call ${formatPhone(emergencyNumber)}`}
            icon="ambulance"
            variant="danger"
            onPress={() => callPhone(emergencyNumber)}
          />
        )
      }
    >
      <QueryView query={query}>
        {info =>
          isEmpty(info) ? (
            <EmptyState
              icon="medical-bag"
              title="Nothing here yet"
              message={`${isAdmin ? 'Add' : 'An admin can add'} ${firstName}’s address, door code and medicines, so whoever answers an alert has them at hand.`}
              action={
                isAdmin
                  ? {
                      label: 'Add emergency info',
                      icon: 'plus',
                      isDisabled: isOffline,
                      onPress: openEditor,
                    }
                  : undefined
              }
            />
          ) : (
            <>
              <RowGroup
                label="Getting there"
                footnote={
                  info.emergencyNumber.startsWith('+')
                    ? undefined
                    : `${info.emergencyNumber} reaches the dispatcher where you are, not where ${firstName} is. Give them the address first.`
                }
              >
                <InfoEntry
                  icon="home-outline"
                  label="Home address"
                  value={info.homeAddress}
                />
                <InfoEntry
                  icon="key-outline"
                  label="Door or key-safe code"
                  value={info.doorCode ?? ''}
                  emptyText={
                    info.doorCode === null ? hiddenDoorCodeText : undefined
                  }
                />
              </RowGroup>
              <RowGroup label="Health">
                <InfoEntry
                  icon="heart-pulse"
                  label="Conditions"
                  value={info.conditions}
                />
                <InfoEntry
                  icon="alert-octagon-outline"
                  label="Allergies"
                  value={info.allergies}
                />
                <InfoEntry
                  icon="pill"
                  label="Medicines"
                  value={info.medicines}
                />
                <InfoEntry
                  icon="cake-variant-outline"
                  label="Year of birth"
                  value={String(circle.birthYear)}
                />
              </RowGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
