import type { Settings } from '../settings/settings';
import type { Clock } from '../system/Clock';
import { SECOND_MS } from '../system/durations';
import { ObservableValue } from '../system/ObservableValue';
import type { ReadonlyValue } from '../system/ObservableValue';
import type { ServerClock } from '../system/ServerClock';
import { Timer } from '../system/Timer';

const FEED_SILENCE_TIMEOUT_MS = 30 * SECOND_MS;

export type ConnectivityMode = 'online' | 'mesh' | 'offline';

export interface ConnectivityStatus {
  mode: ConnectivityMode;
  /** Not online, but the first request since the start or since the network returned has not failed yet. */
  isConnecting: boolean;
  nearbyPeerCount: number;
  /** When the server last answered. */
  lastContactAtMs: number | null;
}

interface ConnectivityOptions {
  settings: ReadonlyValue<Settings>;
  clock: Clock;
  serverClock: ServerClock;
}

/** Derives the mode from the server's answers and the peers nearby. */
export class Connectivity {
  readonly status: ObservableValue<ConnectivityStatus>;
  /** Pending for as long as the feed counts as reachable. */
  private readonly silenceTimer: Timer;

  constructor(private readonly options: ConnectivityOptions) {
    const { lastSyncAt } = options.settings.getValue();
    const lastContactAtMs = lastSyncAt === null ? null : Date.parse(lastSyncAt);
    this.status = new ObservableValue<ConnectivityStatus>({
      mode: 'offline',
      isConnecting: true,
      nearbyPeerCount: 0,
      lastContactAtMs,
    });
    this.silenceTimer = new Timer(options.clock, () => this.updateStatus({}));
  }

  recordContact(): void {
    this.silenceTimer.restart(FEED_SILENCE_TIMEOUT_MS);
    this.updateStatus({ isConnecting: false, lastContactAtMs: this.options.serverClock.getTimeMs() });
  }

  recordConnectionAttempt(): void {
    this.updateStatus({ isConnecting: !this.silenceTimer.isPending() });
  }

  recordRequestFailure(): void {
    this.updateStatus({ isConnecting: false });
  }

  recordNetworkLoss(): void {
    this.silenceTimer.cancel();
    this.updateStatus({ isConnecting: false });
  }

  setNearbyPeerCount(nearbyPeerCount: number): void {
    this.updateStatus({ nearbyPeerCount });
  }

  private updateStatus(fields: Partial<ConnectivityStatus>): void {
    const status = { ...this.status.getValue(), ...fields };
    const modeWithoutFeed = status.nearbyPeerCount > 0 ? 'mesh' : 'offline';
    this.status.setValue({ ...status, mode: this.silenceTimer.isPending() ? 'online' : modeWithoutFeed });
  }
}
