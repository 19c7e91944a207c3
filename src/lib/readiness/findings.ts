import type { PermissionName } from '../system/PermissionProvider';
import type { SystemSettingsPage } from '../system/SystemSettings';

export type Fix =
  | { type: 'grantPermission'; name: PermissionName }
  | { type: 'openSystemSettings'; page: SystemSettingsPage }
  | { type: 'openScreen'; screen: 'HomeArea' | 'Categories' }
  | { type: 'setLiveLocation'; isEnabled: boolean }
  | { type: 'startBackgroundService' | 'pullFeed' | 'readRestrictions' };

interface Outcome {
  /** A `note` is a limit of the phone, a choice of the user or a pending result. */
  status: 'failed' | 'note' | 'passed';
  /** The recommended one comes first. */
  fixes: readonly Fix[];
}

export interface Finding extends Outcome {
  id: FindingId;
}

const PASSED: Outcome = { status: 'passed', fixes: [] };

function createFailure(...fixes: [Fix, ...Fix[]]): Outcome {
  return { status: 'failed', fixes };
}

function createNote(...fixes: Fix[]): Outcome {
  return { status: 'note', fixes };
}

export const FINDINGS = {
  notificationsOn: PASSED,
  notificationsDenied: createFailure({ type: 'grantPermission', name: 'notifications' }),
  alarmMuted: createFailure({ type: 'openSystemSettings', page: 'notifications' }),
  restrictionsUnknown: createFailure({ type: 'readRestrictions' }),

  doNotDisturbBypassed: PASSED,
  doNotDisturbBlocking: createFailure({ type: 'openSystemSettings', page: 'doNotDisturb' }),
  criticalAlertsDenied: createFailure({ type: 'openSystemSettings', page: 'doNotDisturb' }),
  focusUnknown: createNote({ type: 'openSystemSettings', page: 'notifications' }),

  serviceRunning: PASSED,
  serviceStopped: createFailure({ type: 'startBackgroundService' }),
  iosBackgroundLimit: createNote({ type: 'openSystemSettings', page: 'app' }),

  batteryUnrestricted: PASSED,
  batteryOptimized: createFailure({ type: 'openSystemSettings', page: 'batteryOptimization' }),

  bluetoothOn: PASSED,
  bluetoothStarting: createNote(),
  bluetoothDenied: createFailure({ type: 'grantPermission', name: 'bluetooth' }),
  bluetoothOff: createFailure({ type: 'openSystemSettings', page: 'bluetooth' }),
  bluetoothUnsupported: createNote(),

  feedCurrent: PASSED,
  feedConnecting: createNote(),
  feedUnreachable: createFailure({ type: 'pullFeed' }),
  feedStale: createFailure({ type: 'pullFeed' }),

  homeAreaSet: PASSED,
  homeAreaMissing: createFailure({ type: 'openScreen', screen: 'HomeArea' }),

  liveLocationOn: PASSED,
  liveLocationOff: createNote({ type: 'setLiveLocation', isEnabled: true }),
  // The second fix ends the warning for a user who does not want to share a location.
  locationDenied: createFailure(
    { type: 'grantPermission', name: 'location' },
    { type: 'setLiveLocation', isEnabled: false },
  ),
  backgroundLocationDenied: createFailure({ type: 'grantPermission', name: 'backgroundLocation' }),
  locationServicesOff: createFailure({ type: 'openSystemSettings', page: 'location' }),
  locationServicesOffForBluetooth: createNote({ type: 'openSystemSettings', page: 'location' }),

  categoriesOff: createNote({ type: 'openScreen', screen: 'Categories' }),
} satisfies Record<string, Outcome>;

export type FindingId = keyof typeof FINDINGS;
