import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../services/api/types';
import { formatAnswerTime, getPersonLabel } from '../../utils/alerts';
import { getFirstName } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { capitalize } from '../../utils/text';
import { AlertLocationCard } from './AlertLocationCard';
import { AlertTimeline } from './AlertTimeline';
import { ContactRow } from './ContactRow';
import { QuickActions } from './QuickActions';
import { ResolutionCard } from './ResolutionCard';

interface AlertProps {
  alert: Schemas['Alert'];
}

function BackupNotice({ alert }: AlertProps) {
  const viewerId = useCurrentUser().id;
  if (!alert.handler) return null;
  const handlerName = capitalize(getPersonLabel(alert.handler, viewerId));

  if (alert.isHandlerGone) {
    return (
      <Notice
        tone="warning"
        title={`${handlerName} can no longer handle this`}
        message={`Check on ${getFirstName(alert.wearerName)}, then mark the alert resolved.`}
      />
    );
  }
  if (!alert.events.some(event => event.kind === 'backup_requested'))
    return null;
  return alert.handler.id === viewerId ? (
    <Notice
      icon="account-multiple-plus"
      title="You asked for backup"
      message="If nobody calls, phone a member below."
    />
  ) : (
    <Notice
      tone="warning"
      icon="account-multiple-plus"
      title={`${handlerName} needs backup`}
      message="Call to find out how you can help."
    />
  );
}

function UnresolvedContent({ alert }: AlertProps) {
  const navigation = useNavigation();
  const handler = alert.contacts.find(
    contact => contact.userId === alert.handledByUserId,
  );
  const otherContacts = alert.contacts.filter(contact => contact !== handler);

  return (
    <>
      <BackupNotice alert={alert} />
      {handler && (
        <RowGroup>
          <ContactRow contact={handler} subtitle={formatAnswerTime(alert)} />
        </RowGroup>
      )}
      <QuickActions
        wearerName={alert.wearerName}
        wearerPhone={alert.wearerPhone}
        destination={alert.newerFix ?? alert.fix}
        emergencyNumber={alert.emergencyNumber}
      />
      <AlertLocationCard alert={alert} />
      <RowGroup>
        <Row
          icon="medical-bag"
          title="Emergency info"
          subtitle="Address, door code, medicines"
          onPress={() =>
            navigation.navigate('EmergencyInfo', { wearerId: alert.wearerId })
          }
        />
      </RowGroup>
      <AlertTimeline alert={alert} />
      {otherContacts.length > 0 && (
        <RowGroup label="Call a member">
          {otherContacts.map(contact => (
            <ContactRow
              key={contact.userId}
              contact={contact}
              subtitle={formatPhone(contact.phone)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function AlertContent({ alert }: AlertProps) {
  if (alert.status !== 'resolved') return <UnresolvedContent alert={alert} />;
  return (
    <>
      <ResolutionCard alert={alert} />
      <AlertLocationCard alert={alert} />
      <AlertTimeline alert={alert} />
    </>
  );
}
