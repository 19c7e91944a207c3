import type { Clock } from '../../system/Clock';
import type { ReportError } from '../../system/events';
import type { RandomSource } from '../../system/RandomSource';
import { Timer } from '../../system/Timer';
import type { LinkId, PeerEvent } from '../MeshTransport';
import { getPeerKey } from './advertisementCodec';
import { Advertiser } from './Advertiser';
import type { BleAdvertisement, BleCentral } from './BleCentral';
import type { BlePeripheral } from './BlePeripheral';
import { CentralRole } from './CentralRole';
import { LINK_IDLE_MS, NEARBY_GRACE_MS, PEER_ID_LIFETIME_MS } from './constants';
import type { CloseReason, Link } from './Link';
import { canHoldLink, needsResync } from './linkPolicy';
import { LinkTable } from './LinkTable';
import type { LocalPeer } from './LocalPeer';
import { PeerTable } from './PeerTable';
import { PeripheralRole } from './PeripheralRole';
import type { Scanner } from './Scanner';
import type { AdmitSession, Session } from './Session';

interface LinkManagerOptions {
  central: BleCentral;
  peripheral: BlePeripheral;
  clock: Clock;
  random: RandomSource;
  logError: ReportError;
  localPeer: LocalPeer;
  scanner: Scanner;
  allocateLinkId(): LinkId;
  onPeer(event: PeerEvent): void;
  onPacket(packet: Uint8Array, linkId: LinkId): void;
  onNearbyPeerCount(peerCount: number): void;
}

/** Turns sightings into links. One instance lives from Bluetooth becoming available until it no longer is. */
export class LinkManager {
  readonly links: LinkTable;
  private readonly peers: PeerTable;
  private readonly centralRole: CentralRole;
  private readonly peripheralRole: PeripheralRole;
  private readonly advertiser: Advertiser;
  private readonly reconcileTimer: Timer;
  private readonly rotationTimer: Timer;
  private isReconcileQueued = false;
  private isStopped = false;

  constructor(private readonly options: LinkManagerOptions) {
    const { central, peripheral, clock, random, logError, localPeer, allocateLinkId } = options;
    const admitSession: AdmitSession = (session) => this.admitSession(session);

    this.peers = new PeerTable(clock, random);
    this.links = new LinkTable({
      clock,
      random,
      localPeer,
      allocateLinkId,
      listener: {
        onPacket: (link, packet) => options.onPacket(packet, link.id),
        onActivity: (link) => options.onPeer({ type: 'sighted', peerId: link.peerKey, rssi: null }),
        onPeerIdChange: (link, previousPeerKey) => this.peers.replacePeerKey(previousPeerKey, link.peerKey),
        onClose: (link, reason) => this.handleLinkClose(link, reason),
      },
    });
    this.centralRole = new CentralRole({
      central,
      clock,
      random,
      localPeer,
      peers: this.peers,
      links: this.links,
      admitSession,
      onConnectionEnd: () => this.seekReplacement(),
    });
    this.peripheralRole = new PeripheralRole({ peripheral, clock, localPeer, admitSession });
    this.advertiser = new Advertiser({
      peripheral,
      clock,
      logError,
      canAdvertiseData: !localPeer.isIos,
      getAdvertisement: () => localPeer.getAdvertisement(canHoldLink(this.links.listLinks(), 'inbound')),
    });
    this.reconcileTimer = new Timer(clock, () => this.reconcile());
    this.rotationTimer = new Timer(clock, () => this.rotatePeerId());
    // A random phase keeps the time of a rotation from revealing when the app started.
    this.rotationTimer.restart(Math.ceil(random.generateFraction() * PEER_ID_LIFETIME_MS));
    this.queueReconcile();
  }

  stop(): void {
    this.isStopped = true;
    this.reconcileTimer.cancel();
    this.rotationTimer.cancel();
    for (const link of this.links.listLinks()) link.close();
    this.centralRole.stop();
    this.peripheralRole.stop();
    this.advertiser.stop();
  }

  handleAdvertisement(advertisement: BleAdvertisement): void {
    const sighting = this.peers.recordSighting(advertisement);
    if (!sighting) return;

    const { peer, absenceMs } = sighting;
    this.options.onPeer({ type: 'sighted', peerId: peer.peerKey, rssi: advertisement.rssi });
    const hasChanged = absenceMs >= this.getNearbyDurationMs() || peer.digestSeenAtMs === peer.seenAtMs;
    // Nearly every sighting in a settled crowd is of a peer that is already counted and needs no link.
    if (hasChanged || this.centralRole.isCandidate(peer)) this.queueReconcile();
  }

