import { View } from 'react-native';

import {
  avatarColors,
  createThemedStyles,
  illustrationColors,
  radii,
} from '../theme';
import { getInitials } from '../utils/names';
import { Text } from './Text';

const MAX_STACKED_COUNT = 3;

/** Keyed on the first letter, because relatives often share the rest of a name. */
function getAvatarColor(name: string): string | undefined {
  return avatarColors[
    (getInitials(name, 1).codePointAt(0) ?? 0) % avatarColors.length
  ];
}

interface AvatarProps {
  name: string;
  size?: number;
  /** The wearer is always navy; a member's color is derived from `name`. */
  isWearer?: boolean;
}

export function Avatar({ name, size = 44, isWearer = false }: AvatarProps) {
  const styles = useStyles();
  const backgroundColor = isWearer
    ? illustrationColors.wearer
    : getAvatarColor(name);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text
        weight="bold"
        color="onFill"
        maxScale={1}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name, size < 36 ? 1 : 2)}
      </Text>
    </View>
  );
}

export function AvatarStack({ names }: { names: readonly string[] }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {names.slice(0, MAX_STACKED_COUNT).map((name, index) => (
        <View
          key={index}
          style={[styles.ring, index > 0 && styles.overlapping]}
        >
          <Avatar name={name} size={34} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stack: { flexDirection: 'row' },
  ring: {
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  overlapping: { marginLeft: -11 },
}));
