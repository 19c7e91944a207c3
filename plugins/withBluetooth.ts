import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';
import { mergeManifestElements } from './mergeManifestElements';

const PERMISSIONS = [
  // Android 11 and earlier
  { $: { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' } },
  { $: { 'android:name': 'android.permission.BLUETOOTH_ADMIN', 'android:maxSdkVersion': '30' } },
  // Android 12 and later. Without neverForLocation, a scan also needs the location permission.
  {
    $: {
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'android:usesPermissionFlags': 'neverForLocation',
    },
  },
  { $: { 'android:name': 'android.permission.BLUETOOTH_CONNECT' } },
  { $: { 'android:name': 'android.permission.BLUETOOTH_ADVERTISE' } },
];

// Google Play infers required hardware from permissions. A phone without it still receives online alerts.
const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.bluetooth_le',
  'android.hardware.location',
].map((name) => ({ $: { 'android:name': name, 'android:required': 'false' as const } }));

/** Replaces the plugin of react-native-ble-plx, which omits advertising and makes Bluetooth mandatory. */
export function withBluetooth(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = mergeManifestElements(manifest['uses-permission'], PERMISSIONS);
    manifest['uses-feature'] = mergeManifestElements(manifest['uses-feature'], OPTIONAL_FEATURES);
    return modConfig;
  });
}
