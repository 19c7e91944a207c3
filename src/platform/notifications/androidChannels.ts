import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { NotificationChannelInput } from 'expo-notifications';
import type { Severity } from '../../lib/alerts/alert';
import { ALARM_SOUND_FILE } from './alarmSound';

export type ChannelId = Severity | 'silent';

// Android fixes a channel's sound and importance when it is created. Changing either needs a new id.
const CHANNELS: Record<ChannelId, NotificationChannelInput> = {
  critical: {
    name: 'Critical alerts',
    description: 'Immediate danger. Sounds at alarm volume, also when the phone is on silent.',
    importance: AndroidImportance.MAX,
    sound: ALARM_SOUND_FILE,
    audioAttributes: { usage: AndroidAudioUsage.ALARM, contentType: AndroidAudioContentType.SONIFICATION },
    vibrationPattern: [0, 900, 300, 900, 300, 900, 300, 900],
    // Android can ignore this request. The Readiness check reads the result and opens the channel's switch.
    bypassDnd: true,
  },
  high: {
    name: 'High alerts',
    importance: AndroidImportance.HIGH,
    sound: ALARM_SOUND_FILE,
    audioAttributes: {
      usage: AndroidAudioUsage.NOTIFICATION,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    vibrationPattern: [0, 600, 300, 600],
  },
  medium: { name: 'Medium alerts', importance: AndroidImportance.HIGH, enableVibrate: true },
  low: { name: 'Low alerts', importance: AndroidImportance.DEFAULT },
  silent: {
    name: 'Silent alerts and updates',
    description: 'Alerts below your sound level, and cancellations.',
    // A lower importance can hide the notification from the status bar and the lock screen.
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
  },
};

/** Keeps whatever the user has changed in an existing channel. */
export async function createAndroidChannels(): Promise<void> {
  await Promise.all(
    Object.entries(CHANNELS).map(([channelId, channel]) => setNotificationChannelAsync(channelId, channel)),
  );
}
