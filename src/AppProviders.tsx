import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ToastProvider } from './components/Toast';
import { PlatformContext } from './contexts/PlatformContext';
import { QueryCacheProvider } from './contexts/QueryCacheProvider';
import { ServicesProvider } from './contexts/ServicesContext';
import { PendingDestinationProvider } from './navigation/PendingDestinationContext';
import type { PlatformServices } from './platform/PlatformServices';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { ThemeProvider } from './theme';

export interface AppProps {
  platformServices: PlatformServices;
  /** Multiplies the type scale, in addition to the system's text size. */
  fontScale?: number;
}

export function AppProviders({
  platformServices,
  fontScale,
  children,
}: PropsWithChildren<AppProps>) {
  return (
    <PlatformContext value={platformServices}>
      <platformServices.SafeAreaProvider>
        <ThemeProvider fontScale={fontScale}>
          <ToastProvider>
            <ServicesProvider>
              <PendingDestinationProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <QueryCacheProvider>{children}</QueryCacheProvider>
                </ErrorBoundary>
              </PendingDestinationProvider>
            </ServicesProvider>
          </ToastProvider>
        </ThemeProvider>
      </platformServices.SafeAreaProvider>
    </PlatformContext>
  );
}
