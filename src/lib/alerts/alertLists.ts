import { compareAlertPriority } from './alert';
import type { Category } from './alert';
import type { ReceivedAlert } from './ReceivedAlert';

export interface AlertLists {
  /** The rows of the Alerts screen: verified first, then by severity, then newest. */
  visibleAlerts: ReceivedAlert[];
  /** Verified alerts for the user's area that only the category filter hides. */
  filteredAlerts: ReceivedAlert[];
}

function isVerified({ verification }: ReceivedAlert): boolean {
  return verification === 'verified';
}

export function buildAlertLists(activeAlerts: ReceivedAlert[], categories: Category[]): AlertLists {
  const localAlerts = activeAlerts
    .filter(
      ({ alert, inArea, isHidden, verification }) =>
        alert.cancelsId === null && inArea && !isHidden && verification !== 'revokedKey',
    )
    .sort(
      (first, second) =>
        Number(isVerified(second)) - Number(isVerified(first)) ||
        compareAlertPriority(first.alert, second.alert),
    );
  const isSubscribed = ({ alert }: ReceivedAlert): boolean => categories.includes(alert.category);
  return {
    visibleAlerts: localAlerts.filter(isSubscribed),
    filteredAlerts: localAlerts.filter(
      (receivedAlert) => !isSubscribed(receivedAlert) && isVerified(receivedAlert),
    ),
  };
}
