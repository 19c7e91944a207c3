import { Platform } from 'react-native';
import { installExpoModule } from './installExpoModule';

interface NotificationRequest {
  date: number;
  identifier: string;
  content: Record<string, unknown>;
  trigger: { type: 'channel'; channelId: string } | null;
}

export const MAX_ANDROID_NOTIFICATION_COUNT = 50;

export const shownNotifications = new Map<string, NotificationRequest>();
export const androidChannels = new Map<string, Record<string, unknown>>();
/** The identifiers of the notifications whose sound Android played. */
export const soundedIds: string[] = [];
let lastSoundAtMs = -Infinity;
let lastResponse: unknown = null;

/** Android plays at most one sound a second for each app, and discards the others. */
function playAndroidSound(identifier: string): void {
  if (performance.now() - lastSoundAtMs >= 1_000) {
    lastSoundAtMs = performance.now();
    soundedIds.push(identifier);
  }
}

/** Android serializes `data` to JSON; iOS passes the dictionary. */
function serializeNotification({ date, identifier, content, trigger }: NotificationRequest) {
  const { data, ...otherContent } = content;
  const serializedData = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { date, request: { identifier, content: { ...otherContent, ...serializedData }, trigger } };
}

export const notificationPermissionsModule = installExpoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});

export function setNotificationPermission(overrides: Record<string, unknown> = {}): void {
  const details =
    Platform.OS === 'android'
      ? { android: { importance: -1000, interruptionFilter: 1 } }
      : { ios: { status: 2, allowsSound: true, allowsCriticalAlerts: null } };
  const response = { status: 'granted', granted: true, canAskAgain: true, ...details, ...overrides };
  notificationPermissionsModule.getPermissionsAsync.mockResolvedValue(response);
  notificationPermissionsModule.requestPermissionsAsync.mockResolvedValue(response);
}

export const channelManagerModule = installExpoModule('ExpoNotificationChannelManager', {
  getNotificationChannelAsync: async (channelId: string) => androidChannels.get(channelId) ?? null,
  // Android drops bypassDnd for an app without notification policy access.
  setNotificationChannelAsync: jest.fn(async (channelId: string, channel: Record<string, unknown>) => {
    await Promise.resolve();
    androidChannels.set(channelId, { sound: 'default', ...channel, bypassDnd: false });
  }),
});

installExpoModule('ExpoNotificationChannelGroupManager', {});

installExpoModule('ExpoNotificationScheduler', {
  async scheduleNotificationAsync(
    identifier: string,
    content: Record<string, unknown>,
    trigger: NotificationRequest['trigger'],
  ) {
    const isAtLimit = Platform.OS === 'android' && shownNotifications.size >= MAX_ANDROID_NOTIFICATION_COUNT;
    if (isAtLimit && !shownNotifications.has(identifier)) {
      return identifier;
    }
    const usesFallbackChannel = Platform.OS === 'android' && !androidChannels.has(trigger?.channelId ?? '');
    shownNotifications.set(identifier, {
      date: Date.now(),
      identifier,
      content,
      trigger: usesFallbackChannel ? { type: 'channel', channelId: 'fallback' } : trigger,
    });
    if (Platform.OS === 'android' && content.sound) {
      playAndroidSound(identifier);
    }
    return identifier;
  },
});

installExpoModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: async () => [...shownNotifications.values()].map(serializeNotification),
  dismissNotificationAsync: async (identifier: string) => void shownNotifications.delete(identifier),
});

const handlerModule = installExpoModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});

const emitterModule = installExpoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
});

export function tapNotification(identifier: string): void {
  lastResponse = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
    notification: serializeNotification(shownNotifications.get(identifier)!),
  };
  emitterModule.emit('onDidReceiveNotificationResponse', lastResponse);
}

/** Asks the app how to present a notification in the foreground, and returns its answer. */
export function requestForegroundBehavior(identifier: string): Promise<unknown> {
  return new Promise((resolve) => {
    handlerModule.handleNotificationAsync.mockImplementationOnce(async (_id, behavior) => resolve(behavior));
    const notification = serializeNotification(shownNotifications.get(identifier)!);
    handlerModule.emit('onHandleNotification', { id: identifier, notification });
  });
}

beforeEach(() => {
  shownNotifications.clear();
  androidChannels.clear();
  soundedIds.length = 0;
  lastSoundAtMs = -Infinity;
  lastResponse = null;
  setNotificationPermission();
});
