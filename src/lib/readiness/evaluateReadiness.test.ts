import { CATEGORIES } from '../alerts/alert';
import { evaluateReadiness, MAX_FEED_AGE_MS } from './evaluateReadiness';
import type { ReadinessInput } from './evaluateReadiness';
import type { Finding, FindingId } from './findings';

const LAST_SYNC_AT = '2027-03-01T09:00:00.000Z';

const READY_ANDROID = {
  platform: 'android',
  permissions: {
    notifications: 'granted',
    bluetooth: 'granted',
    location: 'granted',
    backgroundLocation: 'granted',
  },
  restrictions: {
    isDoNotDisturbBlocking: false,
    isAlarmMuted: false,
    isBatteryOptimized: false,
    isLocationOff: false,
  },
  meshStatus: { state: 'active' },
  isBackgroundServiceRunning: true,
  connectivity: { mode: 'online', isConnecting: false },
  settings: {
    homeLat: 0,
    homeLon: 0,
    useLiveLocation: true,
    categories: [...CATEGORIES],
    lastSyncAt: LAST_SYNC_AT,
  },
  nowMs: Date.parse(LAST_SYNC_AT),
} satisfies ReadinessInput;

const IPHONE = { platform: 'ios', isBackgroundServiceRunning: null } as const;

type MergedField = 'permissions' | 'restrictions' | 'settings';
type Overrides = Partial<Omit<ReadinessInput, MergedField>> & {
  [Field in MergedField]?: Partial<ReadinessInput[Field]>;
};

function listFindingIds(status: Finding['status'], overrides: Overrides = {}): FindingId[] {
  const { permissions, restrictions, settings } = overrides;
  const findings = evaluateReadiness({
    ...READY_ANDROID,
    ...overrides,
    permissions: { ...READY_ANDROID.permissions, ...permissions },
    restrictions: restrictions === null ? null : { ...READY_ANDROID.restrictions, ...restrictions },
    settings: { ...READY_ANDROID.settings, ...settings },
  });
  return findings.filter((finding) => finding.status === status).map(({ id }) => id);
}

it('passes every check on a ready Android phone', () => {
  const statuses = evaluateReadiness(READY_ANDROID).map(({ status }) => status);

  expect(statuses).toEqual(Array(8).fill('passed'));
});

it.each<[FindingId, Overrides]>([
  ['notificationsDenied', { permissions: { notifications: 'denied' } }],
  ['notificationsDenied', { permissions: { notifications: 'undetermined' } }],
  ['alarmMuted', { restrictions: { isAlarmMuted: true } }],
  ['restrictionsUnknown', { restrictions: null }],
  ['doNotDisturbBlocking', { restrictions: { isDoNotDisturbBlocking: true } }],
  ['criticalAlertsDenied', { ...IPHONE, restrictions: { isDoNotDisturbBlocking: true } }],
  ['serviceStopped', { isBackgroundServiceRunning: false }],
  ['batteryOptimized', { restrictions: { isBatteryOptimized: true } }],
  ['bluetoothDenied', { meshStatus: { state: 'unavailable', reason: 'denied' } }],
  ['bluetoothOff', { meshStatus: { state: 'unavailable', reason: 'off' } }],
  ['feedUnreachable', { connectivity: { mode: 'offline', isConnecting: false } }],
  ['feedUnreachable', { connectivity: { mode: 'mesh', isConnecting: false } }],
  ['feedStale', { settings: { lastSyncAt: null } }],
  ['feedStale', { nowMs: READY_ANDROID.nowMs + MAX_FEED_AGE_MS + 1 }],
  ['homeAreaMissing', { settings: { homeLat: null, homeLon: null } }],
  ['locationDenied', { permissions: { location: 'denied', backgroundLocation: 'denied' } }],
  ['backgroundLocationDenied', { permissions: { backgroundLocation: 'denied' } }],
  ['locationServicesOff', { restrictions: { isLocationOff: true } }],
])('fails with %s alone for %j', (expectedId, overrides) => {
  expect(listFindingIds('failed', overrides)).toEqual([expectedId]);
});

it.each<[FindingId, Overrides]>([
  ['bluetoothStarting', { meshStatus: { state: 'stopped' } }],
  ['bluetoothUnsupported', { meshStatus: { state: 'unavailable', reason: 'unsupported' } }],
  ['feedConnecting', { connectivity: { mode: 'offline', isConnecting: true } }],
  ['liveLocationOff', { settings: { useLiveLocation: false }, permissions: { location: 'denied' } }],
  [
    'locationServicesOffForBluetooth',
    { settings: { useLiveLocation: false }, restrictions: { isLocationOff: true } },
  ],
  ['categoriesOff', { settings: { categories: ['weather'] } }],
])('notes %s without a failure', (expectedId, overrides) => {
  expect(listFindingIds('note', overrides)).toEqual([expectedId]);
  expect(listFindingIds('failed', overrides)).toEqual([]);
});

it('accepts a feed of the maximum age', () => {
  expect(listFindingIds('passed', { nowMs: READY_ANDROID.nowMs + MAX_FEED_AGE_MS })).toContain('feedCurrent');
});

it('reports no sound setting while notifications are denied', () => {
  const failedIds = listFindingIds('failed', {
    permissions: { notifications: 'denied' },
    restrictions: { isAlarmMuted: true, isDoNotDisturbBlocking: true },
  });

  expect(failedIds).toEqual(['notificationsDenied']);
});

it('passes no check that depends on restrictions it could not read', () => {
  expect(listFindingIds('passed', { restrictions: null })).toEqual([
    'serviceRunning',
    'bluetoothOn',
    'feedCurrent',
    'homeAreaSet',
    'liveLocationOn',
  ]);
});

it('notes the limits of an iPhone', () => {
  expect(listFindingIds('note', IPHONE)).toEqual(['focusUnknown', 'iosBackgroundLimit']);
});

it('passes no Android check on an iPhone', () => {
  expect(listFindingIds('passed', IPHONE)).toEqual([
    'notificationsOn',
    'bluetoothOn',
    'feedCurrent',
    'homeAreaSet',
    'liveLocationOn',
  ]);
});

it('lists the most harmful failure first', () => {
  const failedIds = listFindingIds('failed', {
    settings: { homeLat: null },
    meshStatus: { state: 'unavailable', reason: 'off' },
    permissions: { notifications: 'denied' },
  });

  expect(failedIds).toEqual(['notificationsDenied', 'bluetoothOff', 'homeAreaMissing']);
});
