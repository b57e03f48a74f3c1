import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import { useSession } from '../../hooks/useSession';
import { removePersistedCache } from '../../services/cache/cachePersistence';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { user } = useSession();

  useEffect(() => hideSplashScreen(), []);

  const restartApp = async () => {
    // Cached data can be the cause, and would raise the same error again.
    if (user) {
      await removePersistedCache(user.id);
    }
    resetErrorBoundary();
  };

  return (
    <Screen backdrop="washed">
      <EmptyState
        icon="restart-alert"
        tone="warning"
        title="Something went wrong"
        message="Kinbell couldn’t show this screen. That doesn’t affect alert notifications."
        action={{
          label: 'Restart Kinbell',
          icon: 'restart',
          onPress: () => void restartApp(),
        }}
      />
    </Screen>
  );
}
