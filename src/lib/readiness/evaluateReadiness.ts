import { CATEGORIES } from '../alerts/alert';
import type { MeshStatus } from '../mesh/MeshTransport';
import { getHomePoint } from '../settings/settings';
import type { Settings } from '../settings/settings';
import type { ConnectivityStatus } from '../sync/Connectivity';
import type { Permissions } from '../system/DeviceAccess';
import { HOUR_MS } from '../system/durations';
import type { SystemRestrictions } from '../system/SystemSettings';
import { FINDINGS } from './findings';
import type { Finding, FindingId } from './findings';

/** A subscribed phone pulls the feed at least with each key refresh, which is due after 24 h. */
export const MAX_FEED_AGE_MS = 25 * HOUR_MS;

export interface ReadinessInput {
  platform: 'android' | 'ios';
  permissions: Permissions;
  restrictions: SystemRestrictions | null;
  meshStatus: MeshStatus;
  isBackgroundServiceRunning: boolean | null;
  connectivity: Pick<ConnectivityStatus, 'mode' | 'isConnecting'>;
  settings: Pick<Settings, 'homeLat' | 'homeLon' | 'useLiveLocation' | 'categories' | 'lastSyncAt'>;
  nowMs: number;
}

/** Returns null when the check does not apply, or when another check reports the cause. */
type Check = (input: ReadinessInput) => FindingId | null;

const checkNotifications: Check = ({ permissions, restrictions }) => {
  if (permissions.notifications !== 'granted') {
    return 'notificationsDenied';
  }
  if (restrictions === null) {
    return 'restrictionsUnknown';
  }
  return restrictions.isAlarmMuted ? 'alarmMuted' : 'notificationsOn';
};

const checkDoNotDisturb: Check = ({ permissions, platform, restrictions }) => {
  if (permissions.notifications !== 'granted' || restrictions === null) {
    return null;
  }
  // iOS reports only a refusal of Critical Alerts, so the absence of one proves nothing.
  if (platform === 'ios') {
    return restrictions.isDoNotDisturbBlocking ? 'criticalAlertsDenied' : 'focusUnknown';
  }
  return restrictions.isDoNotDisturbBlocking ? 'doNotDisturbBlocking' : 'doNotDisturbBypassed';
};

const checkBackgroundExecution: Check = ({ isBackgroundServiceRunning, platform }) => {
  if (platform === 'ios') {
    return 'iosBackgroundLimit';
  }
  return isBackgroundServiceRunning ? 'serviceRunning' : 'serviceStopped';
};

const checkBatteryOptimization: Check = ({ platform, restrictions }) => {
  if (platform === 'ios' || restrictions === null) {
    return null;
  }
  return restrictions.isBatteryOptimized ? 'batteryOptimized' : 'batteryUnrestricted';
};

const checkBluetooth: Check = ({ meshStatus }) => {
  switch (meshStatus.state) {
    case 'active':
      return 'bluetoothOn';
    case 'stopped':
      return 'bluetoothStarting';
    case 'unavailable':
      return (
        { denied: 'bluetoothDenied', off: 'bluetoothOff', unsupported: 'bluetoothUnsupported' } as const
      )[meshStatus.reason];
  }
};

const checkFeed: Check = ({ connectivity, nowMs, settings: { lastSyncAt } }) => {
  if (connectivity.isConnecting) {
    return 'feedConnecting';
  }
  if (connectivity.mode !== 'online') {
    return 'feedUnreachable';
  }
  const isCurrent = lastSyncAt !== null && nowMs - Date.parse(lastSyncAt) <= MAX_FEED_AGE_MS;
  return isCurrent ? 'feedCurrent' : 'feedStale';
};

const checkHomeArea: Check = ({ settings }) => (getHomePoint(settings) ? 'homeAreaSet' : 'homeAreaMissing');

const checkLiveLocation: Check = ({ permissions, platform, restrictions, settings }) => {
  // Android 11 and earlier return no Bluetooth scan results while location services are off.
  if (restrictions?.isLocationOff && (settings.useLiveLocation || platform === 'android')) {
    return settings.useLiveLocation ? 'locationServicesOff' : 'locationServicesOffForBluetooth';
  }
  if (!settings.useLiveLocation) {
    return 'liveLocationOff';
  }
  if (permissions.location !== 'granted') {
    return 'locationDenied';
  }
  return permissions.backgroundLocation === 'granted' ? 'liveLocationOn' : 'backgroundLocationDenied';
};

const checkCategories: Check = ({ settings }) =>
  CATEGORIES.every((category) => settings.categories.includes(category)) ? null : 'categoriesOff';

/** In descending order of the harm that a failure does. */
const CHECKS = [
  checkNotifications,
  checkDoNotDisturb,
  checkBackgroundExecution,
  checkBatteryOptimization,
  checkBluetooth,
  checkFeed,
  checkHomeArea,
  checkLiveLocation,
  checkCategories,
];

export function evaluateReadiness(input: ReadinessInput): Finding[] {
  return CHECKS.flatMap((runCheck) => {
    const id = runCheck(input);
    return id === null ? [] : [{ id, ...FINDINGS[id] }];
  });
}
