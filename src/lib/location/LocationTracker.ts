import { z } from 'zod';
import type { Coordinates } from '../geo/coordinates';
import type { Settings } from '../settings/settings';
import type { Permissions } from '../system/DeviceAccess';
import type { ErrorReporter } from '../system/ErrorReporter';
import type { ReadonlyValue } from '../system/ObservableValue';
import type { PersistedValue, StorageFormat } from '../system/PersistedValue';
import type { LocationProvider } from './LocationProvider';

/** The last position is stored, because alerts can arrive before a new process gets its first one. */
export const LIVE_LOCATION_FORMAT: StorageFormat<Coordinates | null> = {
  key: 'liveLocation',
  version: 1,
  schema: z.object({ lat: z.number(), lon: z.number() }),
  defaultValue: null,
};

type TrackingMode = 'off' | 'foreground' | 'background';

interface LocationTrackerOptions {
  liveLocation: PersistedValue<Coordinates | null>;
  locationProvider: LocationProvider;
  settings: ReadonlyValue<Settings>;
  permissions: ReadonlyValue<Permissions>;
  errors: ErrorReporter;
}

/** Keeps `liveLocation` current while the setting and the permission allow it, and null otherwise. */
export class LocationTracker {
  /** Null until a mode has been applied successfully. */
  private appliedMode: TrackingMode | null = null;

  constructor(private readonly options: LocationTrackerOptions) {}

  start(): void {
    const { liveLocation, locationProvider, permissions, settings } = this.options;
    locationProvider.onLocation((location) => {
      if (this.selectMode() !== 'off') {
        void liveLocation.setValue(location);
      }
    });
    settings.onChange(() => this.updateTracking());
    permissions.onChange(() => this.updateTracking());
    this.updateTracking();
  }

  /** Also retries a mode that failed, as it does while location services are off. */
  updateTracking(): void {
    const { errors, liveLocation, locationProvider } = this.options;
    const mode = this.selectMode();
    if (mode === this.appliedMode) {
      return;
    }
    this.appliedMode = mode;
    if (mode === 'off') {
      void liveLocation.setValue(null);
    }
    const modeChange =
      mode === 'off'
        ? locationProvider.stopTracking()
        : locationProvider.startTracking({ inBackground: mode === 'background' });
    modeChange.catch((error: unknown) => {
      this.appliedMode = null;
      errors.logError(`set location tracking to ${mode}`, error);
    });
  }

  private selectMode(): TrackingMode {
    const { location, backgroundLocation } = this.options.permissions.getValue();
    if (!this.options.settings.getValue().useLiveLocation || location !== 'granted') {
      return 'off';
    }
    return backgroundLocation === 'granted' ? 'background' : 'foreground';
  }
}
