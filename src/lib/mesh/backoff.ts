interface Backoff {
  baseDelayMs: number;
  growthFactor: number;
  maxDelayMs: number;
}

const JITTER_RATIO = 0.25;

/** Grows the delay with each failure after the first, and adds up to 25% by `jitterFraction` in [0, 1). */
export function calculateBackoffMs(backoff: Backoff, failureCount: number, jitterFraction: number): number {
  const delayMs = Math.min(
    backoff.maxDelayMs,
    backoff.baseDelayMs * backoff.growthFactor ** (failureCount - 1),
  );
  return Math.round(delayMs * (1 + JITTER_RATIO * jitterFraction));
}
