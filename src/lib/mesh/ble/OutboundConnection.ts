import type { Clock } from '../../system/Clock';
import type { RandomSource } from '../../system/RandomSource';
import { Timer } from '../../system/Timer';
import type { BleCentral } from './BleCentral';
import {
  ATT_HEADER_BYTE_COUNT,
  CONNECT_TIMEOUT_MS,
  DISCONNECT_DELAY_MS,
  HANDSHAKE_RETRY_INTERVAL_MS,
  MAX_FRAME_SIZE,
  MIN_FRAME_SIZE,
} from './constants';
import { decodeFrame, encodeFrame, readSessionTag, SESSION_TAG_COUNT } from './frameCodec';
import type { Frame, HandshakeFrame, Identity } from './frameCodec';
import type { LocalPeer } from './LocalPeer';
import type { AdmitSession, SessionListener } from './Session';

interface OutboundConnectionOptions {
  deviceId: string;
  central: BleCentral;
  clock: Clock;
  random: RandomSource;
  localPeer: LocalPeer;
  admitSession: AdmitSession;
  /** Fires once, when the connection has been released for any reason. */
  onEnd(): void;
}

/** One GATT connection of this phone as central, from the attempt through the handshake to the disconnect. */
export class OutboundConnection {
  private readonly tag: number;
  private readonly disconnectTimer: Timer;
  private readonly handshakeTimer: Timer;
  private state: 'connecting' | 'open' | 'closing' | 'ended' = 'connecting';
  private openFrame: HandshakeFrame | null = null;
  private listener: SessionListener | null = null;
  private lastWrite = Promise.resolve();

  constructor(private readonly options: OutboundConnectionOptions) {
    this.tag = Math.floor(options.random.generateFraction() * SESSION_TAG_COUNT);
    this.disconnectTimer = new Timer(options.clock, () => this.disconnect());
    this.handshakeTimer = new Timer(options.clock, () => this.sendOpenFrame());
  }

  connect(): void {
    const { central, deviceId, localPeer } = this.options;
    this.disconnectTimer.restart(CONNECT_TIMEOUT_MS);
    central
      .connect(deviceId, {
        onNotification: (bytes) => this.handleNotification(bytes),
        onDisconnect: () => this.disconnect(),
      })
      .then(
        ({ mtu }) => {
          const frameSize = Math.max(MIN_FRAME_SIZE, Math.min(mtu - ATT_HEADER_BYTE_COUNT, MAX_FRAME_SIZE));
          this.openFrame = { kind: 'open', frameSize, identity: localPeer.getIdentity() };
          this.sendOpenFrame();
        },
        // Failed attempts are routine, Android's status 133 above all, and `onEnd` leads to a retry.
        () => this.disconnect(),
      );
  }

  disconnect(): void {
    if (this.state === 'ended') return;
    this.state = 'ended';
    this.disconnectTimer.cancel();
    this.handshakeTimer.cancel();
    this.options.central.disconnect(this.options.deviceId);
    this.listener?.handleDisconnect();
    this.options.onEnd();
  }

  private sendOpenFrame(): void {
    if (this.state !== 'connecting' || !this.openFrame) return;
    void this.writeFrame(this.openFrame);
    this.handshakeTimer.restart(HANDSHAKE_RETRY_INTERVAL_MS);
  }

  private handleNotification(bytes: Uint8Array): void {
    const frame = readSessionTag(bytes) === this.tag ? decodeFrame(bytes) : null;
    if (frame === null) return;

    if (this.state === 'open') this.listener?.handleFrame(frame);
    else if (this.state === 'connecting' && frame.kind === 'accept') this.openSession(frame.identity);
  }

  private openSession(remoteIdentity: Identity): void {
    if (!this.openFrame) return;
    this.state = 'open';
    this.disconnectTimer.cancel();
    this.handshakeTimer.cancel();
    this.listener = this.options.admitSession({
      direction: 'outbound',
      frameSize: this.openFrame.frameSize,
      remoteIdentity,
      writeFrame: (frame) => this.writeFrame(frame),
      close: (notifiesPeer) => (notifiesPeer ? this.closeSession() : this.disconnect()),
    });
    if (!this.listener) this.closeSession();
  }

  /** The peripheral library reports no disconnect, so only the `close` frame frees the peer's slot. */
  private closeSession(): void {
    if (this.state !== 'open') return;
    this.state = 'closing';
    this.disconnectTimer.restart(DISCONNECT_DELAY_MS);
    void this.writeFrame({ kind: 'close' }).then(() => {
      // iOS writes with response, so the frame has arrived, and its timer may never fire.
      if (this.options.central.platform === 'ios') this.disconnect();
    });
  }

  private writeFrame(frame: Frame): Promise<void> {
    const { central, deviceId } = this.options;
    // The central allows one write at a time. A failed write is a lost frame, which a timeout covers.
    this.lastWrite = this.lastWrite
      .then(() =>
        this.state === 'ended' ? undefined : central.write(deviceId, encodeFrame(this.tag, frame)),
      )
      .catch(() => {});
    return this.lastWrite;
  }
}
