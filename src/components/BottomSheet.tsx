import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing, useReducedMotion } from '../theme';
import { IconButton } from './IconButton';
import { KeyboardScrollView } from './KeyboardScrollView';
import { Text } from './Text';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 220;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the scrim and the Android back button. */
  onClose: () => void;
  /** Stays fixed under the content and above the keyboard. */
  footer?: ReactNode;
  /** False gives an unpadded area for a sheet that brings its own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A modal sheet. It covers toasts, so show its errors inside it with a Notice. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // A Modal stays above the navigator, where it would hide the alert that a tapped push opens.
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isVisible || isMotionReduced) return;
    translateY.setValue(SLIDE_DISTANCE);
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => translateY.setValue(0);
  }, [isVisible, isMotionReduced, translateY]);

  return (
    <Modal
      aria-label={title}
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[styles.scrim, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              paddingBottom: Math.max(insets.bottom, spacing.lg),
              transform: [{ translateY }],
            },
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="headline"
              maxScale={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              variant="plain"
              icon="close"
              label="Close"
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <KeyboardScrollView contentContainerStyle={styles.content}>
              {children}
            </KeyboardScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, backgroundColor: colors.scrim },
  scrim: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
}));
