import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import type { ClientOptions } from 'ws';
import type { Alert } from '../../src/alerts/alert.js';
import type { IssuerKey } from '../../src/keys/issuerKeys.js';
import type { ApiClient } from './ApiClient.js';
import { assertMatchesComponent } from './contract.js';

interface PushMessage {
  type: string;
  alert?: Alert;
  issuerKey?: IssuerKey;
}

/** One push socket that records what it receives. It never reconnects and never pulls the feed. */
export class PushClient {
  readonly messages: PushMessage[] = [];
  readonly closeCode: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    this.closeCode = new Promise((resolve) => socket.once('close', resolve));
    socket.on('message', (data) => {
      const message: PushMessage = JSON.parse(String(data));
      if (message.alert) assertMatchesComponent('Alert', message.alert);
      if (message.issuerKey) assertMatchesComponent('IssuerKey', message.issuerKey);
      this.messages.push(message);
    });
    onTestFinished(() => socket.terminate());
  }

  static async connect(api: ApiClient, options?: ClientOptions): Promise<PushClient> {
    const client = new PushClient(new WebSocket(`${api.url}/push`, options));
    await once(client.socket, 'open');
    return client;
  }

  static async subscribe(api: ApiClient, token?: string, options?: ClientOptions): Promise<PushClient> {
    const client = await PushClient.connect(api, options);
    client.send({ type: 'subscribe', token: token ?? (await api.registerDevice()) });
    await expect.poll(() => client.messages[0]).toEqual({ type: 'subscribed' });
    return client;
  }

  send(message: object): void {
    this.socket.send(JSON.stringify(message));
  }

  getAlerts(): Alert[] {
    return this.messages.flatMap(({ alert }) => alert ?? []);
  }

  getIssuerKeys(): IssuerKey[] {
    return this.messages.flatMap(({ issuerKey }) => issuerKey ?? []);
  }

  /** Resolves once the server has handled everything sent so far, and its earlier messages have arrived. */
  async waitForPong(): Promise<void> {
    const countPongs = () => this.messages.filter(({ type }) => type === 'pong').length;
    const pongCount = countPongs();
    this.send({ type: 'ping' });
    await expect.poll(countPongs).toBe(pongCount + 1);
  }
}
