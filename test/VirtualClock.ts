import { nextTick } from 'node:process';
import { setImmediate } from 'node:timers/promises';
import type { CancelTimeout, Clock } from '../src/lib/system/Clock';
import { MinHeap } from './MinHeap';

interface Timer {
  dueAtMs: number;
  /** Orders timers that are due at the same time. */
  sequenceNumber: number;
  /** Null once the timer has run or been cancelled. */
  callback: (() => void) | null;
}

export const START_TIME_MS = Date.parse('2027-03-01T09:00:00Z');

/** Node runs the next tick only when the microtask queue is empty, and far sooner than an immediate. */
function settlePromiseChains(): Promise<void> {
  return new Promise((resolve) => nextTick(resolve));
}

/** A clock that moves only through `advanceBy`. */
export class VirtualClock implements Clock {
  private readonly timers = new MinHeap<Timer>(
    (first, second) => first.dueAtMs - second.dueAtMs || first.sequenceNumber - second.sequenceNumber,
  );
  private nextSequenceNumber = 0;
  private pendingTimerCount = 0;

  constructor(private timeMs = START_TIME_MS) {}

  getTimeMs(): number {
    return this.timeMs;
  }

  getPendingTimerCount(): number {
    return this.pendingTimerCount;
  }

  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const dueAtMs = this.timeMs + Math.max(0, delayMs);
    const timer: Timer = { dueAtMs, sequenceNumber: this.nextSequenceNumber++, callback };
    this.timers.push(timer);
    this.pendingTimerCount += 1;
    return () => this.releaseTimer(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return Promise.resolve();
  }

  /** Runs due timers in order and settles promise chains after each one. */
  async advanceBy(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    await setImmediate();
    for (let timer = this.timers.peek(); timer && timer.dueAtMs <= endMs; timer = this.timers.peek()) {
      this.timers.pop();
      const { callback } = timer;
      if (!callback) continue;

      this.releaseTimer(timer);
      this.timeMs = timer.dueAtMs;
      callback();
      await settlePromiseChains();
    }
    this.timeMs = endMs;
    await setImmediate();
  }

  private releaseTimer(timer: Timer): void {
    if (timer.callback) this.pendingTimerCount -= 1;
    timer.callback = null;
  }
}
