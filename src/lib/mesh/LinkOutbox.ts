import { MAX_HASHES_PER_PACKET, MAX_PACKETS_IN_FLIGHT_PER_LINK } from './constants';
import type { InventoryIndex } from './InventoryIndex';
import { compareItemPriority, getItemPriority } from './itemPriority';
import type { MeshItem } from './MeshInventory';
import type { Packet } from './packetCodec';

interface LinkOutboxOptions {
  index: InventoryIndex;
  sendPacket(packet: Packet): Promise<unknown>;
  sendItem(item: MeshItem): Promise<unknown>;
}

/**
 * What is waiting to be sent on one link: new offers, then requested items, then inventory pages. The
 * backlog stays here, and not in the transport's FIFO queue, so that urgent items can overtake it.
 */
export class LinkOutbox {
  private readonly offerHashes = new Set<string>();
  private readonly requestedHashes = new Set<string>();
  private readonly inventoryHashes = new Set<string>();
  private inFlightCount = 0;

  constructor(private readonly options: LinkOutboxOptions) {}

  enqueueOffers(items: MeshItem[]): void {
    this.enqueue(this.offerHashes, items);
  }

  enqueueRequestedItems(items: MeshItem[]): void {
    this.enqueue(this.requestedHashes, items);
  }

  enqueueInventory(items: MeshItem[]): void {
    this.enqueue(this.inventoryHashes, items);
  }

  clear(): void {
    this.offerHashes.clear();
    this.requestedHashes.clear();
    this.inventoryHashes.clear();
  }

  private enqueue(queue: Set<string>, items: MeshItem[]): void {
    for (const item of items) queue.add(item.hash);
    this.flush();
  }

  private flush(): void {
    while (this.inFlightCount < MAX_PACKETS_IN_FLIGHT_PER_LINK) {
      const transfer =
        this.sendPage('offer', this.offerHashes) ??
        this.sendMostUrgentItem() ??
        this.sendPage('inventory', this.inventoryHashes);
      if (!transfer) return;

      this.inFlightCount += 1;
      void transfer.finally(() => {
        this.inFlightCount -= 1;
        this.flush();
      });
    }
  }

  private sendPage(type: 'offer' | 'inventory', queue: Set<string>): Promise<unknown> | null {
    const items = this.listServedItems(queue, MAX_HASHES_PER_PACKET);
    if (items.length === 0) return null;

    for (const item of items) queue.delete(item.hash);
    const entries = items.map((item) => ({ hash: item.hash, priority: getItemPriority(item) }));
    return this.options.sendPacket({ type, entries });
  }

  private sendMostUrgentItem(): Promise<unknown> | null {
    const items = this.listServedItems(this.requestedHashes, Infinity);
    if (items.length === 0) return null;

    const item = items.reduce((best, other) => (compareItemPriority(other, best) < 0 ? other : best));
    this.requestedHashes.delete(item.hash);
    return this.options.sendItem(item);
  }

  /** Also removes from `queue` the items that expired or were cancelled while they waited. */
  private listServedItems(queue: Set<string>, maxCount: number): MeshItem[] {
    const items: MeshItem[] = [];
    for (const hash of queue) {
      if (items.length === maxCount) break;
      const item = this.options.index.getItem(hash);
      if (item) items.push(item);
      else queue.delete(hash);
    }
    return items;
  }
}
