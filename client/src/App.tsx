import '../global.css';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from './adapters/adapters';
import { useConnectivityMonitor } from './api/connectivity';
import { PERSIST_OPTIONS, queryClient } from './api/queryClient';
import { ErrorBoundary } from './components/ErrorBoundary';
import { OfflineBanner } from './components/OfflineBanner';
import { AdaptersContext } from './context/AdaptersContext';
import { SessionProvider } from './context/SessionContext';
import { ToastProvider } from './context/ToastContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const isReady = useStartup(adapters.tokenStore);
  useConnectivityMonitor(adapters.network);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={PERSIST_OPTIONS}>
            {/* Cached data that caused an error would cause it again. */}
            <ErrorBoundary onError={() => queryClient.clear()}>
              <OfflineBanner>
                <ToastProvider>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                </ToastProvider>
              </OfflineBanner>
            </ErrorBoundary>
          </PersistQueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}
