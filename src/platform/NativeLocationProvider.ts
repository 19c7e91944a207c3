import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createNanoEvents } from 'nanoevents';
import type { Coordinates } from '../lib/geo/coordinates';
import type { LocationProvider } from '../lib/location/LocationProvider';
import { HOUR_MS, MINUTE_MS } from '../lib/system/durations';
import type { ReportError, Unsubscribe } from '../lib/system/events';
import { nativeAppStateMonitor } from './nativeAppStateMonitor';
import { SerialQueue } from './SerialQueue';

const TASK_NAME = 'track-location';
const MAX_CACHED_LOCATION_AGE_MS = HOUR_MS;

// Balanced accuracy uses Wi-Fi and cell towers. 250 m is a quarter of the smallest home radius.
const TRACKING_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 250,
  timeInterval: 2 * MINUTE_MS,
  mayShowUserSettingsDialog: false,
};

interface LocationProviderOptions {
  /** Resolves once the engine has started and has shown its pending notifications. */
  runBackgroundTask: () => Promise<unknown>;
  logError: ReportError;
}

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export class NativeLocationProvider implements LocationProvider {
  private readonly events = createNanoEvents<{ location: (location: Coordinates) => void }>();
  private readonly trackingQueue = new SerialQueue();
  private foregroundWatch: Location.LocationSubscription | null = null;
  private newestFix: Location.LocationObject | null = null;
  private hasTaskRun = false;

  /** Construct synchronously at start-up: the OS can launch the process to deliver a location. */
  constructor(private readonly options: LocationProviderOptions) {
    defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
      if (error) {
        options.logError('receive a background location', error);
        return;
      }
      await this.handleBackgroundFixes(data.locations);
    });
  }

  async getCurrentLocation(): Promise<Coordinates> {
    // High accuracy enables GPS, the only source that works without a network.
    return getCoordinates(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  }

  startTracking({ inBackground }: { inBackground: boolean }): Promise<void> {
    return this.trackingQueue.run(async () => {
      if (inBackground) {
        await Location.startLocationUpdatesAsync(TASK_NAME, TRACKING_OPTIONS);
        this.stopForegroundWatch();
      } else {
        await this.stopBackgroundUpdates();
        this.foregroundWatch ??= await Location.watchPositionAsync(TRACKING_OPTIONS, (fix) =>
          this.publishFix(fix),
        );
      }
      // Updates that an earlier process started deliver nothing until the phone moves.
      const cachedFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_LOCATION_AGE_MS });
      if (cachedFix) {
        this.publishFix(cachedFix);
      }
    });
  }

  stopTracking(): Promise<void> {
    return this.trackingQueue.run(async () => {
      this.stopForegroundWatch();
      await this.stopBackgroundUpdates();
      this.newestFix = null;
    });
  }

  onLocation(listener: (location: Coordinates) => void): Unsubscribe {
    if (this.newestFix) {
      listener(getCoordinates(this.newestFix));
    }
    return this.events.on('location', listener);
  }

  private async handleBackgroundFixes(fixes: Location.LocationObject[]): Promise<void> {
    const isBackgroundLaunch = !this.hasTaskRun && !nativeAppStateMonitor.isForeground();
    this.hasTaskRun = true;
    fixes.forEach((fix) => this.publishFix(fix));
    // The OS suspends or destroys the runtime when this task ends, and the engine may still be starting.
    if (isBackgroundLaunch) {
      await this.options.runBackgroundTask();
    }
  }

  private publishFix(fix: Location.LocationObject): void {
    if (this.newestFix?.timestamp !== fix.timestamp) {
      this.newestFix = fix;
      this.events.emit('location', getCoordinates(fix));
    }
  }

  private stopForegroundWatch(): void {
    this.foregroundWatch?.remove();
    this.foregroundWatch = null;
  }

  private async stopBackgroundUpdates(): Promise<void> {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  }
}
