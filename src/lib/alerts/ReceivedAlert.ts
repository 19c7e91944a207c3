import type { Alert } from './alert';

export type AlertState = 'active' | 'expired' | 'cancelled';

export type DeliveryRoute = 'online' | 'mesh';

export type Verification = 'verified' | 'unknownKey' | 'revokedKey';

/** A signed alert and this phone's record of it. Times are epoch milliseconds on the server's clock. */
export interface ReceivedAlert {
  alert: Alert;
  receivedAtMs: number;
  /** `alert.expiresAt`, or 72 h after `receivedAtMs` if that is earlier. */
  expiresAtMs: number;
  cancelledAtMs: number | null;
  via: DeliveryRoute;
  hops: number;
  verification: Verification;
  inArea: boolean;
  state: AlertState;
  read: boolean;
  /** The number of completed transfers from this phone to peers. */
  relayCount: number;
}
