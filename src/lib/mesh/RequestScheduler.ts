import type { Clock } from '../system/Clock';
import type { RandomSource } from '../system/RandomSource';
import { Timer } from '../system/Timer';
import { calculateBackoffMs } from './backoff';
import {
  MAX_OFFERED_HASHES_PER_LINK,
  MAX_REQUEST_FAILURES,
  MAX_REQUESTS_PER_LINK,
  REQUEST_RETRY_BACKOFF,
  REQUEST_TIMEOUT_MS,
  UNKNOWN_KEY_RETRY_DELAY_MS,
} from './constants';
import type { LinkId } from './MeshTransport';
import type { OfferEntry } from './packetCodec';

interface RequestSchedulerOptions {
  clock: Clock;
  random: RandomSource;
  isMissing(hash: string): boolean;
  sendRequest(linkId: LinkId, hashes: string[]): void;
}

interface Offer {
  hash: string;
  /** Lower is requested sooner. */
  rank: number;
  failureCount: number;
  retryAtMs: number;
  isAwaitingKey: boolean;
}

/** A linked peer and the items that it holds and this phone lacks. */
interface Source {
  linkId: LinkId;
  offers: Map<string, Offer>;
  failureCount: number;
}

interface Request {
  source: Source;
  /** Infinity once the item has arrived and is waiting for verification. */
  deadlineMs: number;
}

/** Requests each missing item from one peer at a time, most urgent first, and from another after a failure. */
export class RequestScheduler {
  private readonly sources = new Map<LinkId, Source>();
  private readonly requests = new Map<string, Request>();
  private readonly dispatchTimer: Timer;

  constructor(private readonly options: RequestSchedulerOptions) {
    this.dispatchTimer = new Timer(options.clock, () => this.dispatchRequests());
  }

  /** Within a priority, an item that the peer has just gained (`isNew`) overtakes its backlog. */
  addOffers(linkId: LinkId, entries: OfferEntry[], isNew: boolean): void {
    const source = this.sources.get(linkId) ?? { linkId, offers: new Map<string, Offer>(), failureCount: 0 };
    this.sources.set(linkId, source);
    for (const { hash, priority } of entries) {
      if (source.offers.size >= MAX_OFFERED_HASHES_PER_LINK) break;
      if (source.offers.has(hash) || !this.options.isMissing(hash)) continue;
      const rank = 2 * priority + (isNew ? 0 : 1);
      source.offers.set(hash, { hash, rank, failureCount: 0, retryAtMs: 0, isAwaitingKey: false });
    }
    this.dispatchRequests();
  }

  hasOffer(linkId: LinkId, hash: string): boolean {
    return this.sources.get(linkId)?.offers.has(hash) ?? false;
  }

  /** Stops the timeout. The request keeps its slot, so that a backlog arrives no faster than it is verified. */
  markReceived(hash: string, linkId: LinkId): void {
    const request = this.requests.get(hash);
    if (request?.source.linkId === linkId) request.deadlineMs = Infinity;
  }

  /** Forgets items that are no longer missing. */
  removeHashes(hashes: string[]): void {
    for (const hash of hashes) {
      this.requests.delete(hash);
      for (const source of this.sources.values()) source.offers.delete(hash);
    }
    this.dispatchRequests();
  }

  /** Postpones an alert whose signing key is unknown. No other peer's copy would verify either. */
  deferHash(hash: string): void {
    this.requests.delete(hash);
    for (const { offers } of this.sources.values()) {
      const offer = offers.get(hash);
      if (!offer) continue;
      offer.isAwaitingKey = true;
      this.recordFailure(offers, offer, UNKNOWN_KEY_RETRY_DELAY_MS);
    }
    this.dispatchRequests();
  }

  /** Makes every postponed alert due, since a new key record may let it verify. */
  retryDeferredHashes(): void {
    for (const { offers } of this.sources.values()) {
      for (const offer of offers.values()) {
        if (offer.isAwaitingKey) offer.retryAtMs = 0;
      }
    }
    this.dispatchRequests();
  }

