import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { ApiClient } from './ApiClient.js';

export const RETRY_DELAY_MS = 100;

/** Follows the client side of the push protocol: it reconnects, and pulls the feed only after `subscribed`. */
export class SimulatedPhone {
  readonly alertIds = new Set<string>();
  /** Subscribed, with the pull completed. */
  isSynchronized = false;
  private cursor: string | undefined;
  private socket: WebSocket | undefined;
  private isStopped = false;

  constructor(
    private readonly api: ApiClient,
    private readonly token: string,
  ) {
    this.connect();
    onTestFinished(() => {
      this.isStopped = true;
      this.socket?.terminate();
    });
  }

  private connect(): void {
    if (this.isStopped) return;
    const socket = new WebSocket(`${this.api.url}/push`);
    this.socket = socket;
    socket.on('open', () => socket.send(JSON.stringify({ type: 'subscribe', token: this.token })));
    socket.on('message', (data) => {
      const message = JSON.parse(String(data));
      if (message.type === 'alert') this.alertIds.add(message.alert.id);
      if (message.type === 'subscribed') this.pullFeed(socket).catch(() => socket.terminate());
    });
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      this.isSynchronized = false;
      setTimeout(() => this.connect(), RETRY_DELAY_MS);
    });
  }

  private async pullFeed(socket: WebSocket): Promise<void> {
    const { alerts, nextSince } = await this.api.pullFeed(this.cursor);
    for (const { id } of alerts) this.alertIds.add(id);
    this.cursor = nextSince;
    this.isSynchronized = socket.readyState === WebSocket.OPEN;
  }
}
