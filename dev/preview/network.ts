import { AxiosError } from 'axios';
import type { AxiosInstance } from 'axios';
import { createHttpClient } from '../../src/lib/api/createHttpClient';
import { subscribeToField } from './createPhoneStore';
import type { PhoneStore } from './createPhoneStore';

function assertNetworkIsOn(store: PhoneStore): void {
  if (!store.getState().isNetworkOn) {
    throw new AxiosError('The network of this simulated phone is off', AxiosError.ERR_NETWORK);
  }
}

/** While the network is off, no request leaves and no response arrives. */
export function createSwitchedHttpClient(store: PhoneStore, apiUrl: string): AxiosInstance {
  const httpClient = createHttpClient(apiUrl);
  const passIfNetworkIsOn = <T>(message: T): T => {
    assertNetworkIsOn(store);
    return message;
  };
  httpClient.interceptors.request.use(passIfNetworkIsOn);
  httpClient.interceptors.response.use(passIfNetworkIsOn);
  return httpClient;
}

/** The socket closes when the network goes off. */
export function createSwitchedSocket(store: PhoneStore, url: string): WebSocket {
  assertNetworkIsOn(store);
  const socket = new WebSocket(url);
  const unsubscribe = subscribeToField(store, 'isNetworkOn', () => socket.close());
  socket.addEventListener('close', unsubscribe);
  return socket;
}
