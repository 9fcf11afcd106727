let serverClockOffsetMs = 0;

export function recordServerTime(serverTimeMs: number): void {
  serverClockOffsetMs = serverTimeMs - Date.now();
}

/** Epoch milliseconds. Use it for every deadline, because the phone's clock can be wrong. */
export function getServerTime(): number {
  return Date.now() + serverClockOffsetMs;
}
