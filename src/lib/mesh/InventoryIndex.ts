import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { MESH_ITEM_HASH_BYTE_COUNT } from '../crypto/canonicalJson';
import { compareItemPriority } from './itemPriority';
import type { InventorySnapshot, MeshItem } from './MeshInventory';

/** The latest inventory snapshot, indexed by hash, with its digest. */
export class InventoryIndex {
  private itemsByHash = new Map<string, MeshItem>();
  private hashes = new Set<string>();
  /** The XOR of `hashes`, which is independent of order and needs only the changed hashes to update. */
  private readonly digest = new Uint8Array(MESH_ITEM_HASH_BYTE_COUNT);

  /** Returns the items that were not served before, most urgent first. */
  applySnapshot({ items, withheldHashes }: InventorySnapshot): MeshItem[] {
    const addedItems = items.filter((item) => !this.itemsByHash.has(item.hash));
    this.itemsByHash = new Map(items.map((item) => [item.hash, item]));

    const hashes = new Set([...this.itemsByHash.keys(), ...withheldHashes]);
    for (const hash of hashes) {
      if (!this.hashes.has(hash)) this.toggleInDigest(hash);
    }
    for (const hash of this.hashes) {
      if (!hashes.has(hash)) this.toggleInDigest(hash);
    }
    this.hashes = hashes;

    return addedItems.sort(compareItemPriority);
  }

  getDigest(): string {
    return bytesToHex(this.digest);
  }

  /** Whether the hash counts in the digest, served or withheld. */
  hasHash(hash: string): boolean {
    return this.hashes.has(hash);
  }

  getItem(hash: string): MeshItem | undefined {
    return this.itemsByHash.get(hash);
  }

  /** Most urgent first. */
  listItems(): MeshItem[] {
    return [...this.itemsByHash.values()].sort(compareItemPriority);
  }

  private toggleInDigest(hash: string): void {
    hexToBytes(hash).forEach((byte, index) => {
      this.digest[index]! ^= byte;
    });
  }
}
