import { setImmediate } from 'node:timers/promises';
import type { CancelTimeout, Clock } from '../src/lib/system/Clock';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

export const START_TIME_MS = Date.parse('2027-03-01T09:00:00Z');

/** A clock that moves only through `advanceBy`. */
export class VirtualClock implements Clock {
  private timers: Timer[] = [];

  constructor(private timeMs = START_TIME_MS) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  getPendingTimerCount(): number {
    return this.timers.length;
  }

  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timer = { dueAtMs: this.timeMs + Math.max(0, delayMs), callback };
    const index = this.timers.findIndex((other) => other.dueAtMs > timer.dueAtMs);
    this.timers.splice(index === -1 ? this.timers.length : index, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  yieldToEventLoop(): Promise<void> {
    return Promise.resolve();
  }

  /** Runs due timers in order and settles promise chains after each one. */
  async advanceBy(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    await setImmediate();
    for (let timer = this.timers[0]; timer && timer.dueAtMs <= endMs; timer = this.timers[0]) {
      this.timers.shift();
      this.timeMs = timer.dueAtMs;
      timer.callback();
      await setImmediate();
    }
    this.timeMs = endMs;
  }
}
