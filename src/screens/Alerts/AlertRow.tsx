import { useNavigation } from '@react-navigation/native';
import { format, isSameDay } from 'date-fns';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, radii } from '../../theme';
import {
  alertTypeIcons,
  alertTypeLabels,
  formatWearerTime,
  getAlertStatusLabel,
  getPersonLabel,
} from '../../utils/alerts';
import { getFirstName } from '../../utils/names';
import { capitalize, joinDetails } from '../../utils/text';
import { formatClockTime } from '../../utils/time';

const statusTones = {
  open: 'alert',
  acknowledged: 'primary',
  resolved: 'success',
} as const;

function getStatusBadge(
  alert: Schemas['AlertSummary'],
): ComponentProps<typeof Badge> {
  if (alert.outcome === 'false_alarm')
    return { label: 'False alarm', tone: 'neutral' };
  return {
    label: getAlertStatusLabel(alert),
    tone: alert.isHandlerGone ? 'warning' : statusTones[alert.status],
  };
}

interface AlertRowProps {
  alert: Schemas['AlertSummary'];
  todayMs: number;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a month's card. The list is virtualized, so each row draws its own part of the card. */
export const AlertRow = memo(function AlertRow({
  alert,
  todayMs,
  isFirst,
  isLast,
}: AlertRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerId = useCurrentUser().id;
  const person = alert.handler ?? alert.resolver;
  // The section's title names the year.
  const day = isSameDay(alert.pressedAt, todayMs)
    ? 'Today'
    : format(alert.pressedAt, 'MMM d');
  const wearerTime = formatWearerTime(alert, alert.pressedAt);

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Row
        icon={alertTypeIcons[alert.type]}
        iconTone={alert.type === 'emergency' ? 'danger' : 'warning'}
        title={alertTypeLabels[alert.type]}
        subtitle={joinDetails(
          `${day}, ${formatClockTime(alert.pressedAt)}`,
          wearerTime && `${wearerTime} for ${getFirstName(alert.wearerName)}`,
          person && capitalize(getPersonLabel(person, viewerId)),
        )}
        detail={<Badge {...getStatusBadge(alert)} />}
        hasChevron={false}
        onPress={() =>
          navigation.navigate('AlertDetail', {
            wearerId: alert.wearerId,
            alertId: alert.id,
          })
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
