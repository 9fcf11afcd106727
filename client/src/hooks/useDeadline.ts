import { SECOND_MS, type Timestamp } from '@jekpas/contracts';
import { useSyncExternalStore } from 'react';

import { getServerTime } from '../api/serverClock';

// Shorter than a second, so that timer drift never skips a displayed second.
const TICK_INTERVAL_MS = 250;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

function getRemainingSeconds(deadline: Timestamp | number): number {
  return Math.max(0, Math.ceil((new Date(deadline).getTime() - getServerTime()) / SECOND_MS));
}

/** Re-renders every second, so call it only in the component that shows the countdown. */
export function useRemainingSeconds(deadline: Timestamp): number {
  return useSyncExternalStore(subscribeToTicks, () => getRemainingSeconds(deadline));
}

/** Re-renders once, when `deadline` passes on the server's clock. False without a deadline. */
export function useHasPassed(deadline: Timestamp | number | null | undefined): boolean {
  return useSyncExternalStore(subscribeToTicks, () =>
    deadline ? getRemainingSeconds(deadline) === 0 : false,
  );
}
