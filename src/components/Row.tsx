import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** Defaults to true for a pressable row that has no `trailing` and is not destructive. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

/** A list row. With `onPress` the whole row is one button, so `trailing` must not be a control. */
export function Row({
  onPress,
  isDestructive = false,
  hasChevron = !isDestructive,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  testID,
  trailing,
  ...contentProps
}: RowProps) {
  const { colors } = useTheme();
  const chevron = onPress && hasChevron && (
    <Icon name="chevron-right" color="textSecondary" />
  );
  const content = (
    <RowContent
      {...(isDestructive && { titleColor: 'danger', iconTone: 'danger' })}
      {...contentProps}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          (trailing ?? chevron)
        )
      }
    />
  );

  if (!onPress) return <View testID={testID}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      testID={testID}
      style={isDisabled && styles.disabled}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});