  /** Turns to other peers for the items that this link has yet to deliver. */
  failRequests(linkId: LinkId): void {
    for (const request of this.requests.values()) {
      if (request.source.linkId === linkId && request.deadlineMs !== Infinity) request.deadlineMs = 0;
    }
    this.dispatchRequests();
  }

  removeLink(linkId: LinkId): void {
    this.sources.delete(linkId);
    for (const [hash, request] of this.requests) {
      if (request.source.linkId === linkId) this.requests.delete(hash);
    }
    this.dispatchRequests();
  }

  clear(): void {
    this.sources.clear();
    this.requests.clear();
    this.dispatchTimer.cancel();
  }

  private dispatchRequests(): void {
    const nowMs = this.options.clock.getTimeMs();
    this.expireRequests(nowMs);

    // Peers that withhold items are asked last, so they cannot take turns at delaying one.
    const sources = [...this.sources.values()].sort(
      (first, second) => first.failureCount - second.failureCount,
    );
    for (const source of sources) this.fillRequestSlots(source, nowMs);
    this.scheduleNextDispatch(nowMs);
  }

  private expireRequests(nowMs: number): void {
    for (const [hash, { source, deadlineMs }] of this.requests) {
      if (deadlineMs > nowMs) continue;
      this.requests.delete(hash);
      source.failureCount += 1;
      const offer = source.offers.get(hash);
      if (offer) this.recordFailure(source.offers, offer, 0);
    }
  }

  private recordFailure(offers: Map<string, Offer>, offer: Offer, minDelayMs: number): void {
    const { clock, random } = this.options;
    offer.failureCount += 1;
    const backoffMs = calculateBackoffMs(
      REQUEST_RETRY_BACKOFF,
      offer.failureCount,
      random.generateFraction(),
    );
    offer.retryAtMs = clock.getTimeMs() + Math.max(minDelayMs, backoffMs);
    if (offer.failureCount >= MAX_REQUEST_FAILURES) offers.delete(offer.hash);
  }

  private fillRequestSlots(source: Source, nowMs: number): void {
    const usedSlotCount = [...this.requests.values()].filter((request) => request.source === source).length;
    const hashes: string[] = [];
    while (usedSlotCount + hashes.length < MAX_REQUESTS_PER_LINK) {
      const offer = this.findMostUrgentOffer(source.offers, nowMs);
      if (!offer) break;
      this.requests.set(offer.hash, { source, deadlineMs: nowMs + REQUEST_TIMEOUT_MS });
      hashes.push(offer.hash);
    }
    if (hashes.length > 0) this.options.sendRequest(source.linkId, hashes);
  }

  /** Of equal ranks it takes the first offered, which is the newest in an inventory. */
  private findMostUrgentOffer(offers: Map<string, Offer>, nowMs: number): Offer | null {
    let bestOffer: Offer | null = null;
    for (const offer of offers.values()) {
      if (bestOffer && offer.rank >= bestOffer.rank) continue;
      if (offer.retryAtMs > nowMs || this.requests.has(offer.hash)) continue;
      if (this.options.isMissing(offer.hash)) {
        bestOffer = offer;
      } else if (offer.isAwaitingKey) {
        // The inventory stores an alert with an unknown key only until others displace it.
        this.recordFailure(offers, offer, UNKNOWN_KEY_RETRY_DELAY_MS);
      } else {
        offers.delete(offer.hash);
      }
    }
    return bestOffer;
  }

  private scheduleNextDispatch(nowMs: number): void {
    let dueAtMs = Infinity;
    for (const { deadlineMs } of this.requests.values()) dueAtMs = Math.min(dueAtMs, deadlineMs);
    for (const { offers } of this.sources.values()) {
      for (const { retryAtMs } of offers.values()) {
        if (retryAtMs > nowMs) dueAtMs = Math.min(dueAtMs, retryAtMs);
      }
    }
    this.dispatchTimer.restart(dueAtMs - nowMs);
  }
}
