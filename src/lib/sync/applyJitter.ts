import type { RandomSource } from '../system/RandomSource';

/** A delay from half of `maxDelayMs` to all of it, so that phones do not all call the server at once. */
export function applyJitter(maxDelayMs: number, random: RandomSource): number {
  return (maxDelayMs * (1 + random.generateFraction())) / 2;
}
