import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useAcknowledgeAlert, useRequestBackup } from '../../hooks/useAlerts';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCurrentUser } from '../../hooks/useSession';
import { ApiError, getErrorStatus } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { Schemas } from '../../services/api/types';
import { getFirstName } from '../../utils/names';
import { formatCount } from '../../utils/text';

const ACKNOWLEDGE_LABEL = 'I’m handling this';

function describeActionError(error: unknown): string {
  const handler = error instanceof ApiError ? error.body.handler : undefined;
  return handler?.id
    ? `${getFirstName(handler.name)} is already handling this.`
    : getErrorMessage(error);
}

function getAcknowledgeAllLabel(
  isOpen: boolean,
  otherOpenCount: number,
): string {
  if (!isOpen) return `Handle ${formatCount(otherOpenCount, 'more alert')}`;
  return otherOpenCount === 1
    ? 'Handle both'
    : `Handle all ${otherOpenCount + 1}`;
}

function playHaptic(type: NotificationFeedbackType): void {
  // A phone without a vibration motor rejects the call.
  notificationAsync(type).catch(() => undefined);
}

interface AlertActionsProps {
  alert: Schemas['AlertSummary'];
  otherOpenAlertIds: string[];
  onResolve: () => void;
}

/** The footer of an unresolved alert. */
export function AlertActions({
  alert,
  otherOpenAlertIds,
  onResolve,
}: AlertActionsProps) {
  const reference = { wearerId: alert.wearerId, alertId: alert.id };
  const acknowledgement = useAcknowledgeAlert(reference);
  const backupRequest = useRequestBackup(reference);
  const showToast = useToast();
  const isOffline = useIsOffline();
  const isHandler = alert.handledByUserId === useCurrentUser().id;
  const isOpen = alert.status === 'open';
  const otherOpenCount = otherOpenAlertIds.length;

  function showFailure(error: unknown) {
    playHaptic(NotificationFeedbackType.Error);
    showToast(describeActionError(error), 'error');
  }

  function acknowledgeAlerts(otherAlertIds: string[]) {
    acknowledgement.mutate(
      { otherAlertIds },
      {
        onSuccess: () => playHaptic(NotificationFeedbackType.Success),
        onError: error =>
          // While the alert stays open, the footer shows the failure: a toast would cover the button.
          isOpen && getErrorStatus(error) !== 409
            ? playHaptic(NotificationFeedbackType.Error)
            : showFailure(error),
      },
    );
  }

  function requestBackup() {
    backupRequest.mutate(undefined, {
      onSuccess: () => showToast('The other members have been asked to help.'),
      onError: showFailure,
    });
  }

  const acknowledgeAllButton = otherOpenCount > 0 &&
    (isOpen || isHandler) &&
    !isOffline && (
      <Button
        variant={isOpen ? 'text' : 'alert'}
        label={getAcknowledgeAllLabel(isOpen, otherOpenCount)}
        isDisabled={acknowledgement.isPending}
        onPress={() => acknowledgeAlerts(otherOpenAlertIds)}
      />
    );
  const resolveButton = (
    <Button
      variant={isOpen ? 'text' : 'primary'}
      label="Mark resolved"
      isDisabled={isOffline}
      onPress={onResolve}
    />
  );

  return (
    <>
      {isOffline && (
        <Text variant="secondary" color="warning" align="center" maxScale={1.3}>
          Reconnect to answer, or try calling.
        </Text>
      )}
      {isOpen ? (
        <>
          {acknowledgement.isError && !isOffline && (
            <Notice
              tone="danger"
              message={`Not confirmed. ${describeActionError(acknowledgement.error)}`}
            />
          )}
          <Button
            variant="alert"
            icon="hand-back-right"
            label={ACKNOWLEDGE_LABEL}
            isBusy={acknowledgement.isPending}
            isDisabled={isOffline}
            onPress={() => acknowledgeAlerts([])}
          />
          <ButtonRow>
            {acknowledgeAllButton}
            {resolveButton}
          </ButtonRow>
        </>
      ) : (
        <>
          {acknowledgeAllButton}
          <ButtonRow>
            {isHandler && (
              <Button
                variant="secondary"
                label="I need backup"
                isBusy={backupRequest.isPending}
                isDisabled={isOffline}
                onPress={requestBackup}
              />
            )}
            {!isHandler && !alert.isHandlerGone && (
              <Button
                label={ACKNOWLEDGE_LABEL}
                isDisabled
                onPress={() => acknowledgeAlerts([])}
              />
            )}
            {resolveButton}
          </ButtonRow>
        </>
      )}
    </>
  );
}
