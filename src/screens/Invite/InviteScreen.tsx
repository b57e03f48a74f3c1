import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { CircleGate } from '../CareCircle/CircleGate';
import { InviteCodeCard, useInviteSharing } from '../CareCircle/InviteCodeCard';
import { formatInviteTarget } from '../CareCircle/inviteText';
import { InviteForm } from './InviteForm';

const TITLE = 'Invite someone';

export function InviteScreen({ route }: RootScreenProps<'Invite'>) {
  return (
    <CircleGate
      wearerId={route.params.wearerId}
      title={TITLE}
      requirement="admin"
    >
      {circle => <Invite circle={circle} />}
    </CircleGate>
  );
}

function Invite({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const { textInvite } = useInviteSharing(circle.name);
  const [invite, setInvite] = useState<Schemas['Invite']>();
  const header = <BackHeader title={TITLE} subtitle={circle.name} />;

  const showInvite = (createdInvite: Schemas['Invite']) => {
    setInvite(createdInvite);
    if (createdInvite.channel === 'phone') {
      void textInvite(createdInvite);
    }
  };

  if (!invite) {
    return (
      <InviteForm circle={circle} header={header} onCreated={showInvite} />
    );
  }

  const target = formatInviteTarget(invite);
  const isEmail = invite.channel === 'email';
  return (
    <Screen
      header={header}
      footer={
        <>
          <Button label="Done" onPress={() => navigation.goBack()} />
          <Button
            label="Invite someone else"
            variant="text"
            onPress={() => setInvite(undefined)}
          />
        </>
      }
    >
      <EmptyState
        icon={isEmail ? 'email-check' : 'message-text'}
        tone="success"
        title={isEmail ? 'Invitation sent' : 'Invitation ready'}
        message={
          isEmail
            ? `This code is on its way to ${target}.`
            : `Text this code to ${target}.`
        }
      />
      <Card>
        <InviteCodeCard invite={invite} wearerName={circle.name} />
        {!isEmail && (
          <Button
            label="Open text message"
            icon="message-text-outline"
            variant="secondary"
            size="compact"
            onPress={() => void textInvite(invite)}
          />
        )}
      </Card>
    </Screen>
  );
}
