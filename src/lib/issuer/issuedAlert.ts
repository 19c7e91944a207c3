import type { ReceivedAlert, UploadState } from '../alerts/ReceivedAlert';

export type IssuedAlertStatus = 'active' | 'waiting' | 'failed' | 'expired' | 'cancelled' | 'revoked';

export interface IssuedAlert {
  receivedAlert: ReceivedAlert;
  status: IssuedAlertStatus;
  /** The upload of the cancellation if the alert is cancelled, and otherwise of the alert itself. */
  upload: {
    alertId: string;
    state: UploadState;
    failureMessage: string | null;
    /** Null while an attempt runs, and for an alert from another phone that waits for a connection. */
    nextAttemptAtMs: number | null;
  };
}

function deriveStatus({ state, uploadState, verification }: ReceivedAlert): IssuedAlertStatus {
  if (verification !== 'verified') {
    return 'revoked';
  }
  if (state !== 'active') {
    return state;
  }
  return ({ queued: 'waiting', failed: 'failed', uploaded: 'active' } as const)[uploadState];
}

export function describeIssuedAlert(
  receivedAlert: ReceivedAlert,
  cancellation: ReceivedAlert | undefined,
  getNextAttemptAtMs: (alertId: string) => number | null,
): IssuedAlert {
  const { alert, uploadState, uploadFailureMessage } = cancellation ?? receivedAlert;
  return {
    receivedAlert,
    status: deriveStatus(receivedAlert),
    upload: {
      alertId: alert.id,
      state: uploadState,
      failureMessage: uploadFailureMessage,
      nextAttemptAtMs: getNextAttemptAtMs(alert.id),
    },
  };
}
