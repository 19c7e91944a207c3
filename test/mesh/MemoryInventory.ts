import { createNanoEvents } from 'nanoevents';
import type { Alert, IssuerKey } from '../../src/lib/alerts/alert';
import { hashMeshItem } from '../../src/lib/crypto/canonicalJson';
import type {
  IngestionOutcome,
  InventorySnapshot,
  MeshInventory,
  MeshItem,
} from '../../src/lib/mesh/MeshInventory';
import type { Clock } from '../../src/lib/system/Clock';
import type { Unsubscribe } from '../../src/lib/system/events';

/** The benchmark model's cost of verifying and storing one item. */
export const VERIFICATION_TIME_MS = 50;

/** The signed content of every item that a test or benchmark has published, by signature. */
const genuineItems = new Map<string, { hash: string; content: object }>();

function getSignature(content: Alert | IssuerKey): string {
  return 'signature' in content ? content.signature : content.authoritySignature;
}

function registerGenuineItem(content: Alert | IssuerKey): string {
  const item = genuineItems.get(getSignature(content)) ?? { hash: hashMeshItem(content), content };
  genuineItems.set(getSignature(content), item);
  return item.hash;
}

/** Compares with the published original in place of an Ed25519 verification, which would dominate a run. */
function findGenuineHash(content: Alert | IssuerKey): string | null {
  const item = genuineItems.get(getSignature(content));
  const isUnaltered =
    item && Object.entries(item.content).every(([name, value]) => Reflect.get(content, name) === value);
  return isUnaltered ? item.hash : null;
}

/** A `MeshInventory` with the alert engine's relay rules and no database. */
export class MemoryInventory implements MeshInventory {
  /** In order of arrival. */
  readonly storedItems = new Map<string, MeshItem>();
  readonly relayedAlertIds: string[] = [];
  readonly outcomes: IngestionOutcome[] = [];
  private readonly events = createNanoEvents<{ change(): void }>();
  private readonly deletedAlertIds = new Set<string>();
  private snapshot: InventorySnapshot = { items: [], withheldHashes: [], isRelayEnabled: true };

  constructor(private readonly clock: Clock) {}

  getSnapshot(): InventorySnapshot {
    return this.snapshot;
  }

  onChange(listener: () => void): Unsubscribe {
    return this.events.on('change', listener);
  }

  isStored(hash: string): boolean {
    return this.storedItems.has(hash);
  }

  async ingestAlert(content: unknown, hops: number): Promise<IngestionOutcome> {
    const alert = content as Alert;
    return this.ingestItem(alert, (hash) => ({ kind: 'alert', hash, alert, hops }));
  }

  async ingestIssuerKey(content: unknown): Promise<IngestionOutcome> {
    const issuerKey = content as IssuerKey;
    return this.ingestItem(issuerKey, (hash) => ({ kind: 'issuerKey', hash, issuerKey }));
  }

  recordRelay(alertId: string): void {
    this.relayedAlertIds.push(alertId);
  }

  /** Stores items as if this phone had issued them or received them online. */
  publish(...contents: (Alert | IssuerKey)[]): void {
    for (const content of contents) {
      const hash = registerGenuineItem(content);
      this.storedItems.set(
        hash,
        'signature' in content
          ? { kind: 'alert', hash, alert: content, hops: 0 }
          : { kind: 'issuerKey', hash, issuerKey: content },
      );
    }
    this.refreshSnapshot();
  }

  deleteAlert(alertId: string): void {
    this.deletedAlertIds.add(alertId);
    this.refreshSnapshot();
  }

  setRelayEnabled(isRelayEnabled: boolean): void {
    this.refreshSnapshot(isRelayEnabled);
  }

  listAlerts(): Extract<MeshItem, { kind: 'alert' }>[] {
    return [...this.storedItems.values()].filter((item) => item.kind === 'alert');
  }

  /** Undefined until the alert has arrived. */
  getHops(alert: Alert): number | undefined {
    return this.listAlerts().find((item) => item.alert.id === alert.id)?.hops;
  }

  /** Applies expiry at the current time, as the engine does every minute. */
  refreshSnapshot(isRelayEnabled = this.snapshot.isRelayEnabled): void {
    const cancelledIds = new Set(this.listAlerts().map(({ alert }) => alert.cancelsId));
    const isActive = (alert: Alert): boolean =>
      Date.parse(alert.expiresAt) > this.clock.getTimeMs() && !cancelledIds.has(alert.id);
    const isServed = (item: MeshItem): boolean =>
      isRelayEnabled && !(item.kind === 'alert' && this.deletedAlertIds.has(item.alert.id));

    const items = [...this.storedItems.values()].filter(
      (item) => item.kind !== 'alert' || isActive(item.alert),
    );
    const withheldHashes = items.filter((item) => !isServed(item)).map((item) => item.hash);
    this.snapshot = { items: items.filter(isServed), withheldHashes, isRelayEnabled };
    this.events.emit('change');
  }

  private async ingestItem(
    content: Alert | IssuerKey,
    createItem: (hash: string) => MeshItem,
  ): Promise<IngestionOutcome> {
    await new Promise<void>((resolve) => this.clock.scheduleTimeout(resolve, VERIFICATION_TIME_MS));
    const hash = findGenuineHash(content);
    const outcome = this.verifyItem(content, hash);
    this.outcomes.push(outcome);
    if (outcome === 'accepted' && hash !== null) {
      this.storedItems.set(hash, createItem(hash));
      this.refreshSnapshot();
    }
    return outcome;
  }

  private verifyItem(content: Alert | IssuerKey, hash: string | null): IngestionOutcome {
    if ('signature' in content && !this.hasIssuerKey(content.keyId)) return 'unknownKey';
    if (hash === null) return 'invalid';
    return this.storedItems.has(hash) ? 'duplicate' : 'accepted';
  }

  private hasIssuerKey(keyId: string): boolean {
    return [...this.storedItems.values()].some(
      (item) => item.kind === 'issuerKey' && item.issuerKey.keyId === keyId,
    );
  }
}
