import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { AppDependencies } from '../bootstrap/AppDependencies';
import { createHttpClient } from '../lib/api/createHttpClient';
import { BleMeshTransport } from '../lib/mesh/ble/BleMeshTransport';
import { WebSocketPushChannel } from '../lib/sync/WebSocketPushChannel';
import { AndroidForegroundService } from './AndroidForegroundService';
import { NativeBleCentral } from './ble/NativeBleCentral';
import { NativeBlePeripheral } from './ble/NativeBlePeripheral';
import { hasBuildFeature } from './buildFeatures';
import { nativeAppStateMonitor } from './nativeAppStateMonitor';
import { nativeClock } from './nativeClock';
import { NativeLocationProvider } from './NativeLocationProvider';
import { nativeNetworkMonitor } from './nativeNetworkMonitor';
import { nativeRandom } from './nativeRandom';
import { NativeTaskScheduler } from './NativeTaskScheduler';
import { NativeTileMap } from './NativeTileMap';
import { NativeNotifier } from './notifications/NativeNotifier';
import { nativePermissionProvider } from './permissions/nativePermissionProvider';
import type { ServerSettings } from './serverSettings';
import { androidSystemSettings } from './settings/androidSystemSettings';
import { iosSystemSettings } from './settings/iosSystemSettings';
import { nativeSecureStorage } from './storage/nativeSecureStorage';
import { openAppDatabase } from './storage/openAppDatabase';
import { openGeodataDatabase } from './storage/openGeodataDatabase';
import { AndroidDateTimePicker } from './views/AndroidDateTimePicker';
import { IosDateTimePicker } from './views/IosDateTimePicker';

function logError(operation: string, error: unknown): void {
  console.error(`Failed to ${operation}`, error);
}

/** Call synchronously from an entry point: some adapters define the tasks that the OS launches the process for. */
export function createNativeDependencies({ apiUrl, authorityPublicKey }: ServerSettings): AppDependencies {
  const isIos = Platform.OS === 'ios';
  const backgroundTaskScheduler = new NativeTaskScheduler(logError);
  return {
    authorityPublicKey,
    httpClient: createHttpClient(apiUrl),
    createPushChannel: (options) => new WebSocketPushChannel(options),
    meshTransport: new BleMeshTransport({
      central: new NativeBleCentral(logError),
      peripheral: new NativeBlePeripheral(),
      clock: nativeClock,
      random: nativeRandom,
      logError,
    }),
    openDatabase: openAppDatabase,
    openGeodataDatabase,
    settingsStorage: AsyncStorage,
    secureStorage: nativeSecureStorage,
    notifier: new NativeNotifier(logError),
    locationProvider: new NativeLocationProvider({
      runBackgroundTask: () => backgroundTaskScheduler.runTask(),
      logError,
    }),
    permissionProvider: nativePermissionProvider,
    networkMonitor: nativeNetworkMonitor,
    appStateMonitor: nativeAppStateMonitor,
    systemSettings: isIos ? iosSystemSettings : androidSystemSettings,
    backgroundService: isIos ? null : new AndroidForegroundService(nativePermissionProvider),
    backgroundTaskScheduler,
    clock: nativeClock,
    random: nativeRandom,
    logError,
    appInfo: { version: Constants.expoConfig?.version ?? 'unknown', platform: isIos ? 'ios' : 'android' },
    views: {
      // Google Maps crashes the app when it has no key. Apple Maps needs none.
      TileMap: isIos || hasBuildFeature('hasGoogleMapsApiKey') ? NativeTileMap : null,
      DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    },
    restartApp: () => void reloadAppAsync(),
  };
}
