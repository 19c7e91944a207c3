import { compareAlertPriority } from '../alerts/alert';
import type { AlertLifecycle } from '../alerts/AlertLifecycle';
import type { AlertRepository } from '../alerts/AlertRepository';
import { AlertBatch } from '../alerts/AlertStore';
import type { AlertStore } from '../alerts/AlertStore';
import { parseIssuerKey, VALIDATIONS_PER_YIELD } from '../alerts/validation';
import type { Counter } from '../db/Counter';
import type { IngestionOutcome } from '../mesh/MeshInventory';
import type { Clock } from '../system/Clock';
import type { KeyRing } from './KeyRing';

interface KeyIngestionOptions {
  keyRing: KeyRing;
  alertStore: AlertStore;
  alertRepository: AlertRepository;
  lifecycle: AlertLifecycle;
  invalidSignatureCounter: Counter;
  clock: Clock;
}

/** Adds key records from any source, and re-checks the stored alerts that they concern. */
export class KeyIngestion {
  constructor(private readonly options: KeyIngestionOptions) {}

  async ingestIssuerKey(input: unknown): Promise<IngestionOutcome> {
    const outcome = this.options.keyRing.addKey(input);
    if (outcome === 'accepted') {
      await this.recheckAlerts();
    }
    return outcome;
  }

  /** Leaves `recheckAlerts` to the caller, so that a cancellation signed by a later record still comes first. */
  async addIssuerKeys(inputs: unknown[]): Promise<void> {
    const { clock, keyRing } = this.options;
    for (const [index, input] of inputs.entries()) {
      const outcome = keyRing.addKey(input);
      if (outcome === 'accepted' && parseIssuerKey(input)?.revoked) {
        this.applyRevocations();
      }
      if (outcome !== 'duplicate' || (index + 1) % VALIDATIONS_PER_YIELD === 0) {
        await clock.yieldToEventLoop();
      }
    }
  }

  async recheckAlerts(batch = new AlertBatch()): Promise<void> {
    const { alertRepository, alertStore, clock, keyRing } = this.options;
    this.applyRevocations();
    const verifiableAlerts = alertStore
      .findAlerts(
        alertRepository.listUnknownKeyIds(),
        ({ alert, verification }) =>
          verification === 'unknownKey' && keyRing.getKey(alert.keyId) !== undefined,
      )
      .map(({ alert }) => alert)
      .sort(compareAlertPriority);
    for (const alert of verifiableAlerts) {
      this.verifyStoredAlert(alert.id, batch);
      await clock.yieldToEventLoop();
    }
  }

  private applyRevocations(): void {
    const { alertRepository, alertStore, keyRing, lifecycle } = this.options;
    const revokedKeyIds = keyRing.listRevokedKeys().map(({ keyId }) => keyId);
    const revokedAlerts = alertStore.findAlerts(
      alertRepository.listVerifiedIds(revokedKeyIds),
      ({ alert, verification }) => verification === 'verified' && keyRing.isRevoked(alert.keyId),
    );
    for (const stored of revokedAlerts) {
      lifecycle.stageAlert({ ...stored, verification: 'revokedKey' });
    }
    alertStore.commitChanges();
  }

  private verifyStoredAlert(alertId: string, batch: AlertBatch): void {
    const { alertStore, invalidSignatureCounter, keyRing, lifecycle } = this.options;
    const stored = alertStore.getAlert(alertId);
    if (stored?.verification !== 'unknownKey') {
      return;
    }
    const verification = keyRing.verifyAlert(stored.alert);
    if (verification === 'invalid') {
      alertStore.deleteAlerts([stored]);
      invalidSignatureCounter.incrementCount();
    } else {
      lifecycle.stageAlert({ ...stored, verification });
      alertStore.commitChanges({ batch });
    }
  }
}
