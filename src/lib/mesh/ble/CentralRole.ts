import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import type { BleCentral } from './BleCentral';
import type { Identity } from './frameCodec';
import { OutboundConnection } from './OutboundConnection';
import type { KnownPeer } from './PeerTable';
import type { Session, SessionListener } from './Session';

interface CentralRoleOptions {
  central: BleCentral;
  clock: Clock;
  random: RandomSource;
  getIdentity(): Identity;
  admitSession(session: Session, peer: KnownPeer): SessionListener | null;
  onAttemptFailure(peer: KnownPeer): void;
  /** A connection or an attempt has ended, so another may begin. */
  onConnectionEnd(): void;
}

/** Opens outbound sessions, one attempt at a time. */
export class CentralRole {
  private readonly connectionsByDeviceId = new Map<string, OutboundConnection>();
  private pendingConnection: OutboundConnection | null = null;

  constructor(private readonly options: CentralRoleOptions) {}

  isAttempting(): boolean {
    return this.pendingConnection !== null;
  }

  /** True until the connection has been released, which can be later than the close of its link. */
  hasConnection(deviceId: string): boolean {
    return this.connectionsByDeviceId.has(deviceId);
  }

  connect(peer: KnownPeer): void {
    const { central, clock, random, getIdentity } = this.options;
    const { deviceId } = peer;
    const connection: OutboundConnection = new OutboundConnection({
      deviceId,
      central,
      clock,
      random,
      getIdentity,
      admitSession: (session) => {
        this.pendingConnection = null;
        return this.options.admitSession(session, peer);
      },
      onEnd: () => {
        this.connectionsByDeviceId.delete(deviceId);
        if (this.pendingConnection === connection) {
          this.pendingConnection = null;
          this.options.onAttemptFailure(peer);
        }
        this.options.onConnectionEnd();
      },
    });
    this.pendingConnection = connection;
    this.connectionsByDeviceId.set(deviceId, connection);
    connection.connect();
  }

  stop(): void {
    for (const connection of this.connectionsByDeviceId.values()) connection.disconnect();
  }
}
