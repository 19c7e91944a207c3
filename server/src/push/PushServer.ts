import { STATUS_CODES } from 'node:http';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { createBatchedQuery } from '../db/batching.js';
import { SECOND_MS } from '../durations.js';
import { HttpError, httpErrors } from '../http/httpErrors.js';
import type { ServerContext } from '../ServerContext.js';
import { authenticateDevices } from './devices.js';
import { encodeTextFrame } from './protocol.js';
import { HEARTBEAT_INTERVAL_MS, PushSocket, SUBSCRIBE_TIMEOUT_MS } from './PushSocket.js';
import type { PushSocketHost } from './PushSocket.js';

const WEB_SOCKET_OPTIONS = {
  noServer: true,
  clientTracking: false,
  maxPayload: 1024,
  perMessageDeflate: false,
  closeTimeout: 5 * SECOND_MS,
};

/** Accepts the sockets of GET /push and broadcasts to those that have subscribed. */
export class PushServer {
  private readonly webSocketServer = new WebSocketServer(WEB_SOCKET_OPTIONS);
  private readonly subscribers = new Set<PushSocket>();
  private readonly unsubscribedByAddress = new Map<string, Set<PushSocket>>();
  private readonly heartbeatTimer = setInterval(() => this.checkHeartbeats(), HEARTBEAT_INTERVAL_MS);
  private readonly socketHost: PushSocketHost;

  constructor(private readonly context: ServerContext) {
    const { database, logger, metrics } = context;
    this.socketHost = {
      logger,
      metrics,
      authenticateDevice: createBatchedQuery((tokens) => authenticateDevices(database, tokens)),
      handleSubscribed: (socket) => {
        this.removeUnsubscribed(socket);
        metrics.subscribers.set(this.subscribers.add(socket).size);
      },
      handleClosed: (socket) => {
        this.removeUnsubscribed(socket);
        this.subscribers.delete(socket);
        metrics.subscribers.set(this.subscribers.size);
      },
    };
    this.webSocketServer.on('wsClientError', (error, stream) =>
      rejectUpgrade(stream, httpErrors.createMalformedRequestError(error.message)),
    );
  }

  async handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    const { addressPolicy, config } = this.context;
    const address = addressPolicy.getClientAddress(request);
    try {
      await addressPolicy.countRequest(address);
      if (request.url?.split('?')[0] !== '/push') throw httpErrors.createRouteNotFoundError();
      if ((this.unsubscribedByAddress.get(address)?.size ?? 0) >= config.MAX_UNSUBSCRIBED_SOCKETS) {
        throw httpErrors.createTooManyRequestsError(SUBSCRIBE_TIMEOUT_MS);
      }
    } catch (error) {
      return rejectUpgrade(stream, error instanceof HttpError ? error : httpErrors.createInternalError());
    }

    this.webSocketServer.handleUpgrade(request, stream, head, (webSocket) => {
      const sockets = this.unsubscribedByAddress.get(address) ?? new Set();
      this.unsubscribedByAddress.set(
        address,
        sockets.add(new PushSocket(webSocket, stream, address, this.socketHost)),
      );
    });
  }

  broadcast(messages: string[]): void {
    if (messages.length === 0) return;
    const frames = Buffer.concat(messages.map(encodeTextFrame));
    for (const socket of this.subscribers) socket.writeFrames(frames);
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    this.webSocketServer.close();
    for (const sockets of [this.subscribers, ...this.unsubscribedByAddress.values()]) {
      for (const socket of sockets) socket.close('shutdown');
    }
  }

  private checkHeartbeats(): void {
    for (const socket of this.subscribers) socket.checkHeartbeat();
  }

  private removeUnsubscribed(socket: PushSocket): void {
    const sockets = this.unsubscribedByAddress.get(socket.address);
    sockets?.delete(socket);
    if (sockets?.size === 0) this.unsubscribedByAddress.delete(socket.address);
  }
}

/** Node provides no response object for an upgrade request, so the response is written as text. */
function rejectUpgrade(stream: Duplex, { status, headers, message }: HttpError): void {
  const body = JSON.stringify({ message });
  const headerLines = Object.entries({
    ...headers,
    Connection: 'close',
    'Content-Type': 'application/json',
    'Content-Length': Buffer.byteLength(body),
  }).map(([name, value]) => `${name}: ${value}`);
  stream.on('error', () => stream.destroy());
  stream.end([`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...headerLines, '', body].join('\r\n'), () =>
    stream.destroy(),
  );
}
