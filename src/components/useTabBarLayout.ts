import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

interface TabBarLayout {
  /** Distance from the bottom of the screen to the floating tab bar. */
  bottomOffset: number;
  /** Bottom padding that keeps content above the tab bar. */
  clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottomOffset = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return { bottomOffset, clearance: bottomOffset + sizes.tabBar + spacing.md };
}
