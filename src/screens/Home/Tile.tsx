import { View } from 'react-native';

import { Gradient } from '../../components/Gradient';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  useTheme,
  type GradientName,
} from '../../theme';

export const TILE_MIN_HEIGHT = 140;

export interface TileContent {
  icon: IconName;
  value: string;
  caption: string;
  /** `none` is the plain surface of a tile that has nothing to show. */
  gradient?: GradientName | 'none';
}

interface TileProps extends TileContent {
  label: string;
  onPress: () => void;
}

export function Tile({
  label,
  icon,
  value,
  caption,
  gradient = 'tile',
  onPress,
}: TileProps) {
  const styles = useStyles();
  const { isNarrow } = useTheme();
  const isPlain = gradient === 'none';
  const color = isPlain ? 'textSecondary' : 'onFill';

  const content = (
    <>
      <View style={styles.heading}>
        <View style={[styles.icon, isPlain && styles.plainIcon]}>
          <Icon name={icon} size={20} color={color} />
        </View>
        <Text
          variant={isNarrow ? 'captionStrong' : 'label'}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text
          variant={isNarrow ? 'bodyStrong' : 'value'}
          weight="bold"
          color={color}
          numberOfLines={2}
        >
          {value}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'secondary'} color={color}>
          {caption}
        </Text>
      </View>
    </>
  );

  return (
    <Touchable
      aria-label={`${label}: ${value}. ${caption}`}
      onPress={onPress}
      style={styles.tile}
    >
      {isPlain ? (
        <View style={[styles.body, styles.plainBody]}>{content}</View>
      ) : (
        <Gradient name={gradient} style={styles.body}>
          {content}
        </Gradient>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText, isNarrow }) => ({
  tile: {
    flex: isLargeText ? undefined : 1,
    borderRadius: radii.tile,
    boxShadow: shadows.card,
  },
  body: {
    flexGrow: 1,
    minHeight: isNarrow ? TILE_MIN_HEIGHT - spacing.lg : TILE_MIN_HEIGHT,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: isNarrow ? spacing.md : spacing.md + 2,
    borderRadius: radii.tile,
  },
  plainBody: { backgroundColor: colors.surface },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: {
    width: isNarrow ? 32 : 38,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fillHighlight,
  },
  plainIcon: { backgroundColor: colors.neutralSurface },
  label: { flex: 1 },
  texts: { gap: 2 },
}));
