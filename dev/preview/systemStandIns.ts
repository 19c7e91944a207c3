import type { Coordinates } from '../../src/lib/geo/coordinates';
import type { AppStateMonitor } from '../../src/lib/system/AppStateMonitor';
import type { BackgroundService } from '../../src/lib/system/BackgroundService';
import type { NetworkMonitor } from '../../src/lib/system/NetworkMonitor';
import type { PermissionProvider } from '../../src/lib/system/PermissionProvider';
import type { SystemSettings, SystemSettingsPage } from '../../src/lib/system/SystemSettings';
import { FakeBackgroundService } from '../../test/engine/fakes/FakeBackgroundService';
import { FakeLocationProvider } from '../../test/engine/fakes/FakeLocationProvider';
import { subscribeToField } from './createPhoneStore';
import type { PhoneStore } from './createPhoneStore';
import { createPermissions } from './PhoneState';
import type { PhoneState } from './PhoneState';

export function createNetworkMonitor(store: PhoneStore): NetworkMonitor {
  return {
    isConnected: async () => store.getState().isNetworkOn,
    onChange: (listener) => subscribeToField(store, 'isNetworkOn', listener),
  };
}

export function createPermissionProvider(store: PhoneStore): PermissionProvider {
  return {
    getStatus: async (name) => store.getState().permissions[name],
    async requestPermission(name) {
      const { permissions, promptResponse } = store.getState();
      if (permissions[name] === 'undetermined') {
        store.setState({ permissions: { ...permissions, [name]: promptResponse } });
      }
      return store.getState().permissions[name];
    },
  };
}

/** A user changes permissions and restrictions outside the app, so each change is a trip to the background. */
export function createAppStateMonitor(store: PhoneStore): AppStateMonitor {
  return {
    isForeground: () => true,
    onChange: (listener) =>
      store.subscribe(({ permissions, restrictions }, previousState) => {
        if (permissions !== previousState.permissions || restrictions !== previousState.restrictions) {
          listener(false);
          listener(true);
        }
      }),
  };
}

/** What a cooperative user changes on a page of the system settings. */
function getSettingsChange(page: SystemSettingsPage, state: PhoneState): Partial<PhoneState> {
  const { permissions, restrictions } = state;
  switch (page) {
    case 'app':
      return { permissions: createPermissions('granted') };
    case 'notifications':
      return {
        permissions: { ...permissions, notifications: 'granted' },
        restrictions: { ...restrictions, isAlarmMuted: false },
      };
    case 'doNotDisturb':
      return { restrictions: { ...restrictions, isDoNotDisturbBlocking: false } };
    case 'batteryOptimization':
      return { restrictions: { ...restrictions, isBatteryOptimized: false } };
    case 'location':
      return { restrictions: { ...restrictions, isLocationOff: false } };
    case 'bluetooth':
      return { isBluetoothOn: true };
  }
}

export function createSystemSettings(store: PhoneStore): SystemSettings {
  return {
    getRestrictions: async () => store.getState().restrictions,
    openPage: async (page) => store.setState((state) => getSettingsChange(page, state)),
  };
}

export class PreviewLocationProvider extends FakeLocationProvider {
  constructor(private readonly store: PhoneStore) {
    super();
    this.setLocation(store.getState().location);
    subscribeToField(store, 'location', (location) => this.setLocation(location));
  }

  override async getCurrentLocation(): Promise<Coordinates> {
    const { location, permissions, restrictions } = this.store.getState();
    if (permissions.location !== 'granted' || restrictions.isLocationOff) {
      throw new Error('The location permission is missing, or location services are off');
    }
    return (
      location ??
      new Promise((resolve) => subscribeToField(this.store, 'location', (fix) => fix && resolve(fix)))
    );
  }
}

export function createBackgroundService(store: PhoneStore): BackgroundService {
  const service = new FakeBackgroundService();
  service.canStart = !store.getState().isBackgroundServiceBlocked;
  subscribeToField(store, 'isBackgroundServiceBlocked', (isBlocked) => (service.canStart = !isBlocked));
  return service;
}
