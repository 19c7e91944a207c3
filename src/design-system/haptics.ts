import * as Haptics from 'expo-haptics';

const NOTIFICATION_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(type: 'selection' | 'success' | 'error'): void {
  const playback =
    type === 'selection' ? Haptics.selectionAsync() : Haptics.notificationAsync(NOTIFICATION_TYPES[type]);
  // A phone without a vibration motor rejects, and the action itself has not failed.
  playback.catch(() => undefined);
}
