import type { Unsubscribe } from '../system/events';

export type MeshStatus =
  { state: 'stopped' | 'active' } | { state: 'unavailable'; reason: 'off' | 'denied' | 'unsupported' };

export type ScanMode = 'foreground' | 'balanced' | 'saver';

export type LinkId = number;

export type PeerEvent =
  /** An advertisement or traffic from a peer. `rssi` is null when the radio reports none. */
  | { type: 'sighted'; peerId: string; rssi: number | null }
  | { type: 'linked'; peerId: string; linkId: LinkId }
  | { type: 'unlinked'; peerId: string; linkId: LinkId };

export interface MeshTransport {
  start(): void;
  stop(): void;
  setScanMode(scanMode: ScanMode): void;
  /** Opens one extra scan window, to find the peers that lack a new item. */
  requestScan(): void;
  getStatus(): MeshStatus;
  /** This phone's current random id on the mesh, in hex. */
  getPeerId(): string;
  onStatus(listener: (status: MeshStatus) => void): Unsubscribe;
  getNearbyPeerCount(): number;
  onNearbyPeerCount(listener: (peerCount: number) => void): Unsubscribe;
  onPeer(listener: (event: PeerEvent) => void): Unsubscribe;
  onPacket(listener: (packet: Uint8Array, linkId: LinkId) => void): Unsubscribe;
  broadcast(packet: Uint8Array): void;
  /** Resolves with whether the peer acknowledged the whole packet. */
  send(linkId: LinkId, packet: Uint8Array): Promise<boolean>;
  /** Reports that a verified item has crossed the link, which makes it worth keeping. */
  markLinkProductive(linkId: LinkId): void;
  /** Closes the link of a peer that broke the protocol. */
  dropLink(linkId: LinkId): void;
  setInventoryDigest(digest: Uint8Array, isRelayEnabled: boolean): void;
}
