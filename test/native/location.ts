import type { Coordinates } from '../../src/lib/geo/coordinates';
import { installExpoModule } from './installExpoModule';
import { registeredTasks } from './taskManager';

const UNDETERMINED_PERMISSION = { status: 'undetermined', granted: false, canAskAgain: true };

export const locationWatchIds = new Set<number>();

export const locationModule = installExpoModule('ExpoLocation', {
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionImplAsync: async (watchId: number) => void locationWatchIds.add(watchId),
  removeWatchAsync: async (watchId: number) => void locationWatchIds.delete(watchId),
  startLocationUpdatesAsync: async (taskName: string, options: unknown) =>
    void registeredTasks.set(taskName, { type: 'location', options }),
  hasStartedLocationUpdatesAsync: async (taskName: string) => registeredTasks.has(taskName),
  async stopLocationUpdatesAsync(taskName: string) {
    if (!registeredTasks.delete(taskName)) {
      throw new Error(`Task '${taskName}' not found`);
    }
  },
});

export function createLocationFix({ lat, lon }: Coordinates, timestamp = 1) {
  return { timestamp, coords: { latitude: lat, longitude: lon, accuracy: 65, altitude: null } };
}

export function emitWatchedLocation(coordinates: Coordinates): void {
  locationWatchIds.forEach((watchId) =>
    locationModule.emit('Expo.locationChanged', { watchId, location: createLocationFix(coordinates) }),
  );
}

beforeEach(() => {
  locationWatchIds.clear();
  locationModule.hasServicesEnabledAsync.mockResolvedValue(true);
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED_PERMISSION);
  locationModule.getBackgroundPermissionsAsync.mockResolvedValue(UNDETERMINED_PERMISSION);
  locationModule.getLastKnownPositionAsync.mockResolvedValue(null);
});
