import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { createThemedStyles, radii, shadows, useReducedMotion } from '../theme';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing' | 'detail'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
}

/** A row that is one switch, so that its whole width is the touch target. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  testID,
  ...contentProps
}: SwitchRowProps) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: isMotionReduced ? 0 : SLIDE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, thumbOffset, isMotionReduced]);

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      testID={testID}
    >
      <RowContent
        iconTone="accent"
        {...contentProps}
        trailing={
          <View
            style={[
              styles.track,
              value && styles.trackOn,
              isDisabled && styles.disabled,
            ]}
          >
            <Animated.View
              style={[styles.thumb, { transform: [{ translateX }] }]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 51,
    height: 31,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.accentFill },
  disabled: { opacity: 0.45 },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
    boxShadow: shadows.card,
  },
}));
