import { hexToBytes } from '@noble/hashes/utils.js';
import { hashMeshItem } from '../crypto/canonicalJson';
import type { Clock } from '../system/Clock';
import type { Unsubscribe } from '../system/events';
import type { RandomSource } from '../system/RandomSource';
import {
  MAX_INVALID_ITEMS_PER_LINK,
  MAX_RECORDED_DELIVERIES,
  MAX_SETTLED_HASHES,
  REDELIVERY_INTERVAL_MS,
  SETTLED_HASH_LIFETIME_MS,
} from './constants';
import { ExpiringSet } from './ExpiringSet';
import { IngestionQueue } from './IngestionQueue';
import { InventoryIndex } from './InventoryIndex';
import { LinkOutbox } from './LinkOutbox';
import type { MeshInventory, MeshItem } from './MeshInventory';
import type { LinkId, MeshTransport, PeerEvent } from './MeshTransport';
import { createMonotonicClock } from './monotonicClock';
import { decodePacket, encodeAlertPacket, encodePacket } from './packetCodec';
import type { ItemPacket, Packet } from './packetCodec';
import { RequestScheduler } from './RequestScheduler';

interface MeshRelayOptions {
  transport: MeshTransport;
  inventory: MeshInventory;
  clock: Clock;
  random: RandomSource;
}

interface RelayLink {
  linkId: LinkId;
  outbox: LinkOutbox;
  hasReceivedDigest: boolean;
  invalidItemCount: number;
}

/** Hashes the received content, never a hash that the peer claims. Null if it has no canonical JSON. */
function hashItemPacket(packet: ItemPacket): string | null {
  try {
    return hashMeshItem(packet.type === 'alert' ? packet.alert : packet.issuerKey);
  } catch {
    return null;
  }
}

/** Keeps the inventory equal to that of every linked peer. docs/mesh.md describes the protocol. */
export class MeshRelay {
  private readonly transport: MeshTransport;
  private readonly inventory: MeshInventory;
  private readonly index = new InventoryIndex();
  private readonly links = new Map<LinkId, RelayLink>();
  private readonly requests: RequestScheduler;
  private readonly ingestionQueue: IngestionQueue;
  /** Items whose ingestion had a final outcome, whether or not they joined the inventory. */
  private readonly settledHashes: ExpiringSet;
  /** Keyed by peer id and hash. */
  private readonly recentDeliveries: ExpiringSet;
  private subscriptions: Unsubscribe[] = [];

  constructor({ transport, inventory, clock: wallClock, random }: MeshRelayOptions) {
    const clock = createMonotonicClock(wallClock);
    this.transport = transport;
    this.inventory = inventory;
    this.ingestionQueue = new IngestionQueue(clock);
    this.settledHashes = new ExpiringSet(clock, SETTLED_HASH_LIFETIME_MS, MAX_SETTLED_HASHES);
    this.recentDeliveries = new ExpiringSet(clock, REDELIVERY_INTERVAL_MS, MAX_RECORDED_DELIVERIES);
    this.requests = new RequestScheduler({
      clock,
      random,
      isMissing: (hash) =>
        !this.index.hasHash(hash) && !this.settledHashes.has(hash) && !inventory.isStored(hash),
      sendRequest: (linkId, hashes) => void this.sendPacket(linkId, { type: 'request', hashes }),
    });
  }

