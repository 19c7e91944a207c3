import type { ApiClient } from '../api/ApiClient';
import type { Clock } from '../system/Clock';
import type { Unsubscribe } from '../system/events';
import type { RandomSource } from '../system/RandomSource';

/** Listeners receive unvalidated payloads. */
export interface PushChannel {
  /** Resolves with the push token, or with null if registration failed. Reconnects until `unregister`. */
  register(): Promise<string | null>;
  unregister(): void;
  onAlert(listener: (alert: unknown) => void): Unsubscribe;
  onIssuerKey(listener: (issuerKey: unknown) => void): Unsubscribe;
  /** Fires when a subscription starts or ends. Messages sent between two subscriptions are lost. */
  onSubscriptionChange(listener: (isSubscribed: boolean) => void): Unsubscribe;
  /** Fires whenever the server answers a heartbeat. */
  onHeartbeat(listener: () => void): Unsubscribe;
}

export interface PushChannelOptions {
  api: ApiClient;
  clock: Clock;
  random: RandomSource;
  deviceId: string;
  token: string;
}
