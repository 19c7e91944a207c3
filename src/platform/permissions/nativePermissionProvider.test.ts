import { blePlxModule, setAdapterState } from '../../../test/native/blePlx';
import { answerAndroidPrompt, appConfig, grantedAndroidPermissions } from '../../../test/native/device';
import { locationModule } from '../../../test/native/location';
import { notificationPermissionsModule, setNotificationPermission } from '../../../test/native/notifications';
import { describePlatform, flushPromises, setAndroidApiLevel } from '../../../test/native/runtime';
import { nativePermissionProvider } from './nativePermissionProvider';

const { getStatus, requestPermission } = nativePermissionProvider;

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reports the notification response %j as %s', async (response, expectedStatus) => {
  setNotificationPermission(response);

  expect(await getStatus('notifications')).toBe(expectedStatus);
});

it('reads foreground and background location separately', async () => {
  locationModule.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
  locationModule.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect([await getStatus('location'), await getStatus('backgroundLocation')]).toEqual(['granted', 'denied']);
});

it('requests foreground and background location separately', async () => {
  locationModule.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    canAskAgain: true,
  });
  locationModule.requestBackgroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    canAskAgain: false,
  });

  const statuses = [await requestPermission('location'), await requestPermission('backgroundLocation')];

  expect(statuses).toEqual(['granted', 'denied']);
});

describePlatform('android', () => {
  it.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_ADVERTISE']],
  ])('requests for Bluetooth on API level %d: %j', async (apiLevel, expectedNames) => {
    setAndroidApiLevel(apiLevel);
    answerAndroidPrompt('granted');

    expect(await requestPermission('bluetooth')).toBe('granted');
    expect([...grantedAndroidPermissions]).toEqual(expectedNames.map((name) => `android.permission.${name}`));
  });

  it('does not count a part of the Bluetooth permissions as granted', async () => {
    grantedAndroidPermissions.add('android.permission.BLUETOOTH_SCAN');

    expect(await getStatus('bluetooth')).toBe('undetermined');
  });

  it.each([
    ['denied', 'undetermined'],
    ['never_ask_again', 'denied'],
  ] as const)('remembers the Bluetooth answer %s as %s', async (answer, expectedStatus) => {
    answerAndroidPrompt(answer);
    await requestPermission('bluetooth');

    expect(await getStatus('bluetooth')).toBe(expectedStatus);
  });

  it('sees a Bluetooth permission that was granted in the system settings', async () => {
    setAndroidApiLevel(30);
    answerAndroidPrompt('never_ask_again');
    await requestPermission('bluetooth');

    grantedAndroidPermissions.add('android.permission.ACCESS_FINE_LOCATION');

    expect(await getStatus('bluetooth')).toBe('granted');
  });
});

describePlatform('ios', () => {
  afterEach(() => jest.useRealTimers());

  it('creates no Bluetooth manager, which would prompt, before the first request', async () => {
    const readState = jest.spyOn(blePlxModule, 'state');

    expect(await getStatus('bluetooth')).toBe('undetermined');
    expect(blePlxModule.createClient).not.toHaveBeenCalled();
    expect(readState).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', 'granted'],
    ['PoweredOff', 'granted'],
    ['Unauthorized', 'denied'],
  ])('waits for the Bluetooth prompt, and reports %s as %s', async (state, expectedStatus) => {
    setAdapterState('Unknown');
    const request = requestPermission('bluetooth');
    await flushPromises();

    setAdapterState(state);

    expect(await request).toBe(expectedStatus);
  });

  it('sees a Bluetooth permission that was granted in the system settings', async () => {
    setAdapterState('Unauthorized');
    await requestPermission('bluetooth');

    setAdapterState('PoweredOn');

    expect(await getStatus('bluetooth')).toBe('granted');
  });

  it('does not wait indefinitely for a Bluetooth state', async () => {
    await requestPermission('bluetooth');
    setAdapterState('Unknown');
    jest.useFakeTimers();

    const status = getStatus('bluetooth');
    await jest.runAllTimersAsync();

    expect(await status).toBe('undetermined');
  });

  it.each([true, false])('requests critical alerts only with the entitlement (%s)', async (isEntitled) => {
    appConfig.extra.buildFeatures.hasCriticalAlertsEntitlement = isEntitled;

    await requestPermission('notifications');

    expect(notificationPermissionsModule.requestPermissionsAsync).toHaveBeenCalledWith({
      allowAlert: true,
      allowSound: true,
      allowCriticalAlerts: isEntitled,
    });
  });
});
