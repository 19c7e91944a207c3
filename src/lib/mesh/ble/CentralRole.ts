import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import { getPeerKey } from './advertisementCodec';
import type { BleCentral } from './BleCentral';
import { compareConnectPriority, getConnectTimeMs } from './connectPolicy';
import type { ConnectContext } from './connectPolicy';
import { MAX_LINKS } from './constants';
import { canHoldLink } from './linkPolicy';
import type { LinkTable } from './LinkTable';
import type { LocalPeer } from './LocalPeer';
import { OutboundConnection } from './OutboundConnection';
import type { KnownPeer, PeerTable } from './PeerTable';
import type { AdmitSession } from './Session';

interface CentralRoleOptions {
  central: BleCentral;
  clock: Clock;
  random: RandomSource;
  localPeer: LocalPeer;
  peers: PeerTable;
  links: LinkTable;
  admitSession: AdmitSession;
  /** A connection or an attempt has ended, so another may begin. */
  onConnectionEnd(): void;
}

/** Opens outbound sessions to the peers that `connectPolicy` selects, one attempt at a time. */
export class CentralRole {
  /** A connection stays here until it has been released, which can be later than the close of its link. */
  private readonly connectionsByDeviceId = new Map<string, OutboundConnection>();
  private pendingConnection: OutboundConnection | null = null;

  constructor(private readonly options: CentralRoleOptions) {}

  /** Whether there is a reason to connect to `peer`, now or after a delay. */
  isCandidate(peer: KnownPeer, context = this.createContext()): boolean {
    return (
      getConnectTimeMs(peer, context) < Infinity &&
      !this.options.links.findLink(peer.peerKey) &&
      !this.connectionsByDeviceId.has(peer.deviceId)
    );
  }

  /** Starts an attempt if one is due. Returns when the next will be, or Infinity if that depends on an event. */
  connectToBestPeer(): number {
    const context = this.createContext();
    if (this.pendingConnection || context.linkCount >= MAX_LINKS) return Infinity;

    const candidates = this.options.peers.listPeers().filter((peer) => this.isCandidate(peer, context));
    const [bestPeer] = candidates
      .filter((peer) => getConnectTimeMs(peer, context) <= context.nowMs)
      .sort((first, second) => compareConnectPriority(first, second, context));
    if (!bestPeer) return Math.min(...candidates.map((peer) => getConnectTimeMs(peer, context)));

    this.connect(bestPeer);
    return Infinity;
  }

  stop(): void {
    for (const connection of this.connectionsByDeviceId.values()) connection.disconnect();
  }

  private createContext(): ConnectContext {
    const { clock, localPeer } = this.options;
    const links = this.options.links.listLinks();
    return {
      nowMs: clock.getTimeMs(),
      digestPrefix: localPeer.digestPrefix,
      digestChangedAtMs: localPeer.digestChangedAtMs,
      linkCount: links.length,
      canHoldOutboundLink: canHoldLink(links, 'outbound'),
      canDelay: !localPeer.isIos,
    };
  }

  private connect(peer: KnownPeer): void {
    const { central, clock, random, localPeer, peers, admitSession, onConnectionEnd } = this.options;
    const { deviceId } = peer;
    const connection: OutboundConnection = new OutboundConnection({
      deviceId,
      central,
      clock,
      random,
      localPeer,
      admitSession: (session) => {
        this.pendingConnection = null;
        peers.recordHandshake(peer, getPeerKey(session.remoteIdentity.peerId));
        return admitSession(session);
      },
      onEnd: () => {
        this.connectionsByDeviceId.delete(deviceId);
        if (this.pendingConnection === connection) {
          this.pendingConnection = null;
          peers.recordFailure(peer.peerKey);
        }
        onConnectionEnd();
      },
    });
    this.pendingConnection = connection;
    this.connectionsByDeviceId.set(deviceId, connection);
    connection.connect();
  }
}
