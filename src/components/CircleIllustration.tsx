import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { illustrationColors, radii } from '../theme';
import { Icon } from './Icon';
import { WatchIllustration } from './WatchIllustration';

const WIDTH = 256;
const HEIGHT = 232;

const members = [
  { left: 2, top: 48, backgroundColor: illustrationColors.members[0] },
  { left: 212, top: 62, backgroundColor: illustrationColors.members[1] },
  { left: 178, top: 184, backgroundColor: illustrationColors.members[2] },
];

/** The watch with its Care Circle around it. */
export function CircleIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle
          cx={WIDTH / 2}
          cy={HEIGHT / 2}
          r={112}
          fill="none"
          stroke={illustrationColors.orbit}
          strokeWidth={1.5}
          strokeDasharray="6 5"
        />
      </Svg>
      <WatchIllustration face={{ kind: 'heart' }} height={172} />
      {members.map(member => (
        <View key={member.left} style={[styles.member, member]}>
          <Icon name="account" size={24} color="onFill" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  member: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
