import { createContext, useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../theme';
import { Backdrop } from './Backdrop';
import { KeyboardScrollView } from './KeyboardScrollView';
import { usePullToRefresh } from './usePullToRefresh';
import { useTabBarLayout } from './useTabBarLayout';

/** Distance from the top of the window to the navigator, which keyboard avoidance must add. */
export const ScreenOffsetContext = createContext(0);

interface ScreenProps {
  /** Stays fixed above the content: a TitleHeader or a BackHeader. */
  header?: ReactNode;
  /** Stays fixed under the content and above the keyboard. */
  footer?: ReactNode;
  backdrop?: 'plain' | 'washed';
  /** False gives an unpadded area for a screen that brings its own list or map. */
  isScrollable?: boolean;
  /** False lets the content draw under the status bar. */
  hasTopInset?: boolean;
  /** Keeps scrolled content clear of the floating tab bar. */
  hasTabBar?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  testID?: string;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  backdrop = 'plain',
  isScrollable = true,
  hasTopInset = true,
  hasTabBar = false,
  onRefresh,
  contentStyle,
  scrollRef,
  testID,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topOffset = useContext(ScreenOffsetContext);
  const { clearance } = useTabBarLayout();
  const refreshControl = usePullToRefresh(onRefresh);
  const bottomPadding = hasTabBar
    ? clearance
    : Math.max(insets.bottom, spacing.lg);

  return (
    <View style={styles.screen} testID={testID}>
      {backdrop === 'washed' && <Backdrop />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={[styles.fill, hasTopInset && { paddingTop: insets.top }]}
      >
        {header}
        {isScrollable ? (
          <KeyboardScrollView
            ref={scrollRef}
            refreshControl={refreshControl}

            contentContainerStyle={[
              styles.content,
              {
                paddingBottom:
                  spacing.sm + (footer ? spacing.sm : bottomPadding),
              },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              backdrop === 'plain' && styles.footerSurface,
              { paddingBottom: bottomPadding },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
  },
  footerSurface: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
