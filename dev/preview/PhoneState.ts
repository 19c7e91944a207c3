import type { AppInfo } from '../../src/bootstrap/AppDependencies';
import type { Coordinates } from '../../src/lib/geo/coordinates';
import type { LocalNotification } from '../../src/lib/notifications/Notifier';
import type { PermissionName, PermissionStatus } from '../../src/lib/system/PermissionProvider';
import type { SystemRestrictions } from '../../src/lib/system/SystemSettings';

/** The hardware and operating system of a simulated phone. */
export interface PhoneState {
  // These three are read once, at launch.
  platform: AppInfo['platform'];
  fontScale: number;
  /** Phones in range, besides the other tabs, that link but never answer. */
  silentPeerCount: number;

  isNetworkOn: boolean;
  isBluetoothOn: boolean;
  isPushRegistrationFailing: boolean;
  isBackgroundServiceBlocked: boolean;
  permissions: Record<PermissionName, PermissionStatus>;
  /** How the simulated user answers a permission prompt. */
  promptResponse: 'granted' | 'denied';
  restrictions: SystemRestrictions;
  /** Null while the phone has no position fix. A request for the position waits for one. */
  location: Coordinates | null;
  notifications: LocalNotification[];
}

export const LOCATIONS = {
  'San Francisco': { lat: 37.7586, lon: -122.4859 },
  Oakland: { lat: 37.8044, lon: -122.2712 },
  'San Luis Obispo': { lat: 35.2828, lon: -120.6596 },
  Wellington: { lat: -41.2866, lon: 174.7756 },
} satisfies Record<string, Coordinates>;

export function createPermissions(status: PermissionStatus): PhoneState['permissions'] {
  return { notifications: status, bluetooth: status, location: status, backgroundLocation: status };
}

export const INITIAL_PHONE_STATE: PhoneState = {
  platform: 'android',
  fontScale: 1,
  silentPeerCount: 0,
  isNetworkOn: true,
  isBluetoothOn: true,
  isPushRegistrationFailing: false,
  isBackgroundServiceBlocked: false,
  permissions: createPermissions('undetermined'),
  promptResponse: 'granted',
  restrictions: {
    isDoNotDisturbBlocking: false,
    isAlarmMuted: false,
    isBatteryOptimized: false,
    isLocationOff: false,
  },
  location: LOCATIONS['San Francisco'],
  notifications: [],
};

/** All tabs share one localStorage, so each key starts with the phone's name. */
export function getStorageKey(deviceName: string, key: string): string {
  return `${deviceName}/${key}`;
}
