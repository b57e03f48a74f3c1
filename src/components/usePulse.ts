import { useEffect, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '../theme';

const HALF_PERIOD_MS = 800;

/** Returns an opacity that oscillates between 1 and `minOpacity`, and stays at 1 under reduced motion. */
export function usePulse(minOpacity: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [minOpacity, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: HALF_PERIOD_MS,
        useNativeDriver: true,
        isInteraction: false,
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => {
      animation.stop();
      opacity.setValue(1);
    };
  }, [isMotionReduced, minOpacity, opacity]);

  return opacity;
}
