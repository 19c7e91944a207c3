import { readBuildSettings } from './readBuildSettings';

it('uses the defaults for unset and empty variables', () => {
  expect(readBuildSettings({ BUILD_NUMBER: '', GOOGLE_MAPS_API_KEY: ' ' })).toEqual({
    applicationId: 'org.beaconline.app',
    buildNumber: 1,
    googleMapsApiKey: undefined,
    hasCriticalAlertsEntitlement: false,
  });
});

it('reads every variable', () => {
  const settings = readBuildSettings({
    APPLICATION_ID: 'org.example.alerts',
    BUILD_NUMBER: '42',
    GOOGLE_MAPS_API_KEY: 'maps-key',
    IOS_CRITICAL_ALERTS: 'True',
  });

  expect(settings).toEqual({
    applicationId: 'org.example.alerts',
    buildNumber: 42,
    googleMapsApiKey: 'maps-key',
    hasCriticalAlertsEntitlement: true,
  });
});

it.each([
  ['APPLICATION_ID', 'org.example.my-app'],
  ['BUILD_NUMBER', '1.2'],
  ['IOS_CRITICAL_ALERTS', 'maybe'],
])('names %s when its value is "%s"', (name, value) => {
  expect(() => readBuildSettings({ [name]: value })).toThrow(name);
});
