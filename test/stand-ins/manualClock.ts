import type { Clock } from '../../backend/src/adapters/clock';

export interface ManualClock extends Clock {
  advanceBy(durationMs: number): void;
}

/** A clock that moves only through `advanceBy`. */
export function createManualClock(startTime = new Date('2027-01-08T00:00:00Z')): ManualClock {
  let nowMs = startTime.getTime();
  return {
    getNow: () => new Date(nowMs),
    advanceBy(durationMs) {
      nowMs += durationMs;
    },
  };
}
