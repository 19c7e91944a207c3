import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import { mergeManifestElements } from './mergeManifestElements';

// FOREGROUND_SERVICE_LOCATION is absent because the service takes that type only before Android 12.
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  'android.permission.WAKE_LOCK',
];

const SERVICE = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:exported': 'false' as const,
    'android:foregroundServiceType': 'connectedDevice|location|specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value': 'Keeps a connection to the alert server open to deliver emergency warnings at once.',
      },
    },
  ],
};

/** Declares every type that `AndroidForegroundService` can start the service with. */
export function withForegroundService(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.service = mergeManifestElements(application.service, [SERVICE]);
    return modConfig;
  });
}
