import axios, { AxiosError } from 'axios';
import type { AxiosInstance, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import type { PushSocket } from '../../src/lib/sync/WebSocketPushChannel';
import type { FakeServer, PushMessage } from './FakeServer';

const UNKNOWN_TOKEN_CLOSE_CODE = 4401;
const ABNORMAL_CLOSE_CODE = 1006;

/** One process's HTTP client and sockets to a `FakeServer`. Neither works while `isConnected` returns false. */
export class FakeConnection {
  readonly httpClient: AxiosInstance;
  private readonly socketClosers = new Set<(code: number) => void>();

  constructor(
    private readonly server: FakeServer,
    private readonly isConnected: () => boolean,
  ) {
    this.httpClient = axios.create({
      baseURL: 'https://api.test',
      adapter: (config) => this.sendRequest(config),
    });
  }

  createSocket(): PushSocket {
    const emitEvent = (name: 'onopen' | 'onmessage' | 'onclose', event: object): void => {
      void Promise.resolve().then(() => (socket[name] as ((event: object) => void) | null)?.(event));
    };
    const deliverMessage = (message: PushMessage | { type: 'subscribed' | 'pong' }): void => {
      if (this.isConnected() && this.server.isPushResponding) {
        emitEvent('onmessage', { data: JSON.stringify(message) });
      }
    };
    const closeSocket = (code: number): void => {
      this.server.subscribers.delete(deliverMessage);
      this.socketClosers.delete(closeSocket);
      emitEvent('onclose', { code });
    };
    const socket: PushSocket = {
      onopen: null,
      onmessage: null,
      onclose: null,
      close: () => closeSocket(ABNORMAL_CLOSE_CODE),
      send: (json) => {
        const { type, token } = JSON.parse(String(json));
        if (type === 'ping') {
          deliverMessage({ type: 'pong' });
        } else if (this.server.deviceTokens.has(token)) {
          this.server.subscribers.add(deliverMessage);
          deliverMessage({ type: 'subscribed' });
        } else {
          closeSocket(UNKNOWN_TOKEN_CLOSE_CODE);
        }
      },
    };
    this.socketClosers.add(closeSocket);
    if (!this.isConnected()) {
      closeSocket(ABNORMAL_CLOSE_CODE);
    } else if (this.server.isPushResponding) {
      emitEvent('onopen', {});
    }
    return socket;
  }

  closeSockets(): void {
    this.socketClosers.forEach((closeSocket) => closeSocket(ABNORMAL_CLOSE_CODE));
  }

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (!this.isConnected()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const result = this.server.handleRequest({
      route: `${config.method?.toUpperCase()} ${config.url}`,
      since: config.params?.since,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      body: config.data && JSON.parse(config.data),
    });
    if (result === 'timeout') {
      return new Promise((_resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new axios.CanceledError()));
      });
    }
    const response = { data: '', headers: {}, ...result, statusText: '', config };
    if (response.status >= 400) {
      throw new AxiosError(`status ${response.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }
}
