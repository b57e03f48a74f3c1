import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { usePlatform } from '../../contexts/PlatformContext';
import { useResendInvite, useRevokeInvite } from '../../hooks/useInvites';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { InviteCodeCard, useInviteSharing } from '../CareCircle/InviteCodeCard';
import { formatInviteTarget, getInviteStatus } from '../CareCircle/inviteText';
import { SubmitButton } from '../../components/SubmitButton';

interface InviteSheetProps {
  invite: Schemas['Invite'];
  wearerName: string;
  onClose: () => void;
}

export function InviteSheet({ invite, wearerName, onClose }: InviteSheetProps) {
  const { dialogs } = usePlatform();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const { textInvite } = useInviteSharing(wearerName);
  const resendInvite = useResendInvite(invite);
  const revokeInvite = useRevokeInvite(invite);
  const isPending = getInviteStatus(invite, useNow()) === 'pending';
  const target = formatInviteTarget(invite);

  const sendAgain = async () =>
    resendInvite.mutate(undefined, {
      onSuccess: renewedInvite => {
        if (renewedInvite.channel === 'phone') {
          void textInvite(renewedInvite);
        } else {
          onClose();
          showToast(`Invitation sent to ${target}.`);
        }
      },
    });

  const confirmRevoke = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Revoke this invitation?',
      message: `The code for ${target} will stop working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) {
      revokeInvite.mutate(undefined, { onSuccess: onClose });
    }
  };

  return (
    <BottomSheet
      isVisible
      title="Invitation"
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            label="Send again"
            icon="send"
            onPress={sendAgain}
            isBusy={resendInvite.isPending}
            error={resendInvite.error ?? revokeInvite.error}
          />
          {isPending && (
            <Button
              label="Revoke invitation"
              variant="danger"
              isBusy={revokeInvite.isPending}
              isDisabled={isOffline}
              onPress={() => void confirmRevoke()}
            />
          )}
        </>
      }
    >
      <Text color="textSecondary">
        {isPending
          ? `For ${target}.`
          : `The code for ${target} no longer works.`}{' '}
        Sending it again restarts the 7 days.
      </Text>
      {isPending && <InviteCodeCard invite={invite} wearerName={wearerName} />}
    </BottomSheet>
  );
}
