import { SECOND_MS } from '../../src/lib/system/durations';
import { FakeMeshTransport } from '../../test/mesh/FakeMeshTransport';

/** A message on the channel that two neighbouring tabs share. */
type RadioMessage = { senderId: string } & (
  { type: 'ping' | 'pong' | 'leave' } | { type: 'packet'; packet: Uint8Array }
);

const PAIRS_IN_RANGE = [
  ['a', 'b'],
  ['b', 'c'],
];
const PING_INTERVAL_MS = 2 * SECOND_MS;
// Counted in pings and not in time, because a browser slows the timers of a hidden tab but not its messages.
const MAX_UNANSWERED_PINGS = 5;

/** This tab's end of the channel to one neighbouring tab. */
class NeighborChannel {
  peerId: string | null = null;
  private readonly channel: BroadcastChannel;
  private unansweredPingCount = 0;

  constructor(
    channelName: string,
    private readonly transport: FakeMeshTransport,
  ) {
    this.channel = new BroadcastChannel(channelName);
    this.channel.onmessage = (event: MessageEvent<RadioMessage>) => this.handleMessage(event.data);
  }

  sendPing(): void {
    if (this.peerId !== null && ++this.unansweredPingCount > MAX_UNANSWERED_PINGS) this.leave();
    this.postMessage({ type: 'ping', senderId: this.transport.getPeerId() });
  }

  sendPacket(packet: Uint8Array): void {
    this.postMessage({ type: 'packet', senderId: this.transport.getPeerId(), packet });
  }

  leave(): void {
    this.postMessage({ type: 'leave', senderId: this.transport.getPeerId() });
    this.setPeerId(null);
  }

  private postMessage(message: RadioMessage): void {
    this.channel.postMessage(message);
  }

  private handleMessage(message: RadioMessage): void {
    if (!this.transport.isActive()) return;
    this.unansweredPingCount = 0;

    if (message.type === 'packet') {
      this.transport.receivePacket(message.senderId, message.packet);
    } else if (message.type === 'leave') {
      if (message.senderId === this.peerId) this.setPeerId(null);
    } else {
      // The pong precedes this tab's first packet, so the neighbour has linked by the time that arrives.
      if (message.type === 'ping') this.postMessage({ type: 'pong', senderId: this.transport.getPeerId() });
      this.setPeerId(message.senderId);
    }
  }

  private setPeerId(peerId: string | null): void {
    const previousPeerId = this.peerId;
    if (peerId === previousPeerId) return;
    this.peerId = peerId;
    if (previousPeerId !== null) this.transport.removePeer(previousPeerId);
    if (peerId !== null) this.transport.addPeer(peerId);
  }
}

/** Links the preview's tabs as A–B–C. A tab with any other `deviceName` has no neighbours. */
export function createBrowserRadio(deviceName: string): FakeMeshTransport {
  const findNeighbor = (peerId: string): NeighborChannel | undefined =>
    neighbors.find((neighbor) => neighbor.peerId === peerId);
  const pingNeighbors = (): void => {
    if (transport.isActive()) neighbors.forEach((neighbor) => neighbor.sendPing());
  };
  const leaveNeighbors = (): void => neighbors.forEach((neighbor) => neighbor.leave());

  const transport: FakeMeshTransport = new FakeMeshTransport({
    handleStatusChange: () => (transport.isActive() ? pingNeighbors() : leaveNeighbors()),
    deliverPacket: async (peerId, packet) => {
      const neighbor = findNeighbor(peerId);
      neighbor?.sendPacket(packet);
      return neighbor !== undefined;
    },
    dropPeer: (peerId) => findNeighbor(peerId)?.leave(),
  });
  const neighbors = PAIRS_IN_RANGE.filter((pair) => pair.includes(deviceName)).map(
    (pair) => new NeighborChannel(`beaconline-radio-${pair.join('-')}`, transport),
  );

  setInterval(pingNeighbors, PING_INTERVAL_MS);
  addEventListener('pagehide', leaveNeighbors);
  return transport;
}
