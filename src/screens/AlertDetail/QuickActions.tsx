import { View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useExternalLinks } from '../../components/useExternalLinks';
import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  type ColorName,
} from '../../theme';
import type { Coordinates } from '../../utils/location';
import { getFirstName } from '../../utils/names';

/** Longer emergency numbers are direct lines, which do not fit the button. */
const MAX_SHORT_NUMBER_LENGTH = 5;

/** A longer first name does not fit the button. */
const MAX_NAME_LENGTH = 10;

interface QuickActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  onPress: () => void;
}

function QuickAction({
  icon,
  label,
  accessibilityLabel = label,
  color = 'primary',
  onPress,
}: QuickActionProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.action}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="label"
        color={color}
        align="center"

        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface QuickActionsProps {
  wearerName: string;
  wearerPhone: string;
  destination?: Coordinates | null;
  emergencyNumber?: string;
}

export function QuickActions({
  wearerName,
  wearerPhone,
  destination,
  emergencyNumber,
}: QuickActionsProps) {
  const styles = useStyles();
  const { callPhone, openDirections } = useExternalLinks();
  const firstName = getFirstName(wearerName);
  return (
    <View style={styles.row}>
      <QuickAction
        icon="phone"
        label={
          firstName.length > MAX_NAME_LENGTH
            ? 'Call wearer'
            : `Call ${firstName}`
        }
        accessibilityLabel={`Call ${firstName}`}
        onPress={() => callPhone(wearerPhone)}
      />
      {destination && (
        <QuickAction
          icon="directions"
          label="Directions"
          onPress={() => openDirections(destination)}
        />
      )}
      {emergencyNumber ? (
        <QuickAction
          icon="ambulance"
          color="danger"
          label={
            emergencyNumber.length <= MAX_SHORT_NUMBER_LENGTH
              ? `Call ${emergencyNumber}`
              : 'Call dispatch'
          }
          onPress={() => callPhone(emergencyNumber)}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm + 2 },
  action: {
    ...(isLargeText
      ? { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg }
      : { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs }),
    minHeight: 70,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1, maxWidth: '100%' },
}));
