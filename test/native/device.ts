// Native modules that need no more than a value or a call record.
import { randomFillSync, randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid } from 'react-native';
import { installExpoModule } from './installExpoModule';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

export const appConfig = {
  version: '1.0.0',
  scheme: 'beaconline',
  android: { package: 'org.beaconline.app' },
  extra: { buildFeatures: { hasCriticalAlertsEntitlement: false, hasGoogleMapsApiKey: false } },
};
installExpoModule('ExponentConstants', { executionEnvironment: 'bare', manifest: appConfig });

installExpoModule('ExpoCrypto', { getRandomValues: randomFillSync, randomUUID });

export const batteryModule = installExpoModule('ExpoBattery', {
  isBatteryOptimizationEnabledAsync: jest.fn(),
});
export const intentLauncherModule = installExpoModule('ExpoIntentLauncher', { startActivity: jest.fn() });
export const networkModule = installExpoModule('ExpoNetwork', { getNetworkStateAsync: jest.fn() });

const keychainItems = new Map<string, string>();
export const secureStoreModule = installExpoModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key: string) => keychainItems.get(key) ?? null,
  setValueWithKeyAsync: jest.fn(async (value: string, key: string) => void keychainItems.set(key, value)),
  deleteValueWithKeyAsync: async (key: string) => void keychainItems.delete(key),
});

export const grantedAndroidPermissions = new Set<string>();
jest
  .spyOn(PermissionsAndroid, 'check')
  .mockImplementation(async (name) => grantedAndroidPermissions.has(name));

export function answerAndroidPrompt(result: 'granted' | 'denied' | 'never_ask_again'): void {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async (names) => {
    if (result === 'granted') {
      names.forEach((name) => grantedAndroidPermissions.add(name));
    }
    return Object.fromEntries(names.map((name) => [name, result]));
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  appConfig.extra.buildFeatures.hasCriticalAlertsEntitlement = false;
  batteryModule.isBatteryOptimizationEnabledAsync.mockResolvedValue(false);
  networkModule.getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true });
  keychainItems.clear();
  grantedAndroidPermissions.clear();
  await AsyncStorage.clear();
});
