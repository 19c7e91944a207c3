import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import type { Alert } from '../../src/lib/alerts/alert';
import { BaseMeshTransport } from '../../src/lib/mesh/BaseMeshTransport';
import type { BleState } from '../../src/lib/mesh/ble/BleCentral';
import { PEER_ID_BYTE_COUNT } from '../../src/lib/mesh/constants';
import type { LinkId, MeshTransport, ScanMode } from '../../src/lib/mesh/MeshTransport';
import { encodeAlertPacket } from '../../src/lib/mesh/packetCodec';

/** Carries a `FakeMeshTransport`'s packets and decides whom it links with. */
interface FakeMedium {
  /** The transport became active under a new peer id, or inactive. */
  handleStatusChange(): void;
  /** Resolves with whether the packet arrived. */
  deliverPacket(peerId: string, packet: Uint8Array): Promise<boolean>;
  /** Ends the link with `peerId` at both ends. */
  dropPeer(peerId: string): void;
}

const FAKE_RSSI = -60;

export function generatePeerId(): string {
  return bytesToHex(randomBytes(PEER_ID_BYTE_COUNT));
}

/** A `MeshTransport` without a radio. It runs in Node and in a browser. */
export class FakeMeshTransport extends BaseMeshTransport implements MeshTransport {
  scanMode: ScanMode | null = null;
  private readonly peerIdsByLinkId = new Map<LinkId, string>();
  private nextLinkId = 1;
  private peerId = generatePeerId();
  private isStarted = false;
  private bluetoothState: BleState = 'on';

  constructor(private readonly medium: FakeMedium) {
    super();
  }

  start(): void {
    this.isStarted = true;
    this.updateStatus();
  }

  stop(): void {
    this.isStarted = false;
    this.updateStatus();
  }

  setScanMode(scanMode: ScanMode): void {
    this.scanMode = scanMode;
  }

  getPeerId(): string {
    return this.peerId;
  }

  broadcast(packet: Uint8Array): void {
    for (const linkId of this.peerIdsByLinkId.keys()) void this.send(linkId, packet);
  }

  async send(linkId: LinkId, packet: Uint8Array): Promise<boolean> {
    const peerId = this.peerIdsByLinkId.get(linkId);
    return peerId !== undefined && this.medium.deliverPacket(peerId, packet);
  }

  dropLink(linkId: LinkId): void {
    const peerId = this.peerIdsByLinkId.get(linkId);
    if (peerId !== undefined) this.medium.dropPeer(peerId);
  }

  // Every peer in range is linked, so there is nothing to advertise, scan for or evict.
  setInventoryDigest(): void {}

  requestScan(): void {}

  markLinkProductive(): void {}

  setBluetoothState(bluetoothState: BleState): void {
    this.bluetoothState = bluetoothState;
    this.updateStatus();
  }

  /** Delivers `packet` from a passer-by, which links for just that packet. Does nothing unless active. */
  injectPacket(packet: Uint8Array): void {
    const peerId = generatePeerId();
    this.addPeer(peerId);
    this.receivePacket(peerId, packet);
    this.removePeer(peerId);
  }

  injectAlert(alert: Alert, hops = 1): void {
    this.injectPacket(encodeAlertPacket({ alert, hops, senderDeviceId: generatePeerId() }));
  }

  isActive(): boolean {
    return this.getStatus().state === 'active';
  }

  addPeer(peerId: string): void {
    if (!this.isActive() || this.findLinkId(peerId) !== undefined) return;
    const linkId = this.nextLinkId++;
    this.peerIdsByLinkId.set(linkId, peerId);
    this.events.emit('peer', { type: 'sighted', peerId, rssi: FAKE_RSSI });
    this.events.emit('peer', { type: 'linked', peerId, linkId });
    this.setNearbyPeerCount(this.peerIdsByLinkId.size);
  }

  removePeer(peerId: string): void {
    const linkId = this.findLinkId(peerId);
    if (linkId === undefined) return;
    this.peerIdsByLinkId.delete(linkId);
    this.events.emit('peer', { type: 'unlinked', peerId, linkId });
    this.setNearbyPeerCount(this.peerIdsByLinkId.size);
  }

  /** Returns false if `peerId` is not linked. */
  receivePacket(peerId: string, packet: Uint8Array): boolean {
    const linkId = this.findLinkId(peerId);
    if (linkId === undefined) return false;
    this.events.emit('packet', packet, linkId);
    return true;
  }

  private findLinkId(peerId: string): LinkId | undefined {
    return [...this.peerIdsByLinkId].find(([, linkedPeerId]) => linkedPeerId === peerId)?.[0];
  }

  private updateStatus(): void {
    const wasActive = this.isActive();
    if (!wasActive) this.peerId = generatePeerId();

    if (!this.isStarted) this.setStatus({ state: 'stopped' });
    else if (this.bluetoothState === 'on') this.setStatus({ state: 'active' });
    else this.setStatus({ state: 'unavailable', reason: this.bluetoothState });

    if (this.isActive() === wasActive) return;
    if (wasActive) [...this.peerIdsByLinkId.values()].forEach((peerId) => this.removePeer(peerId));
    this.medium.handleStatusChange();
  }
}
