import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_NOTCHED_HEIGHT = 700;

/** Reports the insets of a phone with the window's size. */
export function PreviewSafeAreaProvider({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext
        value={
          height < MIN_NOTCHED_HEIGHT ? SMALL_PHONE_INSETS : NOTCHED_INSETS
        }
      >
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
