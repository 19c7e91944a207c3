import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import { calculateBackoffMs } from '../backoff';
import { decodeAdvertisement, isSameAdvertisement } from './advertisementCodec';
import type { MeshAdvertisement } from './advertisementCodec';
import type { BleAdvertisement } from './BleCentral';
import {
  CONNECT_RETRY_BACKOFF,
  KNOWN_PEER_LIFETIME_MS,
  MAX_KNOWN_PEERS,
  MIN_SIGHTING_INTERVAL_MS,
  RECHECK_BACKOFF,
} from './constants';

export interface KnownPeer {
  /** The prefix of the peer id. For an iPhone it is the device id until a handshake reveals the peer id. */
  peerKey: string;
  deviceId: string;
  /** Null for an iPhone. */
  advertisement: MeshAdvertisement | null;
  seenAtMs: number;
  /** When the advertised digest was first seen. */
  digestSeenAtMs: number;
  /** In [0, 1). Spreads out and orders connection attempts. */
  jitterFraction: number;
  failureCount: number;
  recheckCount: number;
  retryAtMs: number;
}

interface Sighting {
  peer: KnownPeer;
  /** The time since the previous sighting. Infinity for a new peer. */
  absenceMs: number;
}

/** The peers that scans have found, with the backoff of each. */
export class PeerTable {
  /** By advertised peer key, or by device id for an iPhone. */
  private readonly peers = new Map<string, KnownPeer>();

  constructor(
    private readonly clock: Clock,
    private readonly random: RandomSource,
  ) {}

  /** Finds no iPhone, since its advertisement holds no peer key. */
  getAdvertisingPeer(peerKey: string): KnownPeer | undefined {
    return this.peers.get(peerKey);
  }

  listPeers(): KnownPeer[] {
    return [...this.peers.values()];
  }

  /** Returns null for a repeat of an advertisement that was reported moments ago. */
  recordSighting({ deviceId, manufacturerData }: BleAdvertisement): Sighting | null {
    const nowMs = this.clock.getTimeMs();
    const advertisement = decodeAdvertisement(manufacturerData);
    const key = advertisement?.peerKey ?? deviceId;
    const peer = this.peers.get(key) ?? this.addPeer(key, nowMs);
    const absenceMs = nowMs - peer.seenAtMs;
    const isRepeat = deviceId === peer.deviceId && isSameAdvertisement(advertisement, peer.advertisement);
    if (isRepeat && absenceMs < MIN_SIGHTING_INTERVAL_MS) return null;

    if (advertisement?.digestPrefix !== peer.advertisement?.digestPrefix) {
      peer.digestSeenAtMs = nowMs;
      this.resetBackoff(peer);
    }
    peer.deviceId = deviceId;
    peer.advertisement = advertisement;
    peer.seenAtMs = nowMs;
    return { peer, absenceMs };
  }

  recordHandshake(peer: KnownPeer, peerKey: string): void {
    if (!peer.advertisement) peer.peerKey = peerKey;
    peer.failureCount = 0;
  }

  /** Backs off after a failed attempt or a lost link. */
  recordFailure(peerKey: string): void {
    for (const peer of this.findPeers(peerKey)) {
      peer.failureCount += 1;
      this.postponePeer(
        peer,
        calculateBackoffMs(CONNECT_RETRY_BACKOFF, peer.failureCount, peer.jitterFraction),
      );
    }
  }

  /** Backs off after a session that either side ended. Digests can differ for good, as with clock skew. */
  recordExchange(peerKey: string): void {
    for (const peer of this.findPeers(peerKey)) {
      peer.failureCount = 0;
      peer.recheckCount += 1;
      this.postponePeer(peer, calculateBackoffMs(RECHECK_BACKOFF, peer.recheckCount, peer.jitterFraction));
    }
  }

  /** This phone's digest has changed, so an exchange with any peer may now move something. */
  resetAllBackoffs(): void {
    for (const peer of this.peers.values()) this.resetBackoff(peer);
  }

  /** A linked peer has rotated its id. Its old advertisement must not look like a second phone. */
  replacePeerKey(previousPeerKey: string, peerKey: string): void {
    this.peers.delete(previousPeerKey);
    for (const peer of this.findPeers(previousPeerKey)) peer.peerKey = peerKey;
  }

  private findPeers(peerKey: string): KnownPeer[] {
    return this.listPeers().filter((peer) => peer.peerKey === peerKey);
  }

  private postponePeer(peer: KnownPeer, delayMs: number): void {
    peer.retryAtMs = this.clock.getTimeMs() + delayMs;
  }

  private resetBackoff(peer: KnownPeer): void {
    peer.failureCount = 0;
    peer.recheckCount = 0;
    peer.retryAtMs = -Infinity;
  }

  private addPeer(key: string, nowMs: number): KnownPeer {
    this.prunePeers(nowMs);
    const peer: KnownPeer = {
      peerKey: key,
      deviceId: '',
      advertisement: null,
      seenAtMs: -Infinity,
      digestSeenAtMs: nowMs,
      jitterFraction: this.random.generateFraction(),
      failureCount: 0,
      recheckCount: 0,
      retryAtMs: -Infinity,
    };
    this.peers.set(key, peer);
    return peer;
  }

  /** Forgets the peers that have left and, if the table is full, the one that was seen longest ago. */
  private prunePeers(nowMs: number): void {
    let oldest: { key: string; seenAtMs: number } | null = null;
    for (const [key, { seenAtMs }] of this.peers) {
      if (nowMs - seenAtMs > KNOWN_PEER_LIFETIME_MS) this.peers.delete(key);
      else if (!oldest || seenAtMs < oldest.seenAtMs) oldest = { key, seenAtMs };
    }
    if (oldest && this.peers.size >= MAX_KNOWN_PEERS) this.peers.delete(oldest.key);
  }
}
