import type { AlertIngestion } from '../alerts/AlertIngestion';
import type { AlertStore } from '../alerts/AlertStore';
import type { ReceivedAlert, UploadState } from '../alerts/ReceivedAlert';
import { MAX_ALERT_LIFETIME_MS } from '../alerts/validation';
import type { MeshStatus } from '../mesh/MeshTransport';
import type { ConnectivityStatus } from '../sync/Connectivity';
import type { UploadQueue } from '../sync/UploadQueue';
import type { ReadonlyValue } from '../system/ObservableValue';
import type { PersistedValue } from '../system/PersistedValue';
import type { RandomSource } from '../system/RandomSource';
import type { ServerClock } from '../system/ServerClock';
import { EMPTY_DRAFT, resolveExpiryMs } from './draft';
import type { Draft } from './draft';
import type { ValidDraft } from './draftValidation';
import type { AlertFields, IssuerAccount, IssuerProfile } from './IssuerAccount';
import { IssuerError } from './IssuerError';

/** What happened by the end of the first upload attempt. */
export interface SendResult {
  uploadState: UploadState;
  uploadFailureMessage: string | null;
  /** Whether Bluetooth was available to offer the alert to phones nearby. */
  isOnMesh: boolean;
}

interface AlertSenderOptions {
  issuerAccount: IssuerAccount;
  alertIngestion: AlertIngestion;
  alertStore: AlertStore;
  uploadQueue: UploadQueue;
  draft: PersistedValue<Draft>;
  connectivity: ReadonlyValue<ConnectivityStatus>;
  meshStatus: ReadonlyValue<MeshStatus>;
  serverClock: ServerClock;
  random: RandomSource;
}

/** Whether the alert comes from the signed-in issuer, whichever of its phones sent it. */
export function isIssuedBy({ alert, verification }: ReceivedAlert, profile: IssuerProfile | null): boolean {
  return verification !== 'unknownKey' && alert.issuerId === profile?.issuerId;
}

export function isCancellableBy(stored: ReceivedAlert, profile: IssuerProfile | null): boolean {
  return isIssuedBy(stored, profile) && stored.verification === 'verified' && stored.state === 'active';
}

/** Signs alerts and cancellations and ingests them. The relay and the upload queue take them from the store. */
export class AlertSender {
  constructor(private readonly options: AlertSenderOptions) {}

  /** `alertId` is generated when Preview opens, so a second call sends nothing. Rejects with an `IssuerError`. */
  async sendAlert(alertId: string, { area, expiry, ...content }: ValidDraft): Promise<SendResult> {
    const { alertStore, draft, serverClock } = this.options;
    if (!alertStore.getAlert(alertId)) {
      const nowMs = serverClock.getTimeMs();
      const expiresAtMs = resolveExpiryMs(expiry, nowMs);
      if (expiresAtMs <= nowMs) {
        throw new IssuerError('The expiry time has passed. Go back and choose a later one.');
      }
      this.publishAlert({
        ...content,
        id: alertId,
        centerLat: area.center.lat,
        centerLon: area.center.lon,
        radiusKm: area.radiusKm,
        issuedAt: new Date(nowMs).toISOString(),
        expiresAt: new Date(expiresAtMs).toISOString(),
        cancelsId: null,
      });
      void draft.setValue(EMPTY_DRAFT);
    }
    return this.waitForResult(alertId);
  }

  /** A second call sends nothing. Rejects with an `IssuerError`. */
  async cancelAlert(targetId: string): Promise<SendResult> {
    const { alertStore, issuerAccount, random, serverClock } = this.options;
    const target = alertStore.getAlert(targetId);
    const existingCancellation = target && alertStore.findCancellation(target.alert);
    if (existingCancellation) {
      return this.waitForResult(existingCancellation.alert.id);
    }
    const nowMs = serverClock.getTimeMs();
    if (
      !target ||
      !isCancellableBy(target, issuerAccount.profile.getValue()) ||
      target.expiresAtMs <= nowMs
    ) {
      throw new IssuerError('This alert can no longer be cancelled.');
    }
    const { signature, ...targetFields } = target.alert;
    const id = random.generateUuid();
    // The second term applies only to a target that is dated in the future.
    const issuedAtMs = Math.max(nowMs, Date.parse(targetFields.expiresAt) - MAX_ALERT_LIFETIME_MS);
    this.publishAlert({
      ...targetFields,
      id,
      cancelsId: targetId,
      issuedAt: new Date(issuedAtMs).toISOString(),
    });
    return this.waitForResult(id);
  }

  private publishAlert(fields: AlertFields): void {
    const { alertIngestion, connectivity, issuerAccount } = this.options;
    const via = connectivity.getValue().mode === 'online' ? 'online' : 'mesh';
    const outcome = alertIngestion.ingestAlert(issuerAccount.signAlert(fields), {
      via,
      hops: 0,
      isOwn: true,
    });
    if (outcome !== 'accepted') {
      throw new IssuerError("The alert couldn't be signed. Check its details, or sign in again.", {
        cause: outcome,
      });
    }
  }

  private async waitForResult(alertId: string): Promise<SendResult> {
    const { alertStore, meshStatus, uploadQueue } = this.options;
    await uploadQueue.waitForAttempt(alertId);
    const stored = alertStore.getAlert(alertId);
    return {
      // An own alert can be deleted only after its upload has ended.
      uploadState: stored?.uploadState ?? 'uploaded',
      uploadFailureMessage: stored?.uploadFailureMessage ?? null,
      isOnMesh: meshStatus.getValue().state === 'active',
    };
  }
}
