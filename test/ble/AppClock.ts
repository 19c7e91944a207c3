import type { CancelTimeout, Clock } from '../../src/lib/system/Clock';

interface AppTimer {
  /** Null once the timer has run or been cancelled. */
  callback: (() => void) | null;
}

/** The clock of one app process. Its timers wait while the app is suspended and die with the process. */
export class AppClock implements Clock {
  private readonly overdueTimers: AppTimer[] = [];
  private pendingTimerCount = 0;
  private isKilled = false;

  constructor(
    private readonly worldClock: Clock,
    private readonly isSuspended: () => boolean,
    public skewMs: number,
  ) {}

  getTimeMs(): number {
    return this.worldClock.getTimeMs() + this.skewMs;
  }

  getPendingTimerCount(): number {
    return this.pendingTimerCount;
  }

  scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timer: AppTimer = { callback };
    this.pendingTimerCount += 1;
    const cancelWorldTimeout = this.worldClock.scheduleTimeout(() => this.runTimer(timer), delayMs);
    return () => {
      this.releaseTimer(timer);
      cancelWorldTimeout();
    };
  }

  yieldToEventLoop(): Promise<void> {
    return this.worldClock.yieldToEventLoop();
  }

  resumeTimers(): void {
    for (const timer of this.overdueTimers.splice(0)) {
      this.worldClock.scheduleTimeout(() => this.runTimer(timer), 0);
    }
  }

  kill(): void {
    this.isKilled = true;
  }

  private runTimer(timer: AppTimer): void {
    const { callback } = timer;
    if (!callback || this.isKilled) return;
    if (this.isSuspended()) {
      this.overdueTimers.push(timer);
    } else {
      this.releaseTimer(timer);
      callback();
    }
  }

  private releaseTimer(timer: AppTimer): void {
    if (timer.callback) this.pendingTimerCount -= 1;
    timer.callback = null;
  }
}
