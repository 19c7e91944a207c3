import type { CancelTimeout, Clock } from './Clock';

/** A restartable timeout: at most one call of `callback` is pending. */
export class Timer {
  private dueAtMs = Infinity;
  private cancelTimeout: CancelTimeout | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  isPending(): boolean {
    return this.cancelTimeout !== null;
  }

  /** A `delayMs` of Infinity only cancels. */
  restart(delayMs: number): void {
    this.cancel();
    if (delayMs === Infinity) return;

    this.dueAtMs = this.clock.getTimeMs() + delayMs;
    this.cancelTimeout = this.clock.scheduleTimeout(() => {
      this.cancel();
      this.callback();
    }, delayMs);
  }

  /** Schedules the callback for `dueAtMs`, unless it is already due sooner. */
  fireBy(dueAtMs: number): void {
    if (dueAtMs < this.dueAtMs) this.restart(dueAtMs - this.clock.getTimeMs());
  }

  cancel(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
    this.dueAtMs = Infinity;
  }
}
