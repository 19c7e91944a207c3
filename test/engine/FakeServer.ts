import type { Alert, IssuerKey } from '../../src/lib/alerts/alert';
import { isIdenticalRecord } from '../../src/lib/alerts/validation';
import type { DeviceRegistration, SignInRequest } from '../../src/lib/api/generated/client';
import type { Clock } from '../../src/lib/system/Clock';
import { MINUTE_MS } from '../../src/lib/system/durations';
import { DEFAULT_ISSUER, signIssuerKey } from '../signedFixtures';

const MAX_FUTURE_DATING_MS = 10 * MINUTE_MS;

export const TEST_ACCOUNT = { email: 'duty@harbor.example', password: 'correct-test-password' };

export interface FakeRequest {
  /** For example `POST /alerts`. */
  route: string;
  since?: string;
  token?: string;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

export type PushMessage = { type: 'alert'; alert: unknown } | { type: 'issuerKey'; issuerKey: unknown };

/**
 * The API of server/openapi.yaml in memory, for tests on a virtual clock. It does not verify signatures. The
 * end-to-end tests run the same engine against the real server.
 */
export class FakeServer {
  readonly feed: Alert[] = [];
  readonly issuerKeys = new Map<string, IssuerKey>([
    [DEFAULT_ISSUER.issuerKey.keyId, DEFAULT_ISSUER.issuerKey],
  ]);
  readonly requests: FakeRequest[] = [];
  readonly sessionTokens = new Set<string>();
  readonly deviceTokens = new Set<string>();
  readonly subscribers = new Set<(message: PushMessage) => void>();
  /** A fixed response for a route, or for every route under `*`. `timeout` never answers. */
  readonly stubbedResponses = new Map<string, FakeResponse | 'timeout'>();
  /** While false, sockets stay open but carry nothing. */
  isPushResponding = true;
  pageSize = 500;

  constructor(private readonly clock: Clock) {}

  /** Stores an alert without pushing it, as if the push were lost. */
  storeAlert(alert: Alert): void {
    this.feed.push(alert);
  }

  publishAlert(alert: Alert): void {
    this.storeAlert(alert);
    this.pushMessage({ type: 'alert', alert });
  }

  publishIssuerKey(issuerKey: IssuerKey): void {
    this.issuerKeys.set(issuerKey.keyId, issuerKey);
    this.pushMessage({ type: 'issuerKey', issuerKey });
  }

  countRequests(route: string): number {
    return this.requests.filter((request) => request.route === route).length;
  }

  /** The number of feed alerts before the cursor of the last pull. */
  getLastCursor(): number {
    return Date.parse(this.requests.findLast(({ route }) => route === 'GET /alerts')?.since ?? '');
  }

  handleRequest(request: FakeRequest): FakeResponse | 'timeout' {
    this.requests.push(request);
    const response =
      this.stubbedResponses.get(request.route) ??
      this.stubbedResponses.get('*') ??
      this.routeRequest(request);
    const date = new Date(this.clock.getTimeMs()).toUTCString();
    return response === 'timeout' ? response : { ...response, headers: { date, ...response.headers } };
  }

  private pushMessage(message: PushMessage): void {
    this.subscribers.forEach((deliverMessage) => deliverMessage(message));
  }

  private routeRequest({ route, since, token = '', body }: FakeRequest): FakeResponse {
    switch (route) {
      case 'GET /alerts':
        return this.readFeedPage(since);
      case 'GET /issuer-keys':
        return { status: 200, data: [...this.issuerKeys.values()] };
      case 'POST /devices':
        this.deviceTokens.add((body as DeviceRegistration).token);
        return { status: 204 };
      case 'POST /auth/login':
        return this.signIn(body as Required<SignInRequest>);
      case 'POST /auth/logout':
        this.sessionTokens.delete(token);
        return { status: 204 };
      case 'POST /alerts':
        return this.sessionTokens.has(token)
          ? this.acceptAlert(body as Alert)
          : { status: 401, data: { message: 'Sign in again.' } };
      case 'POST /relayed-alerts':
        return this.acceptAlert(body as Alert);
      default:
        throw new Error(`FakeServer has no route ${route}`);
    }
  }

  // The cursor is the number of alerts before it, written as a timestamp.
  private readFeedPage(since: string | undefined): FakeResponse {
    const startIndex = since === undefined ? 0 : Date.parse(since);
    const endIndex = Math.min(startIndex + this.pageSize, this.feed.length);
    const alerts = this.feed
      .slice(startIndex, endIndex)
      .filter(({ expiresAt }) => since !== undefined || Date.parse(expiresAt) > this.clock.getTimeMs());
    const nextSince = new Date(endIndex).toISOString();
    const link =
      endIndex < this.feed.length ? { link: `</alerts?since=${nextSince}>; rel="next"` } : undefined;
    return { status: 200, data: alerts, headers: { 'next-since': nextSince, ...link } };
  }

  private signIn({ email, password, publicKey }: Required<SignInRequest>): FakeResponse {
    if (email.toLowerCase() !== TEST_ACCOUNT.email || password !== TEST_ACCOUNT.password) {
      return { status: 401, data: { message: 'Wrong email or password.' } };
    }
    const issuerKey = signIssuerKey({ ...DEFAULT_ISSUER.issuerKey, publicKey });
    const { issuerId, issuerName: displayName, keyId } = issuerKey;
    const token = `token-${keyId}`;
    this.sessionTokens.add(token);
    this.publishIssuerKey(issuerKey);
    return { status: 200, data: { token, issuerId, displayName, keyId, issuerKey } };
  }

  private acceptAlert(alert: Alert): FakeResponse {
    if (this.issuerKeys.get(alert.keyId)?.revoked) {
      return { status: 403, data: { message: 'This key has been revoked.' } };
    }
    if (Date.parse(alert.issuedAt) > this.clock.getTimeMs() + MAX_FUTURE_DATING_MS) {
      return { status: 422, data: { message: "This phone's clock is wrong." } };
    }
    const storedAlert = this.feed.find(({ id }) => id === alert.id);
    if (storedAlert) {
      return isIdenticalRecord(storedAlert, alert)
        ? { status: 200 }
        : { status: 409, data: { message: 'Another alert has this id.' } };
    }
    this.publishAlert(alert);
    return { status: 201 };
  }
}
