import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { ALARM_SOUND_FILE } from '../../src/platform/notifications/alarmSound';
import { listAutolinkedPackages } from './listAutolinkedPackages';
import { REPOSITORY_ROOT } from './runTool';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

// docs/platforms.md gives the reason for each.
const EXPECTED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_ADVERTISE',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

// Native code looks these up by name at run time.
const EXPECTED_RESOURCES = [`raw/${ALARM_SOUND_FILE}`, 'drawable-xxhdpi/notification_icon.png'];

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const appManifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));

  assert.deepEqual(mergePermissions([appManifest, ...(await readLibraryManifests())]), EXPECTED_PERMISSIONS);
  checkBluetoothDeclarations(appManifest);
  checkForegroundService(appManifest);
  assert.equal(getMainApplicationOrThrow(appManifest).$['android:allowBackup'], 'false');
  assert.match(
    readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8'),
    /^android\.minSdkVersion=26$/m,
  );
  for (const resource of EXPECTED_RESOURCES) {
    assert.ok(existsSync(path.join(mainDirectory, 'res', resource)), `The resource ${resource} is missing`);
  }
}

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const manifestPaths = listAutolinkedPackages('android')
    .map((name) => path.join(REPOSITORY_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

/** Returns the sorted names that Gradle's manifest merger would keep. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(permissions.map(({ $ }) => $['android:name']));
  for (const { $ } of permissions) {
    if ($['tools:node'] === 'remove') {
      names.delete($['android:name']);
    }
  }
  return [...names].sort();
}

function checkBluetoothDeclarations({ manifest }: AndroidManifest): void {
  const getAttributes = (name: string): Record<string, string | undefined> | undefined =>
    manifest['uses-permission']?.find(({ $ }) => $['android:name'] === `android.permission.${name}`)?.$;
  assert.equal(getAttributes('BLUETOOTH_SCAN')?.['android:usesPermissionFlags'], 'neverForLocation');
  assert.equal(getAttributes('BLUETOOTH')?.['android:maxSdkVersion'], '30');
  assert.equal(getAttributes('BLUETOOTH_ADMIN')?.['android:maxSdkVersion'], '30');
  const requiredFeatures = manifest['uses-feature']?.filter(({ $ }) => $['android:required'] !== 'false');
  assert.deepEqual(requiredFeatures, []);
}

function checkForegroundService(appManifest: AndroidManifest): void {
  const [service] = getMainApplicationOrThrow(appManifest).service ?? [];
  assert.deepEqual(
    { ...service?.$ },
    {
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:exported': 'false',
      'android:foregroundServiceType': 'connectedDevice|location|specialUse',
    },
  );
  assert.match(JSON.stringify(service), /android\.app\.PROPERTY_SPECIAL_USE_FGS_SUBTYPE/);
}
