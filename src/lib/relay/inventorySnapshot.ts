import type { ReceivedAlert } from '../alerts/ReceivedAlert';
import type { Tombstone } from '../alerts/TombstoneRepository';
import type { KeyRing } from '../keys/KeyRing';
import type { InventorySnapshot, MeshItem } from '../mesh/MeshInventory';
import { DAY_MS } from '../system/durations';

const MAX_RELAYED_FUTURE_DATING_MS = DAY_MS;

interface InventorySources {
  activeAlerts: ReceivedAlert[];
  tombstones: Tombstone[];
  keyRing: KeyRing;
  isRelayEnabled: boolean;
  nowMs: number;
}

function isRelayable({ alert, verification }: ReceivedAlert, keyRing: KeyRing, maxIssuedAt: string): boolean {
  // The store learns of a revocation a moment after the key ring.
  return verification === 'verified' && !keyRing.isRevoked(alert.keyId) && alert.issuedAt <= maxIssuedAt;
}

/** Area and category play no part: a phone relays alerts that do not concern its own user. */
export function buildInventorySnapshot(sources: InventorySources): InventorySnapshot {
  const { activeAlerts, isRelayEnabled, keyRing, nowMs } = sources;
  // UTC timestamps compare as text, which spares parsing every alert's at every change.
  const maxIssuedAt = new Date(nowMs + MAX_RELAYED_FUTURE_DATING_MS).toISOString();
  const alerts = activeAlerts.filter((stored) => isRelayable(stored, keyRing, maxIssuedAt));
  const tombstones = sources.tombstones.filter(
    ({ expiresAtMs, keyId }) => expiresAtMs > nowMs && !keyRing.isRevoked(keyId),
  );
  const signingKeyIds = new Set([
    ...alerts.map(({ alert }) => alert.keyId),
    ...tombstones.map(({ keyId }) => keyId),
  ]);
  const signingKeys = [...signingKeyIds].flatMap((keyId) => keyRing.getKey(keyId) ?? []);
  const ownKeyIds = new Set(alerts.filter(({ isOwn }) => isOwn).map(({ alert }) => alert.keyId));

  const items: MeshItem[] = [];
  const withheldHashes = tombstones.map(({ hash }) => hash);
  const addItem = (item: MeshItem, isOwn: boolean): void => {
    if (isRelayEnabled || isOwn) {
      items.push(item);
    } else {
      withheldHashes.push(item.hash);
    }
  };
  for (const { hash, issuerKey } of [...signingKeys, ...keyRing.listRevokedKeys()]) {
    addItem({ kind: 'issuerKey', hash, issuerKey }, ownKeyIds.has(issuerKey.keyId));
  }
  for (const { alert, hash, hops, isOwn } of alerts) {
    addItem({ kind: 'alert', hash, alert, hops }, isOwn);
  }
  return { items, withheldHashes, isRelayEnabled };
}

function getHops(item: MeshItem | undefined): number | undefined {
  return item?.kind === 'alert' ? item.hops : undefined;
}

export function isSameSnapshot(first: InventorySnapshot, second: InventorySnapshot): boolean {
  return (
    first.isRelayEnabled === second.isRelayEnabled &&
    first.items.length === second.items.length &&
    first.withheldHashes.length === second.withheldHashes.length &&
    first.items.every(
      (item, index) =>
        item.hash === second.items[index]?.hash && getHops(item) === getHops(second.items[index]),
    ) &&
    first.withheldHashes.every((hash, index) => hash === second.withheldHashes[index])
  );
}
