import type { Clock } from '../../system/Clock';
import type { Unsubscribe } from '../../system/events';
import { RateLimiter } from '../RateLimiter';
import type { BlePeripheral } from './BlePeripheral';
import { MAX_HANDSHAKES_PER_SECOND } from './constants';
import { decodeFrame, encodeFrame, readSessionTag } from './frameCodec';
import type { Frame, HandshakeFrame } from './frameCodec';
import type { LocalPeer } from './LocalPeer';
import type { AdmitSession, Session, SessionListener } from './Session';

interface PeripheralRoleOptions {
  peripheral: BlePeripheral;
  clock: Clock;
  localPeer: LocalPeer;
  admitSession: AdmitSession;
}

/** Accepts inbound sessions. All centrals share one characteristic, so only the tag tells their frames apart. */
export class PeripheralRole {
  private readonly sessionsByTag = new Map<number, { peerId: string; listener: SessionListener }>();
  private readonly handshakeLimiter: RateLimiter;
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly options: PeripheralRoleOptions) {
    this.handshakeLimiter = new RateLimiter(options.clock, MAX_HANDSHAKES_PER_SECOND);
    this.unsubscribe = options.peripheral.onWrite((bytes) => this.handleWrite(bytes));
  }

  stop(): void {
    this.unsubscribe();
  }

  private handleWrite(bytes: Uint8Array): void {
    const tag = readSessionTag(bytes);
    const frame = decodeFrame(bytes);
    if (tag === null || frame === null) return;

    const session = this.sessionsByTag.get(tag);
    if (frame.kind === 'open') {
      this.handleOpen(tag, frame);
    } else if (session) {
      session.listener.handleFrame(frame);
    } else if ('sequence' in frame && this.handshakeLimiter.tryAcquire()) {
      // The central missed the `close` frame, and a suspended iPhone would never time out by itself.
      void this.notifyFrame(tag, { kind: 'reset' });
    }
  }

  private handleOpen(tag: number, { frameSize, identity }: HandshakeFrame): void {
    const existingSession = this.sessionsByTag.get(tag);
    // A central that drew a tag in use gets no answer, times out and draws another.
    const isTagTaken = existingSession !== undefined && existingSession.peerId !== identity.peerId;
    if (isTagTaken || !this.handshakeLimiter.tryAcquire()) return;

    // Even a central that is about to be refused learns who this is, and so does not dial again at once.
    void this.notifyFrame(tag, { kind: 'accept', frameSize, identity: this.options.localPeer.getIdentity() });
    if (existingSession) return;

    const session: Session = {
      direction: 'inbound',
      frameSize,
      remoteIdentity: identity,
      writeFrame: (frame) => this.notifyFrame(tag, frame),
      close: (notifiesPeer) => {
        this.sessionsByTag.delete(tag);
        if (notifiesPeer) void this.notifyFrame(tag, { kind: 'close' });
      },
    };
    const listener = this.options.admitSession(session);
    if (listener) this.sessionsByTag.set(tag, { peerId: identity.peerId, listener });
    else session.close(true);
  }

  private notifyFrame(tag: number, frame: Frame): Promise<void> {
    // iOS rejects when its queue is full. That is a lost frame, which the sender's timeout covers.
    return this.options.peripheral.notify(encodeFrame(tag, frame)).catch(() => {});
  }
}
