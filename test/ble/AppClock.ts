import type { CancelTimeout, Clock } from '../../src/lib/system/Clock';

/** The clock of one app process. Its timers wait while the app is suspended and die with the process. */
export class AppClock implements Clock {
  private readonly overdueCallbacks: (() => void)[] = [];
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
    let isPending = true;
    const release = (): void => {
      if (isPending) this.pendingTimerCount -= 1;
      isPending = false;
    };
    const fire = (): void => {
      if (!isPending || this.isKilled) return;
      if (this.isSuspended()) {
        this.overdueCallbacks.push(fire);
      } else {
        release();
        callback();
      }
    };

    this.pendingTimerCount += 1;
    const cancelWorldTimeout = this.worldClock.scheduleTimeout(fire, delayMs);
    return () => {
      release();
      cancelWorldTimeout();
    };
  }

  yieldToEventLoop(): Promise<void> {
    return this.worldClock.yieldToEventLoop();
  }

  resumeTimers(): void {
    for (const fire of this.overdueCallbacks.splice(0)) this.worldClock.scheduleTimeout(fire, 0);
  }

  kill(): void {
    this.isKilled = true;
  }
}
