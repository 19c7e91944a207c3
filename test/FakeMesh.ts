import type { Clock } from '../src/lib/system/Clock';
import { FakeMeshTransport } from './mesh/FakeMeshTransport';

const PACKET_LATENCY_MS = 10;

interface FakeLink {
  names: [string, string];
  transports: [FakeMeshTransport, FakeMeshTransport];
  peerIds: [string, string];
}

function getPairKey(firstName: string, secondName: string): string {
  return JSON.stringify([firstName, secondName].sort());
}

/** In-memory nodes. Two are linked while both are active and the range graph joins them. */
export class FakeMesh {
  private readonly transports = new Map<string, FakeMeshTransport>();
  private readonly pairsInRange = new Map<string, [string, string]>();
  private readonly links = new Map<string, FakeLink>();

  constructor(private readonly clock: Clock) {}

  /** A second call with the same `name` replaces the node, as a restart of the app does. */
  createTransport(name: string): FakeMeshTransport {
    this.transports.get(name)?.stop();
    const transport: FakeMeshTransport = new FakeMeshTransport({
      handleStatusChange: () => this.updateLinks(),
      deliverPacket: (peerId, packet) => this.deliverPacket(transport.getPeerId(), peerId, packet),
      dropPeer: (peerId) => {
        const link = this.findLink(transport.getPeerId(), peerId);
        if (link) this.setInRange(...link.names, false);
      },
    });
    this.transports.set(name, transport);
    return transport;
  }

  /** The nodes need not exist yet. */
  setInRange(firstName: string, secondName: string, isInRange: boolean): void {
    const pairKey = getPairKey(firstName, secondName);
    if (isInRange) this.pairsInRange.set(pairKey, [firstName, secondName]);
    else this.pairsInRange.delete(pairKey);
    this.updateLinks();
  }

  private updateLinks(): void {
    for (const [pairKey, { transports, peerIds }] of this.links) {
      if (this.pairsInRange.has(pairKey) && transports.every((transport) => transport.isActive())) continue;
      this.links.delete(pairKey);
      transports[0].removePeer(peerIds[1]);
      transports[1].removePeer(peerIds[0]);
    }
    for (const [pairKey, names] of this.pairsInRange) {
      const [first, second] = names.map((name) => this.transports.get(name));
      if (this.links.has(pairKey) || !first?.isActive() || !second?.isActive()) continue;
      const peerIds: FakeLink['peerIds'] = [first.getPeerId(), second.getPeerId()];
      this.links.set(pairKey, { names, transports: [first, second], peerIds });
      first.addPeer(peerIds[1]);
      second.addPeer(peerIds[0]);
    }
  }

  private findLink(firstPeerId: string, secondPeerId: string): FakeLink | undefined {
    return [...this.links.values()].find(
      ({ peerIds }) => peerIds.includes(firstPeerId) && peerIds.includes(secondPeerId),
    );
  }

  private async deliverPacket(senderId: string, receiverId: string, packet: Uint8Array): Promise<boolean> {
    const link = this.findLink(senderId, receiverId);
    await new Promise<void>((resolve) => this.clock.scheduleTimeout(resolve, PACKET_LATENCY_MS));
    if (!link || link !== this.findLink(senderId, receiverId)) return false;
    return link.transports[link.peerIds.indexOf(receiverId)]!.receivePacket(senderId, packet);
  }
}
