import type { Alert } from './alert';

export type AlertState = 'active' | 'expired' | 'cancelled';

export type DeliveryRoute = 'online' | 'mesh';

export type Verification = 'verified' | 'unknownKey' | 'revokedKey';

/** What the alert's notification last said. `none`: not shown yet. `closed`: never to be shown again. */
export type NotificationState = 'none' | 'alert' | 'cancelled' | 'untrusted' | 'closed';

/** `uploaded` means that the server has the alert, whichever phone sent it. */
export type UploadState = 'queued' | 'uploaded' | 'failed';

/** A signed alert and this phone's record of it. Times are epoch milliseconds on the server's clock. */
export interface ReceivedAlert {
  alert: Alert;
  /** The result of `hashMeshItem`. */
  hash: string;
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
  /** Signed on this phone. */
  isOwn: boolean;
  /** Deleted from History, but kept because its issuer may still cancel it or must still upload it. */
  isHidden: boolean;
  notificationState: NotificationState;
  uploadState: UploadState;
  uploadFailureMessage: string | null;
}
