import { createNanoEvents } from 'nanoevents';
import { hashMeshItem } from '../crypto/canonicalJson';
import type { Counter } from '../db/Counter';
import type { KeyRing } from '../keys/KeyRing';
import type { IngestionOutcome } from '../mesh/MeshInventory';
import type { ServerClock } from '../system/ServerClock';
import type { Alert } from './alert';
import type { AlertLifecycle } from './AlertLifecycle';
import type { AlertRepository } from './AlertRepository';
import { calculateExpiryMs } from './alertState';
import type { AlertStore, CommitOptions } from './AlertStore';
import type { DeliveryRoute, ReceivedAlert, Verification } from './ReceivedAlert';
import { pruneAlerts } from './retention';
import type { TombstoneRepository } from './TombstoneRepository';
import { isIdenticalRecord, parseAlert } from './validation';

export interface AlertSource {
  via: DeliveryRoute;
  hops: number;
  /** Signed on this phone just now. */
  isOwn?: boolean;
}

/** `idTaken`: verified, but another verified alert has its id. It is accepted if that alert's key is revoked. */
type AlertOutcome = IngestionOutcome | 'idTaken';

export const ONLINE_SOURCE: AlertSource = { via: 'online', hops: 0 };

interface AlertIngestionOptions {
  alertStore: AlertStore;
  lifecycle: AlertLifecycle;
  alertRepository: AlertRepository;
  tombstones: TombstoneRepository;
  keyRing: KeyRing;
  invalidSignatureCounter: Counter;
  serverClock: ServerClock;
}

function isFromServer({ via, isOwn }: AlertSource): boolean {
  return via === 'online' && !isOwn;
}

/**
 * What a copy from the server proves. The server refuses future-dated alerts, so one that seemed future-dated on
 * arrival met a clock that was behind, and gets its full lifetime back.
 */
function getServerConfirmedFields({ alert, expiresAtMs }: ReceivedAlert): Partial<ReceivedAlert> {
  const signedExpiryMs = Date.parse(alert.expiresAt);
  return {
    uploadState: 'uploaded',
    uploadFailureMessage: null,
    ...(expiresAtMs < signedExpiryMs && {
      receivedAtMs: Date.parse(alert.issuedAt),
      expiresAtMs: signedExpiryMs,
    }),
  };
}

/** The one path into the store, whether an alert is pushed, pulled, relayed or sent from this phone. */
export class AlertIngestion {
  readonly events = createNanoEvents<{ unknownKey: () => void }>();

  constructor(private readonly options: AlertIngestionOptions) {}

  ingestAlert(input: unknown, source: AlertSource, commitOptions?: CommitOptions): AlertOutcome {
    const { alertRepository, alertStore, invalidSignatureCounter, keyRing } = this.options;
    const alert = parseAlert(input);
    const outcome = alert ? this.stageAlert(alert, source) : 'invalid';
    alertStore.commitChanges(commitOptions);

    if (outcome === 'invalid') {
      invalidSignatureCounter.incrementCount();
    } else if (outcome !== 'duplicate') {
      pruneAlerts(alertStore, alertRepository);
    }
    if (alert && !keyRing.getKey(alert.keyId)) {
      this.events.emit('unknownKey');
    }
    return outcome;
  }

  private stageAlert(alert: Alert, source: AlertSource): AlertOutcome {
    const { alertStore, keyRing, tombstones } = this.options;
    const stored = alertStore.getAlert(alert.id);
    if (stored && isIdenticalRecord(stored.alert, alert)) {
      return this.stageIdenticalCopy(stored, source);
    }
    const hash = hashMeshItem(alert);
    const tombstone = tombstones.findTombstone(alert.id);
    if (tombstone?.hash === hash) {
      return 'duplicate';
    }

    const verification = keyRing.verifyAlert(alert);
    if (verification === 'invalid') {
      return 'invalid';
    }
    const isIdTaken =
      stored?.verification === 'verified' || (tombstone && !keyRing.isRevoked(tombstone.keyId));
    if (isIdTaken) {
      // An altered copy can name any key id.
      return ({ verified: 'idTaken', revokedKey: 'revokedKey', unknownKey: 'invalid' } as const)[
        verification
      ];
    }
    if (verification === 'verified' || !stored) {
      this.stageNewAlert(alert, hash, verification, source);
    }
    return verification === 'verified' ? 'accepted' : verification;
  }

  private stageNewAlert(alert: Alert, hash: string, verification: Verification, source: AlertSource): void {
    const { via, hops, isOwn = false } = source;
    const receivedAtMs = this.options.serverClock.getTimeMs();
    this.options.lifecycle.stageAlert({
      alert,
      hash,
      verification,
      via,
      hops,
      isOwn,
      receivedAtMs,
      expiresAtMs: calculateExpiryMs(alert, receivedAtMs),
      relayCount: 0,
      isHidden: false,
      // The sender's own phone stays silent: its owner may be hiding during a lockdown.
      read: isOwn,
      notificationState: isOwn ? 'closed' : 'none',
      uploadState: isFromServer(source) ? 'uploaded' : 'queued',
      uploadFailureMessage: null,
    });
  }

  private stageIdenticalCopy(stored: ReceivedAlert, source: AlertSource): AlertOutcome {
    const { keyRing, lifecycle } = this.options;
    // A feed pull adds keys before it re-checks the store, and a cancellation must verify before its target.
    const verification =
      stored.verification === 'unknownKey' ? keyRing.verifyAlert(stored.alert) : stored.verification;
    if (verification === 'invalid') {
      return 'invalid';
    }
    const changes: Partial<ReceivedAlert> = {
      verification,
      ...(source.hops < stored.hops && { hops: source.hops, via: source.via }),
      ...(isFromServer(source) && getServerConfirmedFields(stored)),
    };
    if (Object.entries(changes).some(([field, value]) => stored[field as keyof ReceivedAlert] !== value)) {
      lifecycle.stageAlert({ ...stored, ...changes });
    }
    if (stored.verification === 'verified') {
      return 'duplicate';
    }
    return verification === 'verified' ? 'accepted' : verification;
  }
}
