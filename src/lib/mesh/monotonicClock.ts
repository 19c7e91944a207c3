import type { Clock } from '../system/Clock';

/** Wraps `clock` so that its time never decreases. Setting the phone's clock back must not stall a deadline. */
export function createMonotonicClock(clock: Clock): Clock {
  let offsetMs = 0;
  let lastTimeMs = -Infinity;
  return {
    getTimeMs() {
      const wallTimeMs = clock.getTimeMs();
      offsetMs = Math.max(offsetMs, lastTimeMs - wallTimeMs);
      lastTimeMs = wallTimeMs + offsetMs;
      return lastTimeMs;
    },
    scheduleTimeout: (callback, delayMs) => clock.scheduleTimeout(callback, delayMs),
    yieldToEventLoop: () => clock.yieldToEventLoop(),
  };
}
