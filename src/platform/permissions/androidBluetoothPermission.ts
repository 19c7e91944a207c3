import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid } from 'react-native';
import type { Permission } from 'react-native';
import { ANDROID_12_API_LEVEL, getAndroidApiLevel } from '../androidApiLevel';
import type { SystemPermission } from './SystemPermission';

// Android reveals that it will not prompt again only in the result of a request.
const BLOCKED_STORAGE_KEY = 'bluetoothPermission.isBlocked';

function listRequiredPermissions(): Permission[] {
  // Before Android 12, scanning needs the location permission and the rest is granted at installation.
  return getAndroidApiLevel() < ANDROID_12_API_LEVEL
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
        'android.permission.BLUETOOTH_ADVERTISE',
      ];
}

export const androidBluetoothPermission: SystemPermission = {
  async getStatus() {
    const checks = listRequiredPermissions().map((permission) => PermissionsAndroid.check(permission));
    if ((await Promise.all(checks)).every(Boolean)) {
      return 'granted';
    }
    return (await AsyncStorage.getItem(BLOCKED_STORAGE_KEY)) === 'true' ? 'denied' : 'undetermined';
  },

  async request() {
    const results = await PermissionsAndroid.requestMultiple(listRequiredPermissions());
    const isBlocked = Object.values(results).includes('never_ask_again');
    await AsyncStorage.setItem(BLOCKED_STORAGE_KEY, String(isBlocked));
    return androidBluetoothPermission.getStatus();
  },
};
