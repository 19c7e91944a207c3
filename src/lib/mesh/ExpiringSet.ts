import type { Clock } from '../system/Clock';

/** A set that forgets a key after `lifetimeMs`, or oldest first beyond `maxSize`. It needs no timer. */
export class ExpiringSet {
  private readonly addedAtMsByKey = new Map<string, number>();

  constructor(
    private readonly clock: Clock,
    private readonly lifetimeMs: number,
    private readonly maxSize: number,
  ) {}

  add(key: string): void {
    // Deleting first keeps the map in order of age.
    this.addedAtMsByKey.delete(key);
    this.addedAtMsByKey.set(key, this.clock.getTimeMs());
    for (const oldestKey of this.addedAtMsByKey.keys()) {
      if (this.addedAtMsByKey.size <= this.maxSize && this.has(oldestKey)) break;
      this.addedAtMsByKey.delete(oldestKey);
    }
  }

  has(key: string): boolean {
    const addedAtMs = this.addedAtMsByKey.get(key);
    return addedAtMs !== undefined && this.clock.getTimeMs() - addedAtMs < this.lifetimeMs;
  }

  delete(key: string): void {
    this.addedAtMsByKey.delete(key);
  }
}
