import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { spacing, useTheme } from '../../theme';

interface InfoEntryProps {
  icon: IconName;
  label: string;
  value: string;
  emptyText?: string;
}

/** An empty value reads "Not added", never "None": an unlisted allergy may exist. */
export function InfoEntry({
  icon,
  label,
  value,
  emptyText = 'Not added',
}: InfoEntryProps) {
  const { isLargeText } = useTheme();
  return (
    <View style={styles.entry}>
      {!isLargeText && <IconSquare icon={icon} />}
      <View style={styles.texts}>
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
        <Text
          variant={value ? 'header' : 'body'}
          color={value ? 'text' : 'textSecondary'}
          selectable
        >
          {value || emptyText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
