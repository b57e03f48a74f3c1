import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useTabBarLayout } from './useTabBarLayout';

type ToastKind = 'success' | 'error';
type ShowToast = (message: string, kind?: ToastKind) => void;

const durationsMs: Record<ToastKind, number> = { success: 3000, error: 6000 };

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { clearance } = useTabBarLayout();
  const [toast, setToast] = useState<{
    message: string;
    kind: ToastKind;
  } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), durationsMs[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: clearance }]}>
          {toast.kind === 'success' ? (
            <Icon name="check-circle" color="signalGood" />
          ) : (
            <Icon name="alert-circle" color="signalLow" />
          )}
          <Text variant="label" color="onFill" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message, kind)`. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast)
    throw new Error('useToast must be called inside ToastProvider');
  return showToast;
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
