import { ONLINE_SOURCE } from '../alerts/AlertIngestion';
import type { AlertIngestion } from '../alerts/AlertIngestion';
import { ApiError } from '../api/ApiError';
import type { KeyIngestion } from '../keys/KeyIngestion';
import { KeyRefreshSchedule } from '../keys/KeyRefreshSchedule';
import type { KeyRing } from '../keys/KeyRing';
import type { SettingsValue } from '../settings/settings';
import type { Clock } from '../system/Clock';
import { SECOND_MS } from '../system/durations';
import type { ErrorReporter } from '../system/ErrorReporter';
import type { NetworkMonitor } from '../system/NetworkMonitor';
import { ObservableValue } from '../system/ObservableValue';
import type { RandomSource } from '../system/RandomSource';
import type { ServerClock } from '../system/ServerClock';
import { Timer } from '../system/Timer';
import { applyJitter } from './applyJitter';
import type { Connectivity } from './Connectivity';
import type { FeedReader } from './FeedReader';
import type { PushChannel } from './PushChannel';

// Delays are jittered down to half of these. The poll keeps the phone Online while push is unavailable.
const POLL_INTERVAL_MS = 20 * SECOND_MS;
const PULL_AFTER_PUSH_DELAY_MS = 20 * SECOND_MS;

interface OnlineSyncOptions {
  feedReader: FeedReader;
  pushChannel: PushChannel;
  alertIngestion: AlertIngestion;
  keyRing: KeyRing;
  keyIngestion: KeyIngestion;
  connectivity: Connectivity;
  networkMonitor: NetworkMonitor;
  settings: SettingsValue;
  clock: Clock;
  serverClock: ServerClock;
  random: RandomSource;
  errors: ErrorReporter;
}

/** Keeps the push subscription up while there is a network, and decides when to pull the feed. */
export class OnlineSync {
  /** Whether the last pull succeeded and the network has stayed up since. */
  readonly isCaughtUp = new ObservableValue(false);
  private readonly keyRefreshSchedule: KeyRefreshSchedule;
  private readonly pullTimer: Timer;
  private hasNetwork = false;
  private isSubscribed = false;
  private lastPull = Promise.resolve(false);
  private waitingPull: Promise<boolean> | null = null;

  constructor(private readonly options: OnlineSyncOptions) {
    this.keyRefreshSchedule = new KeyRefreshSchedule(options.clock, () => this.pullIfConnected());
    this.pullTimer = new Timer(options.clock, () => this.pullIfConnected());
  }

  start(): void {
    const { alertIngestion, connectivity, errors, keyIngestion, keyRing, networkMonitor, pushChannel } =
      this.options;
    pushChannel.onAlert((alert) => {
      connectivity.recordContact();
      alertIngestion.ingestAlert(alert, ONLINE_SOURCE);
      // The pull finds pushes that were missed, advances the cursor and checks the clock.
      this.schedulePull(PULL_AFTER_PUSH_DELAY_MS);
    });
    pushChannel.onIssuerKey((key) =>
      errors.logRejection('ingest pushed key', keyIngestion.ingestIssuerKey(key)),
    );
    pushChannel.onHeartbeat(() => connectivity.recordContact());
    pushChannel.onSubscriptionChange((isSubscribed) => this.handleSubscriptionChange(isSubscribed));
    alertIngestion.events.on('unknownKey', () => this.keyRefreshSchedule.reportUnknownKey());
    keyRing.events.on('change', ({ revoked }) => {
      // A revocation frees the ids of the key's alerts for alerts that the feed still holds.
      if (revoked) {
        this.schedulePull(PULL_AFTER_PUSH_DELAY_MS);
      }
    });
    networkMonitor.onChange((hasNetwork) => this.handleNetworkState(hasNetwork));
    errors.logRejection('connect to the server', this.reconnect());
  }

  /** Reads the network state anew, because a suspended app misses its changes. Resolves after the pull. */
  async reconnect(): Promise<void> {
    this.handleNetworkState(await this.options.networkMonitor.isConnected());
    await this.lastPull;
  }

  /** Resolves with whether a pull that started after this call caught up with the server. Never rejects. */
  pullFeed(): Promise<boolean> {
    this.waitingPull ??= this.lastPull.then(() => {
      this.waitingPull = null;
      return this.runPull();
    });
    this.lastPull = this.waitingPull;
    return this.waitingPull;
  }

  private handleNetworkState(hasNetwork: boolean): void {
    const { connectivity, errors, pushChannel } = this.options;
    this.hasNetwork = hasNetwork;
    if (hasNetwork) {
      connectivity.recordConnectionAttempt();
      errors.logRejection('register for push', pushChannel.register());
      void this.pullFeed();
    } else {
      connectivity.recordNetworkLoss();
      pushChannel.unregister();
      this.isCaughtUp.setValue(false);
    }
  }

  private handleSubscriptionChange(isSubscribed: boolean): void {
    this.isSubscribed = isSubscribed;
    if (isSubscribed) {
      // Alerts and revocations that were pushed before this subscription did not arrive.
      this.keyRefreshSchedule.requestRefresh();
    } else {
      this.schedulePull(POLL_INTERVAL_MS / 2);
    }
  }

  private pullIfConnected(): void {
    if (this.hasNetwork) {
      void this.pullFeed();
    }
  }

  private schedulePull(maxDelayMs: number): void {
    if (!this.pullTimer.isPending()) {
      this.pullTimer.restart(applyJitter(maxDelayMs, this.options.random));
    }
  }

  private async runPull(): Promise<boolean> {
    const { connectivity, errors, feedReader, serverClock, settings } = this.options;
    this.pullTimer.cancel();
    const isCaughtUp = await feedReader.readFeed(this.keyRefreshSchedule).catch((error: unknown) => {
      // An unreachable server is an expected state, which the mode reports.
      if (!(error instanceof ApiError)) {
        errors.logError('pull the feed', error);
      }
      connectivity.recordRequestFailure();
      return false;
    });
    if (isCaughtUp) {
      settings.updateFields({ lastSyncAt: new Date(serverClock.getTimeMs()).toISOString() });
    }
    if (!isCaughtUp || !this.isSubscribed) {
      this.schedulePull(POLL_INTERVAL_MS);
    }
    this.isCaughtUp.setValue(isCaughtUp && this.hasNetwork);
    return isCaughtUp;
  }
}
