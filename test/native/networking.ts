// React Native's Networking and WebSocket modules, connected to a FakeServer.
import './networkGlobals';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { systemClock } from '../../src/lib/system/Clock';
import { FakeConnection } from '../engine/FakeConnection';
import { FakeServer } from '../engine/FakeServer';
import type { FakeResponse } from '../engine/FakeServer';

export const server = new FakeServer(systemClock);
let lastRequestId = 0;

function answerRequest(requestId: number, method: string, url: string, body: string | undefined): void {
  const { pathname, searchParams } = new URL(url);
  const { status, headers, data } = server.handleRequest({
    route: `${method} ${pathname}`,
    since: searchParams.get('since') ?? undefined,
    body: body && JSON.parse(body),
  }) as FakeResponse;
  setImmediate(() => {
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers, url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, JSON.stringify(data) ?? '']);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
  });
}

// iOS assigns the request id itself. Android receives it from JavaScript.
NativeModules.Networking.sendRequest = Platform.select({
  ios: ({ method, url, data }, onRequestId) => {
    lastRequestId += 1;
    onRequestId(lastRequestId);
    answerRequest(lastRequestId, method, url, data.string);
  },
  android: (method, url, requestId, _headers, data) => answerRequest(requestId, method, url, data.string),
});

const connection = new FakeConnection(server, () => true);
const sockets = new Map<number, ReturnType<FakeConnection['createSocket']>>();

Object.assign(NativeModules.WebSocketModule, {
  connect(_url: string, _protocols: unknown, _options: unknown, id: number) {
    const socket = connection.createSocket();
    socket.onopen = () => DeviceEventEmitter.emit('websocketOpen', { id, protocol: '' });
    socket.onmessage = ({ data }) => DeviceEventEmitter.emit('websocketMessage', { id, type: 'text', data });
    socket.onclose = ({ code }) => DeviceEventEmitter.emit('websocketClosed', { id, code, reason: '' });
    sockets.set(id, socket);
  },
  send: (message: string, id: number) => sockets.get(id)?.send(message),
  close: (_code: number, _reason: string, id: number) => sockets.get(id)?.close(),
});
