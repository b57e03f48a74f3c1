import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { gradients, type GradientName } from '../theme';

interface GradientProps extends ViewProps {
  name: GradientName;
}

/** A view filled diagonally with a theme gradient. Its content uses the `onFill` color. */
export function Gradient({ name, ...props }: GradientProps) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}
