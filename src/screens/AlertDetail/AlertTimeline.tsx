import { isSameDay } from 'date-fns';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Schemas } from '../../services/api/types';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { formatWearerTime } from '../../utils/alerts';
import {
  formatClockTime,
  formatDate,
  formatTimeZoneCity,
} from '../../utils/time';

const DOT_SIZE = 11;

const dotColors: Partial<Record<Schemas['AlertEventKind'], ColorName>> = {
  pressed: 'danger',
  time_replaced: 'warning',
  received_late: 'warning',
  backup_requested: 'warning',
  handler_left: 'warning',
  acknowledged: 'success',
  resolved: 'success',
};

export function AlertTimeline({ alert }: { alert: Schemas['Alert'] }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Card role="list" aria-label="Timeline" style={styles.card}>
      {alert.events.map((event, index) => {
        const isLast = index === alert.events.length - 1;
        const day = isSameDay(event.at, alert.pressedAt)
          ? ''
          : `${formatDate(event.at, alert.pressedAt)}, `;
        const wearerTime = formatWearerTime(alert, event.at);
        return (
          <View key={index} accessible role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  {
                    backgroundColor: colors[dotColors[event.kind] ?? 'accent'],
                  },
                ]}
              />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.body, !isLast && styles.spaced]}>
              <View style={styles.text}>
                <Text>{event.text}</Text>
                {wearerTime && (
                  <Text
                    variant="caption"
                    color="textSecondary"
                  >{`${wearerTime} in ${formatTimeZoneCity(alert.wearerTimeZone)}`}</Text>
                )}
              </View>
              <Text
                variant="secondary"
                color="textSecondary"
                style={styles.time}
              >
                {day + formatClockTime(event.at)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: { gap: 0 },
  event: { flexDirection: 'row', gap: spacing.md },
  rail: {
    width: DOT_SIZE,
    alignItems: 'center',
    top: isLargeText ? spacing.md : spacing.xs + 2,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 3,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  body: {
    flex: 1,
    flexDirection: isLargeText ? 'column' : 'row',
    columnGap: spacing.md,
  },
  spaced: { paddingBottom: spacing.md },
  text: isLargeText ? {} : { flex: 1 },
  time: { flexShrink: 0, paddingTop: 2 },
}));
