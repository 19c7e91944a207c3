import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import type { IncomingMessage } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { expect } from 'vitest';
import type { Alert } from '../../src/alerts/alert.js';
import { generateKeyPair } from '../../src/crypto/signatures.js';
import { generateToken } from '../../src/crypto/tokens.js';
import { assertMatchesContract } from './contract.js';
import type { ApiResponse } from './contract.js';
import { createSignedAlert } from './fixtures.js';
import type { TestAccount, TestIssuer } from './fixtures.js';

export interface RequestOptions {
  /** An object is sent as JSON, a string as it is. */
  body?: object | string;
  token?: string;
  /** Sent as X-Forwarded-For. */
  address?: string;
  headers?: Record<string, string>;
}

export type JsonResponse = ApiResponse & { body: ReturnType<typeof JSON.parse> };

/** Calls the API and checks every response against openapi.yaml. */
export class ApiClient {
  constructor(readonly url: string) {}

  /** `route` has the form "GET /alerts?since=...". */
  async send(route: string, { body, token, address, headers }: RequestOptions = {}): Promise<JsonResponse> {
    const [method, path] = route.split(' ');
    const outgoing = request(this.url, {
      method,
      path,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token !== undefined && { Authorization: `Bearer ${token}` }),
        ...(address !== undefined && { 'X-Forwarded-For': address }),
        ...headers,
      },
    });
    outgoing.on('upgrade', (incoming, socket) => {
      socket.destroy();
      outgoing.emit('response', incoming);
    });
    outgoing.end(typeof body === 'object' ? JSON.stringify(body) : body);

    const [incoming] = (await once(outgoing, 'response')) as [IncomingMessage];
    const status = incoming.statusCode ?? 0;
    const text = status === 101 ? '' : await readText(incoming);
    const response = { status, headers: incoming.headers as ApiResponse['headers'], text };
    assertMatchesContract(route, response);
    return {
      ...response,
      body: response.headers['content-type']?.includes('json') ? JSON.parse(text) : undefined,
    };
  }

  sendSignIn(
    { email, password }: TestAccount,
    { publicKey, address }: { publicKey?: string; address?: string } = {},
  ): Promise<JsonResponse> {
    return this.send('POST /auth/login', { body: { email, password, publicKey }, address });
  }

  /** Signs in as a phone does, with a new key pair. */
  async signIn(account: TestAccount): Promise<TestIssuer> {
    const { privateKey, publicKey } = generateKeyPair();
    const { status, body } = await this.sendSignIn(account, { publicKey });
    expect(status).toBe(200);
    return { ...account, privateKey, token: body.token, issuerKey: body.issuerKey };
  }

  sendAlert({ token }: TestIssuer, alert: object): Promise<JsonResponse> {
    return this.send('POST /alerts', { token, body: alert });
  }

  relayAlert(alert: object): Promise<JsonResponse> {
    return this.send('POST /relayed-alerts', { body: alert });
  }

  async publishAlert(issuer: TestIssuer, overrides?: Partial<Alert>): Promise<Alert> {
    const alert = createSignedAlert(issuer, overrides);
    expect((await this.sendAlert(issuer, alert)).status).toBe(201);
    return alert;
  }

  /** Reads every page, as the app does. */
  async pullFeed(since?: string): Promise<{ alerts: Alert[]; nextSince: string }> {
    const { status, headers, body } = await this.send(since ? `GET /alerts?since=${since}` : 'GET /alerts');
    expect(status).toBe(200);
    const nextSince = headers['next-since'] ?? '';
    const rest = headers.link === undefined ? { alerts: [], nextSince } : await this.pullFeed(nextSince);
    return { alerts: [...body, ...rest.alerts], nextSince: rest.nextSince };
  }

  /** Returns the token. */
  async registerDevice(deviceId: string = randomUUID()): Promise<string> {
    const token = generateToken();
    expect((await this.send('POST /devices', { body: { deviceId, token } })).status).toBe(204);
    return token;
  }

  async getReadinessStatus(): Promise<number> {
    return (await this.send('GET /readyz')).status;
  }
}
