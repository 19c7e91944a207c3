import { z } from 'zod';
import { SECOND_MS } from '../system/durations';
import { Timer } from '../system/Timer';
import { applyJitter } from './applyJitter';
import { BasePushChannel } from './BasePushChannel';
import type { PushChannelOptions } from './PushChannel';

// Together these detect a dead socket within the 30 s after which the feed counts as unreachable.
const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

const MIN_RECONNECT_DELAY_MS = 2 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 60 * SECOND_MS;
const UNKNOWN_TOKEN_CLOSE_CODE = 4401;

const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['subscribed', 'pong']) }),
  z.object({ type: z.literal('alert'), alert: z.unknown() }),
  z.object({ type: z.literal('issuerKey'), issuerKey: z.unknown() }),
]);

export type PushSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

function parseServerMessage(data: unknown): z.infer<typeof serverMessageSchema> | undefined {
  try {
    return serverMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    // A later server version may send other messages.
    return undefined;
  }
}

export class WebSocketPushChannel extends BasePushChannel {
  private readonly heartbeatTimer: Timer;
  private readonly responseTimer: Timer;
  private readonly reconnectTimer: Timer;
  private socket: PushSocket | null = null;
  private isEnabled = false;
  private isDeviceRegistered = false;
  private isSubscribed = false;
  private failureCount = 0;

  constructor(
    private readonly options: PushChannelOptions,
    private readonly createSocket: (url: string) => PushSocket = (url) => new WebSocket(url),
  ) {
    super();
    this.heartbeatTimer = new Timer(options.clock, () => this.sendMessage({ type: 'ping' }));
    this.responseTimer = new Timer(options.clock, () => this.handleFailure());
    this.reconnectTimer = new Timer(options.clock, () => void this.connect());
  }

  async register(): Promise<string | null> {
    this.isEnabled = true;
    this.failureCount = 0;
    await this.connect();
    return this.isDeviceRegistered ? this.options.token : null;
  }

  unregister(): void {
    this.isEnabled = false;
    this.reconnectTimer.cancel();
    this.closeSocket();
  }

  private async connect(): Promise<void> {
    const { api, deviceId, token } = this.options;
    this.reconnectTimer.cancel();
    try {
      if (!this.isDeviceRegistered) {
        await api.registerDevice({ deviceId, token });
        this.isDeviceRegistered = true;
      }
      if (this.isEnabled && !this.socket) {
        this.openSocket();
      }
    } catch {
      // The feed pull and the mesh deliver until a retry succeeds.
      this.handleFailure();
    }
  }

  private openSocket(): void {
    const socket = this.createSocket(this.options.api.getPushUrl());
    this.socket = socket;
    this.responseTimer.restart(RESPONSE_TIMEOUT_MS);
    socket.onopen = () => this.sendMessage({ type: 'subscribe', token: this.options.token });
    socket.onmessage = ({ data }) => this.handleMessage(data);
    socket.onclose = ({ code }) => {
      this.isDeviceRegistered &&= code !== UNKNOWN_TOKEN_CLOSE_CODE;
      this.handleFailure();
    };
  }

  private sendMessage(message: { type: 'ping' } | { type: 'subscribe'; token: string }): void {
    this.responseTimer.restart(RESPONSE_TIMEOUT_MS);
    this.socket?.send(JSON.stringify(message));
  }

  private handleMessage(data: unknown): void {
    const message = parseServerMessage(data);
    if (message?.type === 'alert') {
      this.events.emit('alert', message.alert);
    } else if (message?.type === 'issuerKey') {
      this.events.emit('issuerKey', message.issuerKey);
    } else if (message) {
      this.responseTimer.cancel();
      this.heartbeatTimer.restart(HEARTBEAT_INTERVAL_MS);
      this.failureCount = 0;
      this.setSubscribed(true);
      this.events.emit('heartbeat');
    }
  }

  private handleFailure(): void {
    this.closeSocket();
    if (this.isEnabled) {
      const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount, MAX_RECONNECT_DELAY_MS);
      this.failureCount += 1;
      this.reconnectTimer.restart(applyJitter(maxDelayMs, this.options.random));
    }
  }

  private closeSocket(): void {
    this.heartbeatTimer.cancel();
    this.responseTimer.cancel();
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.setSubscribed(false);
  }

  private setSubscribed(isSubscribed: boolean): void {
    if (isSubscribed !== this.isSubscribed) {
      this.isSubscribed = isSubscribed;
      this.events.emit('subscriptionChange', isSubscribed);
    }
  }
}
