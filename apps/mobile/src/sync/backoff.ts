const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
}
