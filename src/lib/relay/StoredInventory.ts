import { createNanoEvents } from 'nanoevents';
import type { AlertIngestion } from '../alerts/AlertIngestion';
import type { AlertRepository } from '../alerts/AlertRepository';
import type { AlertStore } from '../alerts/AlertStore';
import type { Tombstone, TombstoneRepository } from '../alerts/TombstoneRepository';
import type { Counter } from '../db/Counter';
import type { KeyIngestion } from '../keys/KeyIngestion';
import type { KeyRing } from '../keys/KeyRing';
import type { IngestionOutcome, InventorySnapshot, MeshInventory } from '../mesh/MeshInventory';
import type { Settings } from '../settings/settings';
import type { ErrorReporter } from '../system/ErrorReporter';
import type { Unsubscribe } from '../system/events';
import type { ReadonlyValue } from '../system/ObservableValue';
import type { ServerClock } from '../system/ServerClock';
import { buildInventorySnapshot, isSameSnapshot } from './inventorySnapshot';

/** The one outcome after which `MeshRelay` requests the same item again. */
const RETRY_OUTCOME = 'unknownKey';

interface StoredInventoryOptions {
  alertStore: AlertStore;
  alertRepository: AlertRepository;
  alertIngestion: AlertIngestion;
  tombstones: TombstoneRepository;
  keyRing: KeyRing;
  keyIngestion: KeyIngestion;
  relayedAlertCounter: Counter;
  settings: ReadonlyValue<Settings>;
  serverClock: ServerClock;
  errors: ErrorReporter;
}

/** Presents the stored alerts and keys to `MeshRelay`. */
export class StoredInventory implements MeshInventory {
  private readonly events = createNanoEvents<{ change: () => void }>();
  private snapshot: InventorySnapshot = { items: [], withheldHashes: [], isRelayEnabled: true };
  private activeTombstones: Tombstone[] = [];

  constructor(private readonly options: StoredInventoryOptions) {}

  start(): void {
    const { alertStore, keyRing, settings } = this.options;
    alertStore.events.on('change', ({ changedAlerts, deletedAlerts }) => {
      if (deletedAlerts.length > 0 || changedAlerts.some(({ alert }) => alert.cancelsId !== null)) {
        this.loadTombstones();
      }
      this.updateSnapshot();
    });
    keyRing.events.on('change', () => this.updateSnapshot());
    settings.onChange(() => this.updateSnapshot());
    this.loadTombstones();
    this.updateSnapshot();
  }

  /** Also called as time passes: tombstones expire and future-dated alerts become relayable. */
  updateSnapshot(): void {
    const { alertStore, keyRing, serverClock, settings } = this.options;
    const snapshot = buildInventorySnapshot({
      activeAlerts: alertStore.listActiveAlerts(),
      tombstones: this.activeTombstones,
      keyRing,
      isRelayEnabled: settings.getValue().relayEnabled,
      nowMs: serverClock.getTimeMs(),
    });
    if (!isSameSnapshot(snapshot, this.snapshot)) {
      this.snapshot = snapshot;
      this.events.emit('change');
    }
  }

  getSnapshot(): InventorySnapshot {
    return this.snapshot;
  }

  onChange(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  isStored(hash: string): boolean {
    return this.options.alertRepository.hasHash(hash) || this.options.tombstones.hasHash(hash);
  }

  async ingestAlert(alert: unknown, hops: number): Promise<IngestionOutcome> {
    try {
      const outcome = this.options.alertIngestion.ingestAlert(alert, { via: 'mesh', hops });
      return outcome === 'idTaken' ? RETRY_OUTCOME : outcome;
    } catch (error) {
      this.options.errors.logError('ingest an alert from the mesh', error);
      return RETRY_OUTCOME;
    }
  }

  ingestIssuerKey(issuerKey: unknown): Promise<IngestionOutcome> {
    return this.options.keyIngestion.ingestIssuerKey(issuerKey).catch((error: unknown) => {
      this.options.errors.logError('ingest a key from the mesh', error);
      return RETRY_OUTCOME;
    });
  }

  recordRelay(alertId: string): void {
    const { alertStore, relayedAlertCounter } = this.options;
    const stored = alertStore.getAlert(alertId);
    if (stored?.relayCount === 0) {
      relayedAlertCounter.incrementCount();
    }
    alertStore.updateAlert(alertId, { relayCount: (stored?.relayCount ?? 0) + 1 });
  }

  private loadTombstones(): void {
    this.activeTombstones = this.options.tombstones.listActiveTombstones(
      this.options.serverClock.getTimeMs(),
    );
  }
}
