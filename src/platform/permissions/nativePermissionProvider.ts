import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../../lib/system/PermissionProvider';
import { hasBuildFeature } from '../buildFeatures';
import { androidBluetoothPermission } from './androidBluetoothPermission';
import { iosBluetoothPermission } from './iosBluetoothPermission';
import type { SystemPermission } from './SystemPermission';

// Android 13 reports notifications as "denied" before the first prompt, so `canAskAgain` decides.
function parseResponse({ status, canAskAgain }: Location.PermissionResponse): PermissionStatus {
  if (status === Location.PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function requestNotificationPermission(): Promise<Location.PermissionResponse> {
  return Notifications.requestPermissionsAsync({
    android: {},
    ios: {
      allowAlert: true,
      allowSound: true,
      allowCriticalAlerts: hasBuildFeature('hasCriticalAlertsEntitlement'),
    },
  });
}

const PERMISSIONS: Record<PermissionName, SystemPermission> = {
  bluetooth: Platform.OS === 'ios' ? iosBluetoothPermission : androidBluetoothPermission,
  notifications: {
    getStatus: () => Notifications.getPermissionsAsync().then(parseResponse),
    request: () => requestNotificationPermission().then(parseResponse),
  },
  location: {
    getStatus: () => Location.getForegroundPermissionsAsync().then(parseResponse),
    request: () => Location.requestForegroundPermissionsAsync().then(parseResponse),
  },
  backgroundLocation: {
    getStatus: () => Location.getBackgroundPermissionsAsync().then(parseResponse),
    request: () => Location.requestBackgroundPermissionsAsync().then(parseResponse),
  },
};

export const nativePermissionProvider: PermissionProvider = {
  getStatus: (name) => PERMISSIONS[name].getStatus(),
  requestPermission: (name) => PERMISSIONS[name].request(),
};
