import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import {
  darkBackdrop,
  darkColors,
  lightBackdrop,
  lightColors,
  type Colors,
} from './colors';
import { ReducedMotionProvider } from './ReducedMotionProvider';

const LARGE_TEXT_SCALE = 1.3;
const NARROW_WIDTH = 360;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  backdrop: typeof lightBackdrop;
  /** Multiplier of the type scale, applied in addition to the system's text size. */
  fontScale: number;
  /** The size at which text appears: `fontScale` times the system's text size. */
  textScale: number;
  /** True when text is large enough that side-by-side content must stack. */
  isLargeText: boolean;
  /** True on the smallest phones. */
  isNarrow: boolean;
  /** True when either leaves little room, so decoration shrinks or goes. */
  isCompact: boolean;
}

function createTheme(
  isDark: boolean,
  fontScale: number,
  textScale: number,
  isNarrow: boolean,
): Theme {
  const isLargeText = textScale >= LARGE_TEXT_SCALE;
  return {
    isDark,
    colors: isDark ? darkColors : lightColors,
    backdrop: isDark ? darkBackdrop : lightBackdrop,
    fontScale,
    textScale,
    isLargeText,
    isNarrow,
    isCompact: isLargeText || isNarrow,
  };
}

const ThemeContext = createContext(createTheme(false, 1, 1, false));

interface ThemeProviderProps {
  fontScale?: number;
  children: ReactNode;
}

export function ThemeProvider({ fontScale = 1, children }: ThemeProviderProps) {
  const isDark = useColorScheme() === 'dark';
  const dimensions = useWindowDimensions();
  const textScale = fontScale * dimensions.fontScale;
  const isNarrow = dimensions.width < NARROW_WIDTH;
  const theme = useMemo(
    () => createTheme(isDark, fontScale, textScale, isNarrow),
    [isDark, fontScale, textScale, isNarrow],
  );
  return (
    <ThemeContext value={theme}>
      <ReducedMotionProvider>{children}</ReducedMotionProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
