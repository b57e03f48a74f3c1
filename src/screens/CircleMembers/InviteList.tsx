import { useState } from 'react';

import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useInvites } from '../../hooks/useInvites';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { capitalize, joinDetails } from '../../utils/text';
import {
  formatInviteCode,
  formatInviteTarget,
  formatTimeLeft,
  getInviteStatus,
} from '../CareCircle/inviteText';
import { InviteSheet } from './InviteSheet';

export function InviteList({ circle }: { circle: Schemas['Circle'] }) {
  const now = useNow();
  const isOffline = useIsOffline();
  const { data: invites = [], error, refetch } = useInvites(circle.id);
  const [openInviteId, setOpenInviteId] = useState<string>();
  const openInvite = invites.find(invite => invite.id === openInviteId);

  if (invites.length === 0) {
    return error && !isOffline ? (
      <Notice
        tone="warning"
        message="Invitations didn’t load."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    ) : null;
  }
  return (
    <>
      <RowGroup label="Invited">
        {invites.map(invite => {
          const status = getInviteStatus(invite, now);
          const isPending = status === 'pending';
          return (
            <Row
              key={invite.id}
              icon={
                invite.channel === 'email'
                  ? 'email-outline'
                  : 'message-text-outline'
              }
              iconTone={isPending ? 'primary' : 'neutral'}
              title={formatInviteTarget(invite)}
              subtitle={
                isPending
                  ? joinDetails(
                      formatInviteCode(invite.code),
                      formatTimeLeft(invite, now),
                    )
                  : capitalize(status)
              }
              subtitleColor={status === 'expired' ? 'warning' : 'textSecondary'}
              onPress={
                status === 'revoked'
                  ? undefined
                  : () => setOpenInviteId(invite.id)
              }
            />
          );
        })}
      </RowGroup>
      {openInvite && (
        <InviteSheet
          invite={openInvite}
          wearerName={circle.name}
          onClose={() => setOpenInviteId(undefined)}
        />
      )}
    </>
  );
}
