import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TitleHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { usePlatform } from '../../contexts/PlatformContext';
import { useSelectedCircle } from '../../contexts/SelectedCircleContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePlannerDay } from '../../hooks/usePlanner';
import { spacing } from '../../theme';
import { formatShortDate } from '../../utils/calendarDate';
import { getFirstName } from '../../utils/names';
import { MAX_PLANNER_DATE, MIN_PLANNER_DATE } from '../../utils/planner';
import { joinDetails } from '../../utils/text';
import { DateStrip } from './DateStrip';
import { DayContent } from './DayContent';
import { OtherDayBar } from './OtherDayBar';
import { PlannerSkeleton } from './PlannerSkeleton';
import { TimeZoneNote } from './TimeZoneNote';

function clampDate(date: string): string {
  if (date < MIN_PLANNER_DATE) return MIN_PLANNER_DATE;
  return date > MAX_PLANNER_DATE ? MAX_PLANNER_DATE : date;
}

export function PlannerScreen() {
  const navigation = useNavigation();
  const { DateTimePicker } = usePlatform();
  const circle = useSelectedCircle();
  const isOffline = useIsOffline();
  // Undefined follows the wearer's current date across midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { query, clock, date } = usePlannerDay(circle.id, selectedDate);

  const selectDate = (nextDate: string) => {
    setSelectedDate(
      nextDate === clock?.today ? undefined : clampDate(nextDate),
    );
    setIsPickerOpen(false);
  };
  const openEditor = (taskId?: string) => {
    if (date) navigation.navigate('TaskEditor', { date, taskId });
  };

  const header = (
    <>
      <TitleHeader
        title="Planner"
        subtitle={joinDetails(
          getFirstName(circle.name),
          clock && date && formatShortDate(date, clock.today),
        )}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon="calendar-month-outline"
              label="Choose a date"
              isDisabled={!date}
              onPress={() => setIsPickerOpen(true)}
            />
            {circle.rights.planEdit && (
              <IconButton
                icon="plus"
                label="Add task"
                variant="primary"
                isDisabled={!date || isOffline}
                onPress={openEditor}
              />
            )}
          </View>
        }
      />
      {clock && date && (
        <DateStrip date={date} today={clock.today} onSelect={selectDate} />
      )}
    </>
  );

  return (
    <Screen header={header} hasTabBar onRefresh={query.refetch}>
      {clock && date && date !== clock.today && (
        <OtherDayBar date={date} today={clock.today} onSelect={selectDate} />
      )}
      {clock && <TimeZoneNote circle={circle} clock={clock} />}
      {!circle.hasWatch && (
        <Notice
          tone="warning"
          icon="watch-variant"
          title="No watch"
          message={`${getFirstName(circle.name)} gets no reminders until a watch is paired.`}
        />
      )}
      <QueryView
        query={query}
        skeleton={<PlannerSkeleton hasDateStrip={!clock} />}
      >
        {day =>
          clock && (
            <DayContent
              circle={circle}
              day={day}
              clock={clock}
              onOpenEditor={openEditor}
            />
          )
        }
      </QueryView>
      {isPickerOpen && date && (
        <DateTimePicker
          mode="date"
          title="Choose a date"
          value={date}
          minimumDate={MIN_PLANNER_DATE}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
