import type { Clock } from '../system/Clock';
import { DAY_MS, MINUTE_MS } from '../system/durations';
import { Timer } from '../system/Timer';

const REFRESH_INTERVAL_MS = DAY_MS;
// Anyone in Bluetooth range can send an unknown key id.
const UNKNOWN_KEY_COOLDOWN_MS = MINUTE_MS;

/** Decides when the key records are fetched again. `onDue` must start a feed pull, which fetches them. */
export class KeyRefreshSchedule {
  private readonly intervalTimer: Timer;
  private readonly cooldownTimer: Timer;
  private isRefreshDue = true;
  private hasDeferredRequest = false;

  constructor(
    clock: Clock,
    private readonly onDue: () => void,
  ) {
    this.intervalTimer = new Timer(clock, () => this.requestRefresh());
    this.cooldownTimer = new Timer(clock, () => {
      if (this.hasDeferredRequest) {
        this.reportUnknownKey();
      }
    });
  }

  /** For a pull that is already running. */
  markRefreshDue(): void {
    this.isRefreshDue = true;
  }

  requestRefresh(): void {
    this.markRefreshDue();
    this.onDue();
  }

  reportUnknownKey(): void {
    this.hasDeferredRequest = this.cooldownTimer.isPending();
    if (!this.hasDeferredRequest) {
      this.cooldownTimer.restart(UNKNOWN_KEY_COOLDOWN_MS);
      this.requestRefresh();
    }
  }

  /** Calls `fetchKeys` if a refresh is due, and otherwise resolves with null. A rejection leaves it due. */
  async fetchKeysIfDue<T>(fetchKeys: () => Promise<T>): Promise<T | null> {
    if (!this.isRefreshDue) {
      return null;
    }
    // Cleared first: a request made during the fetch can concern a key that the response predates.
    this.isRefreshDue = false;
    try {
      const keys = await fetchKeys();
      this.intervalTimer.restart(REFRESH_INTERVAL_MS);
      return keys;
    } catch (error) {
      this.isRefreshDue = true;
      throw error;
    }
  }
}
