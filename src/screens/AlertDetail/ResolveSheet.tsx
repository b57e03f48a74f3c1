import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useResolveAlert } from '../../hooks/useAlerts';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useCurrentUser } from '../../hooks/useSession';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { Schemas } from '../../services/api/types';
import { getOutcomeLabel, getPersonLabel } from '../../utils/alerts';
import { capitalize, formatCount } from '../../utils/text';

const MAX_NOTE_LENGTH = 500;
const COUNTER_THRESHOLD = 400;
const outcomes: Schemas['AlertOutcome'][] = [
  'helped',
  'emergency_services',
  'false_alarm',
];

interface ResolveSheetProps {
  alert: Schemas['AlertSummary'];
  /** The wearer's other unresolved alerts. */
  otherAlertIds: string[];
  isVisible: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so a typed note survives closing the sheet. */
export function ResolveSheet({
  alert,
  otherAlertIds,
  isVisible,
  onClose,
}: ResolveSheetProps) {
  const resolution = useResolveAlert({
    wearerId: alert.wearerId,
    alertId: alert.id,
  });
  const isOffline = useIsOffline();
  const viewerId = useCurrentUser().id;
  const [outcome, setOutcome] = useState<Schemas['AlertOutcome']>();
  const [note, setNote] = useState('');
  // Holds the ids at the time of the switch, so a press that arrives later is not resolved unseen.
  const [includedAlertIds, setIncludedAlertIds] = useState<string[]>([]);
  const isIncludingOthers = includedAlertIds.length > 0;
  const offeredCount = isIncludingOthers
    ? includedAlertIds.length
    : otherAlertIds.length;
  const earlierResolver =
    resolution.isPending || resolution.isSuccess ? null : alert.resolver;

  function resolveAlert() {
    resolution.mutate(
      {
        outcome,
        note: note.trim() || undefined,
        otherAlertIds: includedAlertIds,
      },
      { onSuccess: onClose },
    );
  }

  function renderFooter() {
    if (earlierResolver) {
      return (
        <>
          <Notice
            tone="success"
            title={`${capitalize(getPersonLabel(earlierResolver, viewerId))} already resolved this`}
          />
          <Button
            variant="secondary"
            label="See how it ended"
            onPress={onClose}
          />
        </>
      );
    }
    return (
      <>
        {isOffline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            message="You’re offline. Your note stays here until you reconnect."
          />
        )}
        {!isOffline && resolution.isError && (
          <Notice tone="danger" message={getErrorMessage(resolution.error)} />
        )}
        <Button
          icon="check"
          label="Mark resolved"
          isBusy={resolution.isPending}
          isDisabled={isOffline}
          onPress={resolveAlert}
          testID="confirm-resolve"
        />
      </>
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="How did it end?"
      onClose={onClose}
      footer={renderFooter()}
    >
      <RowGroup isOutlined role="radiogroup" aria-label="Outcome">
        {outcomes.map(option => (
          <ChoiceRow
            key={option}
            title={getOutcomeLabel(option, alert.wearerName)}
            isSelected={option === outcome}
            onPress={() => setOutcome(option === outcome ? undefined : option)}
          />
        ))}
      </RowGroup>
      {offeredCount > 0 && (
        <RowGroup isOutlined>
          <SwitchRow
            title={`Also resolve ${formatCount(offeredCount, 'other alert')}`}
            value={isIncludingOthers}
            onValueChange={isOn =>
              setIncludedAlertIds(isOn ? otherAlertIds : [])
            }
          />
        </RowGroup>
      )}
      <TextField
        label="Note for the circle (optional)"
        hint="Everyone is told. A resolved alert can’t be reopened."
        value={note}
        onChangeText={setNote}
        maxLength={MAX_NOTE_LENGTH}
        hasCounter={note.length >= COUNTER_THRESHOLD}
        multiline
      />
    </BottomSheet>
  );
}
