import { SECOND_MS } from '@jekpas/contracts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../adapters/network';
import { getJson } from './client';

const PROBE_INTERVAL_MS = 5 * SECOND_MS;

function subscribeToOnlineStatus(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** False from a request that got no response until the next one that does. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineStatus, () => onlineManager.isOnline());
}

function subscribeToForegroundStatus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToForegroundStatus, () => focusManager.isFocused());
}

/** Sends a request only so that the API client records whether the server is reachable. */
export function probeConnection(): void {
  getJson('/health', { timeout: PROBE_INTERVAL_MS }).catch(() => undefined);
}

/** Keeps the online and foreground status current, so that queries pause and refetch by them. */
export function useConnectivityMonitor(network: NetworkMonitor): void {
  const isOnline = useIsOnline();

  useEffect(() => network.onChange(probeConnection), [network]);

  useEffect(() => {
    if (isOnline) return;
    const interval = setInterval(probeConnection, PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
