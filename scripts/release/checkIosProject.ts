import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { ALARM_SOUND_FILE } from '../../src/platform/notifications/alarmSound';

const EXPECTED_BACKGROUND_MODES = ['bluetooth-central', 'bluetooth-peripheral', 'location', 'processing'];

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSBluetoothAlwaysUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from a Release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

export function checkIosProject(projectDirectory: string): void {
  const readFile = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8');
  const infoPlist = plist.parse(readFile('Beaconline/Info.plist'));
  const entitlements = plist.parse(readFile('Beaconline/Beaconline.entitlements'));
  const usageDescriptionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageDescriptionKeys.sort(), EXPECTED_USAGE_DESCRIPTIONS);
  assert.deepEqual(infoPlist.UIBackgroundModes.sort(), EXPECTED_BACKGROUND_MODES);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Dark');
  assert.deepEqual(Object.keys(entitlements), ['com.apple.developer.usernotifications.time-sensitive']);
  assert.match(readFile('Beaconline/AppDelegate.swift'), /isExcludedFromBackupKey/);
  assert.ok(
    readFile('Beaconline.xcodeproj/project.pbxproj').includes(`${ALARM_SOUND_FILE} in Resources`),
    `${ALARM_SOUND_FILE} is not a resource of the Xcode project`,
  );
}
