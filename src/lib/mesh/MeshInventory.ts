import type { Alert, IssuerKey } from '../alerts/alert';
import type { Unsubscribe } from '../system/events';

/** `hash` is the result of `hashMeshItem`. `hops` is this phone's own count; a relay sends `hops + 1`. */
export type MeshItem =
  | { kind: 'alert'; hash: string; alert: Alert; hops: number }
  | { kind: 'issuerKey'; hash: string; issuerKey: IssuerKey };

export interface InventorySnapshot {
  /** The items that this phone passes on, in no particular order. */
  items: MeshItem[];
  /** Items that count in the digest but are not served: tombstones, and others' items while relay is off. */
  withheldHashes: string[];
  isRelayEnabled: boolean;
}

/**
 * - `accepted`: new and verified.
 * - `duplicate`: authentic, but already stored, deleted or superseded.
 * - `unknownKey`: the signing key is unknown, so the same bytes can verify later.
 * - `revokedKey`: the signature holds, but the key is revoked.
 * - `invalid`: malformed, or the signature fails.
 */
export type IngestionOutcome = 'accepted' | 'duplicate' | 'unknownKey' | 'revokedKey' | 'invalid';

/** The alert engine as `MeshRelay` sees it. */
export interface MeshInventory {
  /** Returns the same object until `onChange` fires. */
  getSnapshot(): InventorySnapshot;
  onChange(listener: () => void): Unsubscribe;
  /** Whether the item is stored without being in the snapshot: expired, cancelled or signed by a revoked key. */
  isStored(hash: string): boolean;
  /** Calls are processed in order, and never reject. */
  ingestAlert(alert: unknown, hops: number): Promise<IngestionOutcome>;
  ingestIssuerKey(issuerKey: unknown): Promise<IngestionOutcome>;
  /** Records one completed transfer of an alert to a peer. */
  recordRelay(alertId: string): void;
}
