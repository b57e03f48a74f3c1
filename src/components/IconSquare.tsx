import { StyleSheet, View } from 'react-native';

import { tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconSquareProps {
  icon: IconName;
  tone?: Tone;
}

export function IconSquare({ icon, tone = 'primary' }: IconSquareProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.square, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 36,
    height: 36,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
