import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, Notifier } from '../../lib/notifications/Notifier';
import type { ReportError, Unsubscribe } from '../../lib/system/events';
import { createAndroidChannels } from './androidChannels';
import type { ChannelId } from './androidChannels';
import { AndroidSoundLimiter } from './AndroidSoundLimiter';
import { dismissExcessNotifications } from './dismissExcessNotifications';
import { getIosPresentation } from './iosPresentation';

// A silent notification stays silent: its own content has no sound.
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export class NativeNotifier implements Notifier {
  private readonly channelCreation: Promise<void> | undefined;
  private readonly soundLimiter = new AndroidSoundLimiter();

  constructor(private readonly logError: ReportError) {
    // Without a handler, both platforms discard a notification that arrives in the foreground.
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
      handleError: (id, error) => logError(`present notification ${id}`, error),
    });
    if (Platform.OS === 'android') {
      // After a failure, notifications still sound, on the library's fallback channel.
      this.channelCreation = createAndroidChannels().catch((error) =>
        logError('create the notification channels', error),
      );
    }
  }

  async showNotification({ id, title, subtitle, body, sound, alertId }: LocalNotification): Promise<void> {
    const content = { title, body, subtitle: subtitle ?? undefined, data: alertId ? { alertId } : {} };
    if (Platform.OS === 'ios') {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...content, ...(await getIosPresentation(sound)) },
        trigger: null,
      });
      return;
    }
    await this.channelCreation;
    if (sound !== null) {
      await dismissExcessNotifications().catch((error) =>
        this.logError('dismiss excess notifications', error),
      );
      await this.soundLimiter.waitUntilAudible(sound);
    }
    const channelId: ChannelId = sound ?? 'silent';
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // The channel selects the sound, and `sound: false` mutes any channel.
      content: { ...content, sound: sound !== null },
      trigger: { channelId },
    });
  }

  dismissNotification(id: string): Promise<void> {
    return Notifications.dismissNotificationAsync(id);
  }

  async listShownIds(): Promise<string[]> {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    return notifications.map((notification) => notification.request.identifier);
  }

  onAlertTap(listener: (alertId: string) => void): Unsubscribe {
    const handleResponse = (response: Notifications.NotificationResponse | null): void => {
      const alertId = response?.notification.request.content.data?.alertId;
      if (typeof alertId === 'string') {
        // The native module would return the same tap to the next subscriber.
        Notifications.clearLastNotificationResponse();
        listener(alertId);
      }
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  }
}
