import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/calendarDate';

interface OtherDayBarProps {
  date: string;
  today: string;
  onSelect: (date: string) => void;
}

export function OtherDayBar({ date, today, onSelect }: OtherDayBarProps) {
  return (
    <View style={styles.bar}>
      <Text role="heading" variant="header">
        {formatRelativeDate(date, today)}
      </Text>
      <Button
        label="Back to today"
        variant="secondary"
        size="compact"
        onPress={() => onSelect(today)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
