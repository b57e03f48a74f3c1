import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(false);

/** The setting is read asynchronously, so it is read once at the root and is known when a sheet mounts. */
export function ReducedMotionProvider({ children }: { children: ReactNode }) {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isEnabled => {
      if (isEnabled) setIsReduced(true);
    });
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  );
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
