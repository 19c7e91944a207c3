import { systemClock } from '../lib/system/Clock';
import type { Clock } from '../lib/system/Clock';

export const nativeClock: Clock = {
  ...systemClock,
  // On Android, setTimeout waits for a display frame and stops in the background unless a headless task runs.
  // Idle callbacks run in the JavaScript thread's own queue, so an alert is verified in either case.
  yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};
