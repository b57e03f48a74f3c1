import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Gradient } from '../../components/Gradient';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  createThemedStyles,
  radii,
  spacing,
  useReducedMotion,
  useTheme,
} from '../../theme';
import {
  addCalendarDays,
  countDaysFrom,
  formatCalendarDate,
  formatFullDate,
} from '../../utils/calendarDate';

/** The strip scrolls this many days to each side of its center. */
const RANGE_DAYS = 28;
const CELL_GAP = 5;
const TEXT_MAX_SCALE = 1.4;

interface DateStripProps {
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

/** The center moves in steps of RANGE_DAYS, so `date` always has days on both sides. */
export function DateStrip(props: DateStripProps) {
  const { date, today } = props;
  const stepCount = Math.round(countDaysFrom(today, date) / RANGE_DAYS);
  const firstDate = addCalendarDays(today, (stepCount - 1) * RANGE_DAYS);
  return <DateRange key={firstDate} firstDate={firstDate} {...props} />;
}

function DateRange({
  firstDate,
  date,
  today,
  onSelect,
}: DateStripProps & { firstDate: string }) {
  const styles = useStyles();
  const { isCompact } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const visibleCount = isCompact ? 5 : 7;
  const cellInterval =
    (useWindowDimensions().width - 2 * spacing.screen + CELL_GAP) /
    visibleCount;
  const scrollX =
    (countDaysFrom(firstDate, date) - (visibleCount - 1) / 2) * cellInterval;

  const previousDate = useRef(date);
  useEffect(() => {
    const animated = !isMotionReduced && previousDate.current !== date;
    previousDate.current = date;
    scrollRef.current?.scrollTo({ x: scrollX, animated });
  }, [date, scrollX, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cellInterval}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: scrollX, animated: false })
      }
      style={styles.strip}
      contentContainerStyle={styles.cells}
    >
      {Array.from({ length: 2 * RANGE_DAYS + 1 }, (_, index) => {
        const cellDate = addCalendarDays(firstDate, index);
        return (
          <DateCell
            key={cellDate}
            date={cellDate}
            today={today}
            width={cellInterval - CELL_GAP}
            isSelected={cellDate === date}
            onSelect={onSelect}
          />
        );
      })}
    </ScrollView>
  );
}

function DateCell({
  date,
  today,
  width,
  isSelected,
  onSelect,
}: DateStripProps & { width: number; isSelected: boolean }) {
  const styles = useStyles();
  const isToday = date === today;
  const highlight = isSelected ? 'onFill' : isToday ? 'primary' : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${isToday ? 'Today, ' : ''}${formatFullDate(date, today)}`}
      onPress={() => onSelect(date)}
      style={[styles.cell, isToday && styles.todayCell, { width }]}
    >
      {isSelected && <Gradient name="tile" style={StyleSheet.absoluteFill} />}
      <Text
        variant="caption"
        color={highlight ?? 'textSecondary'}
        maxScale={TEXT_MAX_SCALE}
      >
        {formatCalendarDate(date, 'EEE')}
      </Text>
      <Text variant="bodyStrong" color={highlight} maxScale={TEXT_MAX_SCALE}>
        {formatCalendarDate(date, 'd')}
      </Text>
      {isToday && (
        <View style={[styles.todayDot, isSelected && styles.selectedDot]} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  cells: {
    gap: CELL_GAP,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  cell: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  todayCell: { backgroundColor: colors.primarySurface },
  todayDot: {
    position: 'absolute',
    bottom: 6,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  selectedDot: { backgroundColor: colors.onFill },
}));
