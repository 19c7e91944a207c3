import { createNanoEvents } from 'nanoevents';
import { compareAlertPriority } from '../alerts/alert';
import type { AlertRepository } from '../alerts/AlertRepository';
import type { AlertStore } from '../alerts/AlertStore';
import type { ReceivedAlert } from '../alerts/ReceivedAlert';
import { MAX_ALERT_LIFETIME_MS } from '../alerts/validation';
import type { ApiClient } from '../api/ApiClient';
import { ApiError, convertToApiError } from '../api/ApiError';
import type { IssuerAccount } from '../issuer/IssuerAccount';
import type { CancelTimeout, Clock } from '../system/Clock';
import { MINUTE_MS, SECOND_MS } from '../system/durations';
import type { ReadonlyValue } from '../system/ObservableValue';
import type { ServerClock } from '../system/ServerClock';

const FIRST_RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS];
const LATER_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface UploadQueueOptions {
  api: ApiClient;
  alertStore: AlertStore;
  alertRepository: AlertRepository;
  issuerAccount: IssuerAccount;
  isCaughtUp: ReadonlyValue<boolean>;
  clock: Clock;
  serverClock: ServerClock;
}

interface ScheduledRetry {
  failureCount: number;
  attemptAtMs: number;
  /** The server named this time in `Retry-After`, so a returning network does not bring it forward. */
  isServerRequested: boolean;
  cancelTimeout: CancelTimeout;
}

/**
 * Uploads the verified alerts whose `uploadState` is `queued`. That column is the persistent queue; only the
 * backoff lives in memory. Alerts from the mesh wait for a feed pull, which shows whether the server has them.
 */
export class UploadQueue {
  readonly events = createNanoEvents<{ retryScheduled: () => void }>();
  private readonly runningUploads = new Map<string, Promise<void>>();
  private readonly retries = new Map<string, ScheduledRetry>();

  constructor(private readonly options: UploadQueueOptions) {}

  start(): void {
    const { alertStore, isCaughtUp } = this.options;
    alertStore.events.on('change', ({ changedAlerts }) => {
      changedAlerts
        .filter(({ alert }) => !this.retries.has(alert.id))
        .forEach((stored) => this.startUpload(stored));
    });
    isCaughtUp.onChange((hasCaughtUp) => {
      if (hasCaughtUp) {
        this.startQueuedUploads();
      }
    });
    this.startQueuedUploads();
  }

  startQueuedUploads(): void {
    const { alertRepository, alertStore } = this.options;
    alertStore
      .findAlerts(
        alertRepository.listQueuedUploadIds(),
        ({ alert }) => !this.retries.get(alert.id)?.isServerRequested,
      )
      .sort((first, second) => compareAlertPriority(first.alert, second.alert))
      .forEach((stored) => this.startUpload(stored));
  }

  retryFailedUpload(alertId: string): void {
    this.options.alertStore.updateAlert(alertId, { uploadState: 'queued', uploadFailureMessage: null });
  }

  getNextAttemptAtMs(alertId: string): number | null {
    return this.retries.get(alertId)?.attemptAtMs ?? null;
  }

  /** Resolves when the alert's running attempt, if any, has ended. */
  async waitForAttempt(alertId: string): Promise<void> {
    await this.runningUploads.get(alertId);
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.runningUploads.values());
  }

  private startUpload(stored: ReceivedAlert): void {
    const { alert, isOwn, uploadState, verification } = stored;
    const isDue = uploadState === 'queued' && verification === 'verified';
    if (isDue && (isOwn || this.options.isCaughtUp.getValue()) && !this.runningUploads.has(alert.id)) {
      this.runningUploads.set(alert.id, this.uploadAlert(stored));
    }
  }

  private async uploadAlert(stored: ReceivedAlert): Promise<void> {
    const { alertStore, serverClock } = this.options;
    const alertId = stored.alert.id;
    const failureCount = this.retries.get(alertId)?.failureCount ?? 0;
    this.retries.get(alertId)?.cancelTimeout();
    this.retries.delete(alertId);

    const error = await this.postAlert(stored).then(() => null, convertToApiError);
    this.runningUploads.delete(alertId);
    // A push can prove the upload before the response arrives or fails.
    if (alertStore.getAlert(alertId)?.uploadState !== 'queued') {
      return;
    }
    const msUntilIssued = Date.parse(stored.alert.issuedAt) - serverClock.getTimeMs();
    if (!error) {
      alertStore.updateAlert(alertId, { uploadState: 'uploaded' });
    } else if (error.isTransient()) {
      this.scheduleRetry(alertId, failureCount + 1, error.retryAfterMs);
    } else if (!stored.isOwn && msUntilIssued > 0) {
      // The server refuses an alert before its date, and nobody taps Retry on a relaying phone.
      this.scheduleRetry(alertId, failureCount + 1, Math.min(msUntilIssued, MAX_ALERT_LIFETIME_MS));
    } else {
      alertStore.updateAlert(alertId, { uploadState: 'failed', uploadFailureMessage: error.message });
    }
  }

  private async postAlert({ alert, isOwn }: ReceivedAlert): Promise<void> {
    const { api, issuerAccount } = this.options;
    const token = isOwn ? issuerAccount.getToken(alert.issuerId) : null;
    if (token !== null) {
      try {
        return await api.postAlert(alert, token);
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 401)) {
          throw error;
        }
        issuerAccount.discardToken(token);
      }
    }
    await api.postRelayedAlert(alert);
  }

  private scheduleRetry(alertId: string, failureCount: number, retryAfterMs: number | null): void {
    const { alertStore, clock, serverClock } = this.options;
    const backoffMs = FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? LATER_RETRY_DELAY_MS;
    const delayMs = Math.max(backoffMs, retryAfterMs ?? 0);
    const cancelTimeout = clock.scheduleTimeout(() => {
      alertStore.getAlerts([alertId]).forEach((stored) => this.startUpload(stored));
      this.retries.delete(alertId);
    }, delayMs);
    this.retries.set(alertId, {
      failureCount,
      attemptAtMs: serverClock.getTimeMs() + delayMs,
      isServerRequested: retryAfterMs !== null,
      cancelTimeout,
    });
    this.events.emit('retryScheduled');
  }
}
