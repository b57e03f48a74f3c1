import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BackHeader } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import type { RootScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { useTheme } from '../../theme';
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
  const { isCompact } = useTheme();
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
  const outcome = isEmail
    ? ({
        icon: 'email-check',
        title: 'Invitation sent',
        message: `This code is on its way to ${target}.`,
      } as const)
    : ({
        icon: 'message-text',
        title: 'Invitation ready',
        message: `Text this code to ${target}.`,
      } as const);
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
      {isCompact ? (
        <Notice tone="success" {...outcome} />
      ) : (
        <EmptyState tone="success" {...outcome} />
      )}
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
