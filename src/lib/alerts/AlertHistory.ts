import type { IssuerSession } from '../issuer/issuerSessionFormat';
import type { ReadonlyValue } from '../system/ObservableValue';
import type { ServerClock } from '../system/ServerClock';
import type { AlertRepository } from './AlertRepository';
import type { AlertStore } from './AlertStore';
import type { ReceivedAlert } from './ReceivedAlert';
import type { TombstoneRepository } from './TombstoneRepository';

interface AlertHistoryOptions {
  alertStore: AlertStore;
  alertRepository: AlertRepository;
  tombstones: TombstoneRepository;
  issuerSession: ReadonlyValue<IssuerSession | null>;
  serverClock: ServerClock;
}

/** The user's actions on stored alerts. */
export class AlertHistory {
  constructor(private readonly options: AlertHistoryOptions) {}

  markAlertRead(alertId: string): void {
    this.options.alertStore.updateAlert(alertId, { read: true });
  }

  deleteAlert(alertId: string): void {
    this.removeAlerts(this.options.alertStore.getAlerts([alertId]));
  }

  clearHistory(): void {
    const { alertRepository, alertStore } = this.options;
    this.removeAlerts(
      alertStore.findAlerts(
        alertRepository.listClearableIds(),
        (stored) => stored.alert.cancelsId === null || this.isCertainlyExpired(stored),
      ),
    );
  }

  private removeAlerts(removedAlerts: ReceivedAlert[]): void {
    const { alertStore, serverClock, tombstones } = this.options;
    const deletedAlerts: ReceivedAlert[] = [];
    for (const stored of removedAlerts) {
      if (this.isNeededByIssuer(stored)) {
        alertStore.stageAlert({ ...stored, isHidden: true });
      } else {
        deletedAlerts.push(stored);
      }
    }
    alertStore.commitChanges();

    // A forgery gets no tombstone, which would block the genuine alert with the same id.
    const tombstonedAlerts = deletedAlerts.filter(
      (stored) => stored.verification === 'verified' && !this.isCertainlyExpired(stored),
    );
    alertStore.deleteAlerts(deletedAlerts, () => {
      tombstones.deleteExpiredTombstones(serverClock.getConfirmedTimeMs());
      tombstonedAlerts.forEach((stored) => tombstones.saveTombstone(stored));
    });
  }

  /** `state` is not enough: a clock that is ahead expires an alert that can still arrive again. */
  private isCertainlyExpired({ alert }: ReceivedAlert): boolean {
    return Date.parse(alert.expiresAt) <= this.options.serverClock.getConfirmedTimeMs();
  }

  private isNeededByIssuer({ alert, isOwn, state, uploadState, verification }: ReceivedAlert): boolean {
    const isCancellable =
      state === 'active' && alert.issuerId === this.options.issuerSession.getValue()?.issuerId;
    const awaitsUpload = isOwn && uploadState === 'queued';
    return verification === 'verified' && (isCancellable || awaitsUpload);
  }
}
