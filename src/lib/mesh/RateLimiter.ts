import type { Clock } from '../system/Clock';
import { SECOND_MS } from '../system/durations';

/** Counts operations in fixed windows of one second. */
export class RateLimiter {
  private windowEndMs = -Infinity;
  private operationCount = 0;

  constructor(
    private readonly clock: Clock,
    private readonly maxOperationsPerSecond: number,
  ) {}

  tryAcquire(): boolean {
    const nowMs = this.clock.getTimeMs();
    if (nowMs >= this.windowEndMs) {
      this.windowEndMs = nowMs + SECOND_MS;
      this.operationCount = 0;
    }
    this.operationCount += 1;
    return this.operationCount <= this.maxOperationsPerSecond;
  }

  getWindowEndMs(): number {
    return this.windowEndMs;
  }
}
