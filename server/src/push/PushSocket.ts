import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import { SECOND_MS } from '../durations.js';
import type { ServerContext } from '../ServerContext.js';
import { CLOSE_CODES, parseClientMessage, PONG_MESSAGE, SUBSCRIBED_MESSAGE } from './protocol.js';
import type { CloseReason } from './protocol.js';

export const SUBSCRIBE_TIMEOUT_MS = 10 * SECOND_MS;
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const MAX_FRAMES_PER_HEARTBEAT = 60;
// Beyond the kernel's own buffer. A dropped phone reconnects and reads what it missed from the feed.
const MAX_BUFFERED_BYTE_COUNT = 256 * 1024;

/** What a socket needs from the server that accepted it. */
export interface PushSocketHost extends Pick<ServerContext, 'logger' | 'metrics'> {
  authenticateDevice(token: string): Promise<boolean>;
  handleSubscribed(socket: PushSocket): void;
  handleClosed(socket: PushSocket): void;
}

/** One phone's connection: its subscription, heartbeat and limits. */
export class PushSocket {
  private state: 'connected' | 'authenticating' | 'subscribed' = 'connected';
  private subscribeTimer: NodeJS.Timeout | undefined;
  private frameCount = 0;
  private isAwaitingPong = false;

  constructor(
    private readonly webSocket: WebSocket,
    private readonly stream: Duplex,
    readonly address: string,
    private readonly host: PushSocketHost,
  ) {
    this.subscribeTimer = setTimeout(() => this.close('subscribe_timeout'), SUBSCRIBE_TIMEOUT_MS);
    const countFrame = (): void => this.countFrame();
    webSocket
      .on('message', (data: Buffer) => this.handleMessage(data))
      .on('ping', countFrame)
      .on('pong', countFrame)
      // ws has already closed the socket, with 1009 for an oversized message.
      .on('error', () => host.metrics.droppedSockets.inc({ reason: 'protocol_error' }))
      .on('close', () => {
        clearTimeout(this.subscribeTimer);
        host.handleClosed(this);
      });
  }

  /**
   * Bypasses ws, which would encode the frames again for every socket. Without compression ws writes each of
   * its own frames at once and whole, so the two never interleave.
   */
  writeFrames(frames: Buffer): void {
    if (this.stream.writableLength > MAX_BUFFERED_BYTE_COUNT) this.terminate('slow');
    else if (this.isOpen()) this.stream.write(frames);
  }

  /** Pings a silent socket at the protocol level, which a phone answers even while its timers are paused. */
  checkHeartbeat(): void {
    const isSilent = this.frameCount === 0;
    if (isSilent && this.isAwaitingPong) return this.terminate('dead');
    if (isSilent) this.webSocket.ping();
    this.isAwaitingPong = isSilent;
    this.frameCount = 0;
  }

  close(reason: CloseReason): void {
    if (!this.isOpen()) return;
    this.host.metrics.droppedSockets.inc({ reason });
    this.webSocket.close(CLOSE_CODES[reason], reason);
  }

  private terminate(reason: 'slow' | 'dead'): void {
    if (this.isOpen()) this.host.metrics.droppedSockets.inc({ reason });
    this.webSocket.terminate();
  }

  private isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  private countFrame(): void {
    this.frameCount += 1;
    if (this.frameCount > MAX_FRAMES_PER_HEARTBEAT) this.close('too_many_messages');
  }

  private handleMessage(data: Buffer): void {
    this.countFrame();
    if (!this.isOpen()) return;
    const message = parseClientMessage(data.toString());
    if (message?.type === 'ping') {
      this.webSocket.send(PONG_MESSAGE);
    } else if (message?.type === 'subscribe' && this.state === 'connected') {
      void this.subscribe(message.token);
    } else {
      this.close('invalid_message');
    }
  }

  private async subscribe(token: string): Promise<void> {
    this.state = 'authenticating';
    try {
      if (!(await this.host.authenticateDevice(token))) return this.close('unknown_token');
    } catch (error) {
      this.host.logger.debug({ error }, 'Device authentication failed');
      return this.close('unavailable');
    }
    if (!this.isOpen()) return;

    this.state = 'subscribed';
    clearTimeout(this.subscribeTimer);
    this.subscribeTimer = undefined;
    this.host.handleSubscribed(this);
    this.webSocket.send(SUBSCRIBED_MESSAGE);
  }
}
