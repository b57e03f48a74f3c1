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

const SIZE = 168;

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
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={SIZE}
        height={SIZE}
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
      <Gradient name={toneGradients[tone]} style={styles.emblem}>
        <Icon name={icon} size={36} color="onFill" />
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  emblem: {
    width: 72,
    height: 72,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.floating,
  },
});
