import { Linking, Platform } from 'react-native';
import { batteryModule, intentLauncherModule } from '../../../test/native/device';
import { locationModule } from '../../../test/native/location';
import { androidChannels, setNotificationPermission } from '../../../test/native/notifications';
import { describePlatform } from '../../../test/native/runtime';
import { androidSystemSettings } from './androidSystemSettings';
import { iosSystemSettings } from './iosSystemSettings';

const NO_RESTRICTIONS = {
  isDoNotDisturbBlocking: false,
  isAlarmMuted: false,
  isBatteryOptimized: false,
  isLocationOff: false,
};

it('reports that location services are off', async () => {
  const systemSettings = Platform.OS === 'ios' ? iosSystemSettings : androidSystemSettings;
  locationModule.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await systemSettings.getRestrictions()).toMatchObject({ isLocationOff: true });
});

describePlatform('android', () => {
  const UNRESTRICTED_CHANNEL = { importance: 7, sound: 'custom', bypassDnd: true };
  const IMPORTANCE_LOW = 4;

  beforeEach(() => androidChannels.set('critical', UNRESTRICTED_CHANNEL));

  it.each([
    [{}, {}],
    [{ bypassDnd: false }, { isDoNotDisturbBlocking: true }],
    [{ sound: null }, { isAlarmMuted: true }],
    [{ importance: IMPORTANCE_LOW }, { isAlarmMuted: true }],
  ])('reports the Critical channel change %j as %j', async (channelChange, expectedRestrictions) => {
    androidChannels.set('critical', { ...UNRESTRICTED_CHANNEL, ...channelChange });

    expect(await androidSystemSettings.getRestrictions()).toEqual({
      ...NO_RESTRICTIONS,
      ...expectedRestrictions,
    });
  });

  it('reports total silence although the channel overrides Do Not Disturb', async () => {
    setNotificationPermission({ android: { interruptionFilter: 3 } });

    expect(await androidSystemSettings.getRestrictions()).toMatchObject({ isDoNotDisturbBlocking: true });
  });

  it('reports battery optimization', async () => {
    batteryModule.isBatteryOptimizationEnabledAsync.mockResolvedValue(true);

    expect(await androidSystemSettings.getRestrictions()).toMatchObject({ isBatteryOptimized: true });
  });

  it("opens the Critical channel's page for Do Not Disturb", async () => {
    await androidSystemSettings.openPage('doNotDisturb');

    expect(intentLauncherModule.startActivity).toHaveBeenCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      {
        extra: {
          'android.provider.extra.APP_PACKAGE': 'org.beaconline.app',
          'android.provider.extra.CHANNEL_ID': 'critical',
        },
      },
    );
  });

  it('asks for an exemption from battery optimization', async () => {
    await androidSystemSettings.openPage('batteryOptimization');

    expect(intentLauncherModule.startActivity).toHaveBeenCalledWith(
      'android.settings.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      { data: 'package:org.beaconline.app' },
    );
  });

  it("opens the app's page when the phone lacks the requested one", async () => {
    intentLauncherModule.startActivity.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await androidSystemSettings.openPage('bluetooth');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describePlatform('ios', () => {
  it.each([
    [{ allowsSound: true, allowsCriticalAlerts: true }, {}],
    [{ allowsSound: true, allowsCriticalAlerts: null }, {}],
    [{ allowsSound: true, allowsCriticalAlerts: false }, { isDoNotDisturbBlocking: true }],
    [{ allowsSound: false, allowsCriticalAlerts: null }, { isAlarmMuted: true }],
  ])('reports the notification settings %j as %j', async (ios, expectedRestrictions) => {
    setNotificationPermission({ ios });

    expect(await iosSystemSettings.getRestrictions()).toEqual({
      ...NO_RESTRICTIONS,
      ...expectedRestrictions,
    });
  });

  it("opens the app's page", async () => {
    await iosSystemSettings.openPage('notifications');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
