// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { BLOCKED_ANDROID_PERMISSIONS } from './plugins/blockedAndroidPermissions';
import { readBuildSettings } from './plugins/readBuildSettings';
import { withBluetooth } from './plugins/withBluetooth';
import { withForegroundService } from './plugins/withForegroundService';
import { withoutDocumentBackup } from './plugins/withoutDocumentBackup';
import { withoutUnusedIosCapabilities } from './plugins/withoutUnusedIosCapabilities';
import { colors } from './src/design-system/colors';
import type { BuildFeatures } from './src/platform/buildFeatures';
import { readServerSettings } from './src/platform/serverSettings';

const ANDROID_8_API_LEVEL = 26;

const USAGE_DESCRIPTIONS = {
  bluetooth: 'Beaconline passes emergency alerts between nearby phones when the network is down.',
  location: 'Beaconline shows the alerts for where you are. Your location never leaves this phone.',
  backgroundLocation:
    'Beaconline warns you when you enter the area of an alert, even while the app is closed. Your location never leaves this phone.',
  // expo-location links Core Motion, and the App Store rejects such a binary without this string.
  motion: 'Beaconline does not use motion data.',
};

interface AppVariant {
  name: string;
  applicationId: string;
  /** Absolute unless this is the project root: prebuild resolves icon paths against the working directory. */
  repositoryRoot: string;
}

/** The configuration that the release build and the development build share. */
export function createAppConfig({ name, applicationId, repositoryRoot }: AppVariant): ExpoConfig {
  const { buildNumber, googleMapsApiKey, hasCriticalAlertsEntitlement } = readBuildSettings(process.env);
  const buildFeatures: BuildFeatures = {
    hasCriticalAlertsEntitlement,
    hasGoogleMapsApiKey: googleMapsApiKey !== undefined,
  };
  const assetDirectory = `${repositoryRoot}/assets`;

  const config: ExpoConfig = {
    name,
    slug: 'beaconline',
    scheme: 'beaconline',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    icon: `${assetDirectory}/images/icon.png`,
    extra: { buildFeatures },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/images/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/images/monochrome-icon.png`,
        backgroundColor: colors.background,
      },
      permissions: ['android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      infoPlist: {
        NSBluetoothAlwaysUsageDescription: USAGE_DESCRIPTIONS.bluetooth,
        UIBackgroundModes: ['bluetooth-central', 'bluetooth-peripheral'],
      },
      entitlements: {
        'com.apple.developer.usernotifications.time-sensitive': true,
        ...(hasCriticalAlertsEntitlement && {
          'com.apple.developer.usernotifications.critical-alerts': true,
        }),
      },
    },
    plugins: [
      'expo-background-task',
      ['expo-build-properties', { android: { minSdkVersion: ANDROID_8_API_LEVEL } }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: USAGE_DESCRIPTIONS.location,
          locationAlwaysAndWhenInUsePermission: USAGE_DESCRIPTIONS.backgroundLocation,
          locationAlwaysPermission: false,
          motionUsagePermission: USAGE_DESCRIPTIONS.motion,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: false,
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/images/notification-icon.png`,
          color: colors.accent,
          sounds: [`${assetDirectory}/sounds/alarm.wav`],
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/images/splash-icon.png`,
          imageWidth: 200,
          backgroundColor: colors.background,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
  };

  // Mods run in reverse order of registration, so these run after those of the plugins listed above.
  return [withBluetooth, withForegroundService, withoutDocumentBackup, withoutUnusedIosCapabilities].reduce(
    (pluginInput, applyPlugin) => applyPlugin(pluginInput),
    config,
  );
}

export default function createReleaseConfig(): ExpoConfig {
  // Every command that builds a release bundle sets NODE_ENV. `expo install` and `expo prebuild` need no server.
  if (process.env.NODE_ENV === 'production') {
    readServerSettings();
  }
  const { applicationId } = readBuildSettings(process.env);
  return createAppConfig({ name: 'Beaconline', applicationId, repositoryRoot: '.' });
}
