import { nextTick } from 'node:process';
import { setImmediate } from 'node:timers/promises';
import type { CancelTimeout, Clock } from '../src/lib/system/Clock';
import { MinHeap } from './MinHeap';

interface Timer {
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
  /** Due times are offsets from `originMs`, since small integers make much faster keys. */
  private readonly dueOffsets = new MinHeap();
  private readonly timersByDueOffset = new Map<number, Timer[]>();
  private offsetMs = 0;
  private pendingTimerCount = 0;

  constructor(private readonly originMs = START_TIME_MS) {}

  getTimeMs(): number {
    return this.originMs + this.offsetMs;
  }

  getPendingTimerCount(): number {
    return this.pendingTimerCount;
  }

  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const dueOffsetMs = this.offsetMs + Math.max(0, delayMs);
    const timer: Timer = { callback };
    const timers = this.timersByDueOffset.get(dueOffsetMs);
    if (timers) {
      timers.push(timer);
    } else {
      this.timersByDueOffset.set(dueOffsetMs, [timer]);
      this.dueOffsets.push(dueOffsetMs);
    }
    this.pendingTimerCount += 1;
    return () => this.releaseTimer(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return Promise.resolve();
  }

  /** Runs due timers in order and settles promise chains after each one. */
  async advanceBy(durationMs: number): Promise<void> {
    const endOffsetMs = this.offsetMs + durationMs;
    await setImmediate();
    for (let timer = this.takeDueTimer(endOffsetMs); timer; timer = this.takeDueTimer(endOffsetMs)) {
      const { callback } = timer;
      if (!callback) continue;
      this.releaseTimer(timer);
      callback();
      await settlePromiseChains();
    }
    this.offsetMs = endOffsetMs;
    await setImmediate();
  }

  /** Also moves the time to that timer's. */
  private takeDueTimer(endOffsetMs: number): Timer | undefined {
    const dueOffsetMs = this.dueOffsets.peek();
    if (dueOffsetMs === undefined || dueOffsetMs > endOffsetMs) return undefined;

    const timers = this.timersByDueOffset.get(dueOffsetMs)!;
    if (timers.length === 1) {
      this.timersByDueOffset.delete(dueOffsetMs);
      this.dueOffsets.pop();
    }
    this.offsetMs = dueOffsetMs;
    return timers.shift();
  }

  private releaseTimer(timer: Timer): void {
    if (timer.callback) this.pendingTimerCount -= 1;
    timer.callback = null;
  }
}
