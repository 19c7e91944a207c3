import { systemClock } from '../lib/system/Clock';

/** Settles like `promise`, or resolves with `fallback` after `timeoutMs`. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  fallback: Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = systemClock.scheduleTimeout(() => resolve(fallback), timeoutMs);
    promise.then(resolve, reject).finally(cancelTimeout);
  });
}
