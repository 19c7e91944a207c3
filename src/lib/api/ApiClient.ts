import type { AxiosInstance, AxiosResponse } from 'axios';
import type { Alert } from '../alerts/alert';
import type { Clock } from '../system/Clock';
import { SECOND_MS } from '../system/durations';
import type { ServerClock } from '../system/ServerClock';
import { ApiError, convertToApiError } from './ApiError';
import * as operations from './generated/client';
import type { DeviceRegistration, SignInRequest, SignInResponse } from './generated/client';
import type { RequestOptions } from './sendRequest';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
// A full page of the feed can take longer than that on a congested network.
const DOWNLOAD_TIMEOUT_MS = 30 * SECOND_MS;

export interface FeedPage {
  /** Not validated. */
  alerts: unknown[];
  nextSince: string;
  hasNextPage: boolean;
}

/** The server's operations. Every method rejects with an `ApiError`. */
export class ApiClient {
  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly clock: Clock,
    private readonly serverClock: ServerClock,
  ) {}

  getPushUrl(): string {
    return this.httpClient.getUri({ url: '/push' }).replace(/^http/, 'ws');
  }

  async signIn(request: SignInRequest): Promise<SignInResponse> {
    const startedAtMs = this.clock.getTimeMs();
    const response = await this.sendRequest((options) => operations.signIn(request, options));
    this.recordServerTime(response, startedAtMs);
    return response.data;
  }

  async signOut(token: string): Promise<void> {
    await this.sendRequest((options) => operations.signOut({ ...options, token }));
  }

  async registerDevice(registration: DeviceRegistration): Promise<void> {
    await this.sendRequest((options) => operations.registerDevice(registration, options));
  }

  async postAlert(alert: Alert, token: string): Promise<void> {
    await this.sendRequest((options) => operations.postAlert(alert, { ...options, token }));
  }

  async postRelayedAlert(alert: Alert): Promise<void> {
    await this.sendRequest((options) => operations.postRelayedAlert(alert, options));
  }

  async fetchFeedPage(since: string | undefined): Promise<FeedPage> {
    const startedAtMs = this.clock.getTimeMs();
    const response = await this.sendRequest(
      (options) => operations.listAlerts({ since }, options),
      DOWNLOAD_TIMEOUT_MS,
    );
    const nextSince: unknown = response.headers['next-since'];
    if (!Array.isArray(response.data) || typeof nextSince !== 'string') {
      throw new ApiError('GET /alerts returned no array or no Next-Since header');
    }
    this.recordServerTime(response, startedAtMs);
    return {
      alerts: response.data,
      nextSince,
      hasNextPage: /rel="next"/.test(String(response.headers.link)),
    };
  }

  /** The records are not validated. */
  async fetchIssuerKeys(): Promise<unknown[]> {
    const { data } = await this.sendRequest(operations.listIssuerKeys, DOWNLOAD_TIMEOUT_MS);
    if (!Array.isArray(data)) {
      throw new ApiError('GET /issuer-keys returned no array');
    }
    return data;
  }

  private async sendRequest<T>(
    operation: (options: RequestOptions) => Promise<AxiosResponse<T>>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<AxiosResponse<T>> {
    const abortController = new AbortController();
    const cancelTimeout = this.clock.scheduleTimeout(() => abortController.abort(), timeoutMs);
    try {
      const response = await operation({ httpClient: this.httpClient, signal: abortController.signal });
      // axios leaves a body that is not JSON, such as a captive portal's page, as a string.
      if (typeof response.data === 'string' && response.data !== '') {
        throw new ApiError(`response with status ${response.status} is not from the API`);
      }
      return response;
    } catch (error) {
      throw convertToApiError(error);
    } finally {
      cancelTimeout();
    }
  }

  private recordServerTime(response: AxiosResponse, requestStartedAtMs: number): void {
    const serverTimeMs = Date.parse(String(response.headers.date));
    if (!Number.isNaN(serverTimeMs)) {
      this.serverClock.recordServerTime(serverTimeMs, this.clock.getTimeMs() - requestStartedAtMs);
    }
  }
}
