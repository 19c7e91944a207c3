import type { CancelTimeout, Clock } from './Clock';

/** A restartable timeout: at most one call of `callback` is pending. */
export class Timer {
  private cancelTimeout: CancelTimeout | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly callback: () => void,
  ) {}

  isPending(): boolean {
    return this.cancelTimeout !== null;
  }

  restart(delayMs: number): void {
    this.cancel();
    this.cancelTimeout = this.clock.scheduleTimeout(() => {
      this.cancelTimeout = null;
      this.callback();
    }, delayMs);
  }

  cancel(): void {
    this.cancelTimeout?.();
    this.cancelTimeout = null;
  }
}
