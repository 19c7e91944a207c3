import {
  androidChannels,
  channelManagerModule,
  MAX_ANDROID_NOTIFICATION_COUNT,
  requestForegroundBehavior,
  setNotificationPermission,
  shownNotifications,
  soundedIds,
  tapNotification,
} from '../../../test/native/notifications';
import { describePlatform } from '../../../test/native/runtime';
import type { LocalNotification } from '../../lib/notifications/Notifier';
import { NativeNotifier } from './NativeNotifier';

const NOTIFICATION: LocalNotification = {
  id: 'notification-1',
  title: 'Flash flood warning',
  subtitle: 'Harbor Emergency Management',
  body: 'Move to higher ground now.',
  sound: 'high',
  alertId: 'alert-1',
};

const logError = jest.fn();

async function showNotification(overrides: Partial<LocalNotification> = {}) {
  const notifier = new NativeNotifier(logError);
  await notifier.showNotification({ ...NOTIFICATION, ...overrides });
  return { notifier, request: shownNotifications.get(NOTIFICATION.id) };
}

it('shows the texts of the notification', async () => {
  const { request } = await showNotification();

  const { title, subtitle, body } = NOTIFICATION;
  expect(request.content).toMatchObject({ title, subtitle, body });
});

it('presents a notification with sound in the foreground', async () => {
  await showNotification();

  const behavior = await requestForegroundBehavior(NOTIFICATION.id);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true });
});

it('lists a notification until it is dismissed', async () => {
  const { notifier } = await showNotification();
  expect(await notifier.listShownIds()).toEqual([NOTIFICATION.id]);

  await notifier.dismissNotification(NOTIFICATION.id);

  expect(await notifier.listShownIds()).toEqual([]);
});

describe('onAlertTap', () => {
  it('delivers the alert id of a tap', async () => {
    const { notifier } = await showNotification();
    const onTap = jest.fn();
    const unsubscribe = notifier.onAlertTap(onTap);

    tapNotification(NOTIFICATION.id);
    unsubscribe();

    expect(onTap.mock.calls).toEqual([['alert-1']]);
  });

  it('delivers the tap that launched the app to the first subscriber only', async () => {
    const { notifier } = await showNotification();
    const onTap = jest.fn();
    tapNotification(NOTIFICATION.id);

    notifier.onAlertTap(onTap)();
    notifier.onAlertTap(onTap)();

    expect(onTap.mock.calls).toEqual([['alert-1']]);
  });

  it('ignores a notification that has no alert', async () => {
    const { notifier } = await showNotification({ alertId: null });
    const onTap = jest.fn();
    tapNotification(NOTIFICATION.id);

    notifier.onAlertTap(onTap)();

    expect(onTap).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  it.each(['low', 'medium', 'high', 'critical'] as const)('sounds on the %s channel', async (sound) => {
    const { request } = await showNotification({ sound });

    expect(request).toMatchObject({ content: { sound: true }, trigger: { channelId: sound } });
  });

  it('delivers a silent notification on a channel without sound or vibration', async () => {
    const { request } = await showNotification({ sound: null });

    expect(androidChannels.get(request.trigger.channelId)).toMatchObject({
      sound: null,
      enableVibrate: false,
    });
  });

  it('creates the Critical channel with alarm audio and a Do Not Disturb bypass', async () => {
    await showNotification();

    expect(channelManagerModule.setNotificationChannelAsync).toHaveBeenCalledWith(
      'critical',
      expect.objectContaining({
        sound: 'alarm.wav',
        audioAttributes: expect.objectContaining({ usage: 4 }),
        bypassDnd: true,
      }),
    );
  });

  it('still notifies when a channel cannot be created', async () => {
    const error = new Error('Binder transaction failed');
    channelManagerModule.setNotificationChannelAsync.mockRejectedValueOnce(error);

    const { request } = await showNotification({ sound: 'critical' });

    expect(request.content.sound).toBe(true);
    expect(logError).toHaveBeenCalledWith('create the notification channels', error);
  });

  it('sounds when the app has reached the limit of shown notifications', async () => {
    for (let index = 0; index < MAX_ANDROID_NOTIFICATION_COUNT; index += 1) {
      await showNotification({ id: `silent-${index}`, sound: null });
    }

    await showNotification({ id: 'critical', sound: 'critical' });

    expect(soundedIds).toEqual(['critical']);
  });

  describe('a second sound within a second', () => {
    beforeEach(() => jest.useFakeTimers());
    afterEach(() => jest.useRealTimers());

    it('is delayed until it is audible if its severity is higher', async () => {
      const { notifier } = await showNotification({ id: 'low', sound: 'low' });

      void notifier.showNotification({ ...NOTIFICATION, id: 'critical', sound: 'critical' });
      await jest.advanceTimersByTimeAsync(2_000);

      expect(soundedIds).toEqual(['low', 'critical']);
    });

    it('does not interrupt the alarm if its severity is lower', async () => {
      const { notifier } = await showNotification({ id: 'critical', sound: 'critical' });

      await notifier.showNotification({ ...NOTIFICATION, id: 'low', sound: 'low' });

      expect(soundedIds).toEqual(['critical']);
    });
  });
});

describePlatform('ios', () => {
  it.each([
    [null, false, 'passive'],
    ['low', true, 'active'],
    ['medium', true, 'active'],
    ['high', 'alarm.wav', 'timeSensitive'],
  ] as const)('presents severity %s with sound %s as %s', async (severity, sound, interruptionLevel) => {
    const { request } = await showNotification({ sound: severity });

    expect(request).toMatchObject({ content: { sound, interruptionLevel }, trigger: null });
  });

  it.each([
    [true, 'defaultCritical', 'critical'],
    [false, 'alarm.wav', 'timeSensitive'],
    [null, 'alarm.wav', 'timeSensitive'],
  ])('presents Critical when allowsCriticalAlerts is %s with %s as %s', async (isAllowed, sound, level) => {
    setNotificationPermission({ ios: { allowsCriticalAlerts: isAllowed } });

    const { request } = await showNotification({ sound: 'critical' });

    expect(request.content).toMatchObject({ sound, interruptionLevel: level });
  });
});