  handleDigestChange(): void {
    this.peers.resetAllBackoffs();
    this.queueReconcile();
  }

  private admitSession(session: Session): Link | null {
    const link = this.links.openLink(session);
    const { peerId } = session.remoteIdentity;
    this.options.onPeer({ type: 'sighted', peerId: getPeerKey(peerId), rssi: null });
    if (link) this.options.onPeer({ type: 'linked', peerId, linkId: link.id });
    else this.peers.recordExchange(getPeerKey(peerId));
    this.queueReconcile();
    return link;
  }

  private handleLinkClose(link: Link, reason: CloseReason): void {
    if (reason === 'closed') this.peers.recordExchange(link.peerKey);
    else this.peers.recordFailure(link.peerKey);
    this.options.onPeer({ type: 'unlinked', peerId: link.peerId, linkId: link.id });
    this.seekReplacement();
  }

  private seekReplacement(): void {
    const { scanner } = this.options;
    // A scan that never restarts reports no device twice, so nothing would wake iOS for another attempt.
    if (!scanner.isScheduled()) scanner.openWindow();
    this.queueReconcile();
  }

  private rotatePeerId(): void {
    const { localPeer } = this.options;
    localPeer.rotatePeerId();
    for (const link of this.links.listLinks()) link.announcePeerId(localPeer.peerId);
    this.rotationTimer.restart(PEER_ID_LIFETIME_MS);
    this.queueReconcile();
  }

  /** A microtask keeps `reconcile` from re-entering, and unlike a timer it runs before iOS suspends the app. */
  private queueReconcile(): void {
    if (this.isReconcileQueued) return;
    this.isReconcileQueued = true;
    void Promise.resolve().then(() => {
      this.isReconcileQueued = false;
      if (!this.isStopped) this.reconcile();
    });
  }

  /** Brings links, advertisement and nearby count up to date. A step that can fall due later returns when. */
  private reconcile(): void {
    this.checkLinks();
    const nextDueAtMs = Math.min(
      this.links.evictSurplusLinks(),
      this.centralRole.connectToBestPeer(),
      this.countNearbyPeers(),
    );
    this.advertiser.refresh();
    if (!this.isStopped) this.reconcileTimer.fireBy(nextDueAtMs);
  }

  private getNearbyDurationMs(): number {
    return this.options.scanner.getPeriodMs() + NEARBY_GRACE_MS;
  }

  /** Uses the advertisements of linked peers to find faults that their links do not show. */
  private checkLinks(): void {
    const { clock, localPeer } = this.options;
    const nowMs = clock.getTimeMs();
    for (const link of this.links.listLinks()) {
      const peer = this.peers.getAdvertisingPeer(link.peerKey);
      if (!peer) continue;

      const expiresAtMs = peer.seenAtMs + this.getNearbyDurationMs();
      if (expiresAtMs > nowMs) {
        // A peer that has gained an item and offered nothing may have closed the link unheard.
        if (needsResync(link, peer, localPeer, nowMs)) link.close();
        else if (peer.advertisement?.digestPrefix !== localPeer.digestPrefix)
          link.pingIfSilentSince(peer.digestSeenAtMs - LINK_IDLE_MS);
      } else if (link.direction === 'inbound') {
        // A central leaves without an event, and a missing advertisement is the first sign of it.
        link.pingIfSilentSince(expiresAtMs);
      }
    }
  }

  private countNearbyPeers(): number {
    const nowMs = this.options.clock.getTimeMs();
    const nearbyPeerKeys = new Set(this.links.listLinks().map((link) => link.peerKey));
    let nextExpiryAtMs = Infinity;

    for (const { peerKey, seenAtMs } of this.peers.listPeers()) {
      const expiresAtMs = seenAtMs + this.getNearbyDurationMs();
      if (expiresAtMs <= nowMs) continue;
      nearbyPeerKeys.add(peerKey);
      nextExpiryAtMs = Math.min(nextExpiryAtMs, expiresAtMs);
    }
    this.options.onNearbyPeerCount(nearbyPeerKeys.size);
    return nextExpiryAtMs;
  }
}