  /** Call before `transport.start()`, so that no link is missed. */
  start(): void {
    if (this.subscriptions.length > 0) return;
    this.subscriptions = [
      this.transport.onPeer((event) => this.handlePeerEvent(event)),
      this.transport.onPacket((bytes, linkId) => this.handlePacket(bytes, linkId)),
      this.inventory.onChange(() => this.handleInventoryChange()),
    ];
    this.handleInventoryChange();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions.splice(0)) unsubscribe();
    for (const link of this.links.values()) link.outbox.clear();
    this.links.clear();
    this.requests.clear();
    this.ingestionQueue.clear();
  }

  private handleInventoryChange(): void {
    const snapshot = this.inventory.getSnapshot();
    const addedItems = this.index.applySnapshot(snapshot);
    for (const { linkId, outbox } of this.links.values()) {
      outbox.enqueueOffers(addedItems.filter((item) => !this.requests.hasOffer(linkId, item.hash)));
    }
    this.requests.removeHashes(addedItems.map((item) => item.hash));
    this.transport.setInventoryDigest(hexToBytes(this.index.getDigest()), snapshot.isRelayEnabled);
    if (addedItems.length > 0) this.transport.requestScan();
  }

  private handlePeerEvent(event: PeerEvent): void {
    if (event.type === 'linked') this.addLink(event.linkId, event.peerId);
    if (event.type === 'unlinked') this.removeLink(event.linkId);
  }

  private addLink(linkId: LinkId, peerId: string): void {
    const outbox = new LinkOutbox({
      index: this.index,
      sendPacket: (packet) => this.sendPacket(linkId, packet),
      sendItem: (item) => this.deliverItem(linkId, peerId, item),
    });
    this.links.set(linkId, { linkId, outbox, hasReceivedDigest: false, invalidItemCount: 0 });
    void this.sendPacket(linkId, { type: 'digest', digest: this.index.getDigest() });
  }

  private removeLink(linkId: LinkId): void {
    this.links.get(linkId)?.outbox.clear();
    this.links.delete(linkId);
    this.requests.removeLink(linkId);
    this.ingestionQueue.closeLink(linkId);
  }

  private handlePacket(bytes: Uint8Array, linkId: LinkId): void {
    const link = this.links.get(linkId);
    const packet = decodePacket(bytes);
    if (!link || !packet) return;

    switch (packet.type) {
      case 'digest':
        return this.handleDigest(link, packet.digest);
      case 'inventory':
      case 'offer':
        return this.requests.addOffers(linkId, packet.entries, packet.type === 'offer');
      case 'request':
        return link.outbox.enqueueRequestedItems(
          packet.hashes.flatMap((hash) => this.index.getItem(hash) ?? []),
        );
      case 'alert':
      case 'issuerKey':
        return this.handleItem(link, packet);
    }
  }

  private handleDigest(link: RelayLink, digest: string): void {
    if (link.hasReceivedDigest) return;
    link.hasReceivedDigest = true;
    if (digest !== this.index.getDigest()) link.outbox.enqueueInventory(this.index.listItems());
  }

  private handleItem(link: RelayLink, packet: ItemPacket): void {
    const hash = hashItemPacket(packet);
    const isQueued = this.ingestionQueue.enqueue(link.linkId, () => this.ingestItem(link, packet, hash));
    if (isQueued && hash !== null) this.requests.markReceived(hash, link.linkId);
  }

  private async ingestItem(link: RelayLink, packet: ItemPacket, hash: string | null): Promise<void> {
    const outcome = await (packet.type === 'alert'
      ? this.inventory.ingestAlert(packet.alert, packet.hops)
      : this.inventory.ingestIssuerKey(packet.issuerKey));

    if (hash !== null && outcome === 'unknownKey') {
      this.requests.deferHash(hash);
    } else if (hash !== null) {
      this.settledHashes.add(hash);
      this.requests.removeHashes([hash]);
    }
    if (outcome === 'accepted' && packet.type === 'issuerKey') this.requests.retryDeferredHashes();
    if (outcome === 'accepted') this.transport.markLinkProductive(link.linkId);
    if (outcome === 'invalid') this.penalizeLink(link);
  }

  private penalizeLink(link: RelayLink): void {
    link.invalidItemCount += 1;
    if (link.invalidItemCount >= MAX_INVALID_ITEMS_PER_LINK) this.transport.dropLink(link.linkId);
    else this.requests.failRequests(link.linkId);
  }

  private async deliverItem(linkId: LinkId, peerId: string, item: MeshItem): Promise<void> {
    const deliveryKey = `${peerId}:${item.hash}`;
    if (this.recentDeliveries.has(deliveryKey)) return;

    // Recorded before the transfer, so that a repeated request does not start a second one.
    this.recentDeliveries.add(deliveryKey);
    const isDelivered = await this.transport.send(linkId, this.encodeItem(item));
    if (!isDelivered) {
      this.recentDeliveries.delete(deliveryKey);
      return;
    }
    this.transport.markLinkProductive(linkId);
    if (item.kind === 'alert') this.inventory.recordRelay(item.alert.id);
  }

  private encodeItem(item: MeshItem): Uint8Array {
    return item.kind === 'alert'
      ? encodeAlertPacket({
          alert: item.alert,
          hops: item.hops + 1,
          senderDeviceId: this.transport.getPeerId(),
        })
      : encodePacket({ type: 'issuerKey', issuerKey: item.issuerKey });
  }

  private sendPacket(linkId: LinkId, packet: Packet): Promise<boolean> {
    return this.transport.send(linkId, encodePacket(packet));
  }
}
