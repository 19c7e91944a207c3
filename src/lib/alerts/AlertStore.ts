import { createNanoEvents } from 'nanoevents';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import type { ErrorReporter } from '../system/ErrorReporter';
import type { AlertRepository } from './AlertRepository';
import type { ReceivedAlert } from './ReceivedAlert';

/** Alerts that arrive or change together. After one of them sounds, only a more severe one does. */
export class AlertBatch {
  soundedSeverityRank = -1;
}

export interface AlertChange {
  changedAlerts: ReceivedAlert[];
  deletedAlerts: ReceivedAlert[];
  batch: AlertBatch;
}

export interface CommitOptions {
  batch?: AlertBatch;
  /** Further writes that must commit together with the alerts. */
  writeInTransaction?: () => void;
}

/**
 * The phone's alerts. A change applies in memory first, so an alert sounds, shows and is relayed even when the
 * database cannot be written. Each commit retries the rows that earlier commits failed to save.
 */
export class AlertStore {
  readonly events = createNanoEvents<{ change: (change: AlertChange) => void }>();
  private readonly activeAlerts: Map<string, ReceivedAlert>;
  private readonly unsavedAlerts = new Map<string, ReceivedAlert>();
  private readonly uncommittedAlerts = new Map<string, ReceivedAlert>();

  constructor(
    private readonly database: SqliteDatabase,
    private readonly repository: AlertRepository,
    private readonly errors: ErrorReporter,
  ) {
    this.activeAlerts = new Map(repository.listActiveAlerts().map((stored) => [stored.alert.id, stored]));
  }

  getAlert(alertId: string): ReceivedAlert | undefined {
    return (
      this.activeAlerts.get(alertId) ?? this.unsavedAlerts.get(alertId) ?? this.repository.findAlert(alertId)
    );
  }

  /** Skips the ids that are not stored. */
  getAlerts(alertIds: Iterable<string>): ReceivedAlert[] {
    return [...alertIds].flatMap((alertId) => this.getAlert(alertId) ?? []);
  }

  /** Includes cancellations, and alerts that are unverified or out of area. */
  listActiveAlerts(): ReceivedAlert[] {
    return [...this.activeAlerts.values()];
  }

  /** Completes the result of a database query with the matching alerts that the database lacks. */
  findAlerts(savedIds: string[], isMatch: (stored: ReceivedAlert) => boolean): ReceivedAlert[] {
    return this.getAlerts(new Set([...savedIds, ...this.unsavedAlerts.keys()])).filter(isMatch);
  }

  /** The verified cancellation, by the target's own issuer, that is in force. */
  findCancellation(target: { id: string; issuerId: string }): ReceivedAlert | undefined {
    return this.findAlerts(
      this.repository.listCancellationIds(target.id),
      ({ alert, verification }) =>
        alert.cancelsId === target.id && alert.issuerId === target.issuerId && verification === 'verified',
    )[0];
  }

  /** Applies a new or changed alert. `commitChanges` saves and announces it. */
  stageAlert(receivedAlert: ReceivedAlert): void {
    const alertId = receivedAlert.alert.id;
    this.unsavedAlerts.set(alertId, receivedAlert);
    this.uncommittedAlerts.set(alertId, receivedAlert);
    if (receivedAlert.state === 'active') {
      this.activeAlerts.set(alertId, receivedAlert);
    } else {
      this.activeAlerts.delete(alertId);
    }
  }

  commitChanges({ batch = new AlertBatch(), writeInTransaction }: CommitOptions = {}): void {
    if (this.unsavedAlerts.size > 0 || writeInTransaction) {
      this.errors.attemptWrite('save alerts', () => {
        this.database.transaction(() => {
          this.unsavedAlerts.forEach((receivedAlert) => this.repository.saveAlert(receivedAlert));
          writeInTransaction?.();
        });
        this.unsavedAlerts.clear();
      });
    }
    const changedAlerts = [...this.uncommittedAlerts.values()];
    this.uncommittedAlerts.clear();
    if (changedAlerts.length > 0) {
      this.events.emit('change', { changedAlerts, deletedAlerts: [], batch });
    }
  }

  /** Does nothing if the alert has been deleted. */
  updateAlert(alertId: string, fields: Partial<ReceivedAlert>): void {
    const stored = this.getAlert(alertId);
    if (stored) {
      this.stageAlert({ ...stored, ...fields });
      this.commitChanges();
    }
  }

  /** If the write fails, the alerts stay. */
  deleteAlerts(deletedAlerts: ReceivedAlert[], writeInTransaction?: () => void): void {
    if (deletedAlerts.length === 0) {
      return;
    }
    const alertIds = deletedAlerts.map(({ alert }) => alert.id);
    const isDeleted = this.errors.attemptWrite('delete alerts', () => {
      this.database.transaction(() => {
        alertIds.forEach((alertId) => this.repository.deleteAlert(alertId));
        writeInTransaction?.();
      });
    });
    if (isDeleted) {
      for (const alertId of alertIds) {
        this.activeAlerts.delete(alertId);
        this.unsavedAlerts.delete(alertId);
      }
      this.events.emit('change', { changedAlerts: [], deletedAlerts, batch: new AlertBatch() });
    }
  }
}
