import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '../system/events';
import type { LinkId, MeshStatus, PeerEvent } from './MeshTransport';

interface TransportEvents {
  status(status: MeshStatus): void;
  nearbyPeerCount(peerCount: number): void;
  peer(event: PeerEvent): void;
  packet(packet: Uint8Array, linkId: LinkId): void;
}

function getStatusKey(status: MeshStatus): string {
  return status.state === 'unavailable' ? status.reason : status.state;
}

/** The observable half of `MeshTransport`, which is the same over any radio. */
export abstract class BaseMeshTransport {
  protected readonly events = createNanoEvents<TransportEvents>();
  private status: MeshStatus = { state: 'stopped' };
  private nearbyPeerCount = 0;

  getStatus(): MeshStatus {
    return this.status;
  }

  onStatus(listener: TransportEvents['status']): Unsubscribe {
    return this.events.on('status', listener);
  }

  getNearbyPeerCount(): number {
    return this.nearbyPeerCount;
  }

  onNearbyPeerCount(listener: TransportEvents['nearbyPeerCount']): Unsubscribe {
    return this.events.on('nearbyPeerCount', listener);
  }

  onPeer(listener: TransportEvents['peer']): Unsubscribe {
    return this.events.on('peer', listener);
  }

  onPacket(listener: TransportEvents['packet']): Unsubscribe {
    return this.events.on('packet', listener);
  }

  protected setStatus(status: MeshStatus): void {
    if (getStatusKey(status) === getStatusKey(this.status)) return;
    this.status = status;
    this.events.emit('status', status);
  }

  protected setNearbyPeerCount(peerCount: number): void {
    if (peerCount === this.nearbyPeerCount) return;
    this.nearbyPeerCount = peerCount;
    this.events.emit('nearbyPeerCount', peerCount);
  }
}
