import type { CancelTimeout, Clock } from '../system/Clock';

/** A restartable timeout with one callback and at most one pending deadline. */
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

  /** Replaces the deadline. Infinity cancels it. */
  fireAt(dueAtMs: number): void {
    this.cancel();
    if (dueAtMs === Infinity) return;

    this.dueAtMs = dueAtMs;
    this.cancelTimeout = this.clock.scheduleTimeout(() => {
      this.cancel();
      this.callback();
    }, dueAtMs - this.clock.getTimeMs());
  }

  fireAfter(delayMs: number): void {
    this.fireAt(this.clock.getTimeMs() + delayMs);
  }

  /** Like `fireAt`, but keeps an earlier deadline. */
  fireBy(dueAtMs: number): void {
    if (dueAtMs < this.dueAtMs) this.fireAt(dueAtMs);
  }

  cancel(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
    this.dueAtMs = Infinity;
  }
}
