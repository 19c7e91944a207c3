import type { Unsubscribe } from './events';

/** Reports whether a network interface is up. Only a feed response proves that the server is reachable. */
export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}
