import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, sizes, spacing, useTheme } from '../../theme';
import {
  formatRepeat,
  TASK_CATEGORIES,
  type DisplayStatus,
} from '../../utils/planner';
import { joinDetails } from '../../utils/text';
import { formatWallClockTime } from '../../utils/time';

const statusBadges: Record<DisplayStatus, ComponentProps<typeof Badge>> = {
  done: { label: 'Done', tone: 'success', icon: 'check' },
  missed: { label: 'Missed', tone: 'warning' },
  pending: { label: 'Pending' },
  unknown: { label: 'No update' },
};

interface OccurrenceRowProps {
  occurrence: Schemas['Occurrence'];
  status: DisplayStatus;
  /** Undefined makes the row read-only. */
  onPress?: () => void;
}

export function OccurrenceRow({
  occurrence,
  status,
  onPress,
}: OccurrenceRowProps) {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const { title, note, repeat, doneTime, isTaskDeleted } = occurrence;
  const category = TASK_CATEGORIES[occurrence.category];
  const badge = statusBadges[status];
  const time = formatWallClockTime(occurrence.time);
  const [digits, dayPeriod] = time.split(' ');
  const details =
    joinDetails(
      doneTime && `Done at ${formatWallClockTime(doneTime)}`,
      isTaskDeleted && 'Task deleted',
    ) || formatRepeat(repeat);
  const label = [title, time, badge.label, category.label, details, note]
    .filter(Boolean)
    .join(', ');

  const texts = (
    <View style={styles.texts}>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="secondary" color="textSecondary">
        {details}
      </Text>
    </View>
  );
  const noteText = note !== null && (
    <Text variant="secondary" style={styles.note}>
      {note}
    </Text>
  );

  const content = isCompact ? (
    <Card style={styles.stackedCard}>
      <View style={styles.summary}>
        <IconSquare icon={category.icon} />
        <Text variant="bodyStrong" maxScale={1.6} style={styles.stackedTime}>
          {time}
        </Text>
        <Badge {...badge} />
      </View>
      {texts}
      {noteText}
    </Card>
  ) : (
    <View style={styles.row}>
      <View style={styles.time}>
        <Text variant="bodyStrong">{digits}</Text>
        {dayPeriod && (
          <Text variant="captionStrong" color="textSecondary">
            {dayPeriod}
          </Text>
        )}
      </View>
      <Card style={styles.card}>
        <View style={styles.summary}>
          <IconSquare icon={category.icon} />
          <View style={styles.wrappingLine}>
            {texts}
            <Badge {...badge} />
          </View>
        </View>
        {noteText}
      </Card>
    </View>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      accessibilityHint="Edits the task"
      onPress={onPress}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  time: {
    minWidth: 46 * textScale,
    minHeight: sizes.row,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  card: {
    flex: 1,
    minHeight: sizes.row,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md - 1,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  // A long title takes the whole line and moves the badge below it.
  wrappingLine: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
  note: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  stackedTime: { flex: 1 },
  stackedCard: { gap: spacing.sm, padding: spacing.md },
}));
