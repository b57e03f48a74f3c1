import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme';
import {
  formatAnswerTime,
  getOutcomeLabel,
  getPersonLabel,
} from '../../utils/alerts';
import { joinDetails } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';

const outcomeIcons = {
  helped: 'heart',
  emergency_services: 'ambulance',
  false_alarm: 'bell-cancel',
} as const;

export function ResolutionCard({ alert }: { alert: Schemas['Alert'] }) {
  const now = useNow();
  const viewerId = useCurrentUser().id;
  const { outcome, handler, resolver, resolvedAt, resolvedNote } = alert;

  return (
    <RowGroup>
      <Row
        icon={outcome ? outcomeIcons[outcome] : 'check'}
        iconTone={outcome === 'false_alarm' ? 'neutral' : 'success'}
        title={
          outcome
            ? getOutcomeLabel(outcome, alert.wearerName)
            : 'No outcome recorded'
        }
        subtitle={joinDetails(
          resolver && `Resolved by ${getPersonLabel(resolver, viewerId)}`,
          resolvedAt && formatDayAndTime(resolvedAt, now),
        )}
      />
      {handler && (
        <Row
          icon="account-check"
          title={`Handled by ${getPersonLabel(handler, viewerId)}`}
          subtitle={formatAnswerTime(alert)}
        />
      )}
      {resolvedNote ? (
        <View style={styles.note}>
          <Text variant="label" color="textSecondary">
            Note
          </Text>
          <Text selectable>{resolvedNote}</Text>
        </View>
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
