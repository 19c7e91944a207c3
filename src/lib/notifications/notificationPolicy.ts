import type { NotificationState, ReceivedAlert } from '../alerts/ReceivedAlert';
import type { Settings } from '../settings/settings';

/** The state that an alert's notification must have now. A difference from the stored one is the work to do. */
export function selectNotificationState(stored: ReceivedAlert, settings: Settings): NotificationState {
  const { alert, inArea, isHidden, notificationState, state, verification } = stored;
  if (notificationState === 'closed' || notificationState === 'untrusted') {
    return notificationState;
  }
  if (notificationState === 'none') {
    if (
      alert.cancelsId !== null ||
      verification !== 'verified' ||
      state !== 'active' ||
      !inArea ||
      isHidden
    ) {
      return 'none';
    }
    // `closed` keeps the alert from sounding later, when the user checks its category.
    return alert.severity === 'critical' || settings.categories.includes(alert.category) ? 'alert' : 'closed';
  }
  if (state === 'expired' || isHidden) {
    return 'closed';
  }
  if (verification !== 'verified') {
    return 'untrusted';
  }
  return state === 'cancelled' ? 'cancelled' : 'alert';
}
