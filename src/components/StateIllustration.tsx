import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import {
  illustrationColors,
  shadows,
  spacing,
  tones,
  useTheme,
  type GradientName,
} from '../theme';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';

const REGULAR_SIZE = 168;
/** Leaves room for the text and the action under it. */
const COMPACT_SIZE = 96;

const toneGradients = {
  primary: 'status',
  success: 'resolvedAlert',
  warning: 'warning',
  neutral: 'inactive',
} satisfies Record<string, GradientName>;

export type IllustrationTone = keyof typeof toneGradients;

/** An icon inside the logo's ring of three dots. */
export function StateIllustration({
  icon,
  tone,
}: {
  icon: IconName;
  tone: IllustrationTone;
}) {
  const { colors, isCompact } = useTheme();
  const size = isCompact ? COMPACT_SIZE : REGULAR_SIZE;
  const emblemSize = Math.round(size * 0.43);
  return (
    <View
      aria-hidden
      style={[styles.illustration, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox="0 0 168 168"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={84} cy={84} r={60} fill={colors[tones[tone].background]} />
        <Circle
          cx={84}
          cy={84}
          r={76}
          fill="none"
          stroke={illustrationColors.orbit}
          strokeWidth={1.5}
          strokeDasharray="4 6"
          strokeLinecap="round"
        />
        <Circle cx={18} cy={46} r={7} fill={illustrationColors.members[0]} />
        <Circle cx={155} cy={58} r={5.5} fill={illustrationColors.members[1]} />
        <Circle cx={116} cy={153} r={6.5} fill={colors.accentFill} />
      </Svg>
      <Gradient
        name={toneGradients[tone]}
        style={[
          styles.emblem,
          {
            width: emblemSize,
            height: emblemSize,
            borderRadius: emblemSize * 0.3,
          },
        ]}
      >
        <Icon name={icon} size={Math.round(emblemSize / 2)} color="onFill" />
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.floating,
  },
});
