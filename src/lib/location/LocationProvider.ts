import type { Coordinates } from '../geo/coordinates';
import type { Unsubscribe } from '../system/events';

export interface LocationProvider {
  /** Rejects when the permission is missing or location services are off. */
  getCurrentLocation(): Promise<Coordinates>;
  /** Starts low-power updates, or changes the options of running ones. */
  startTracking(options: { inBackground: boolean }): Promise<void>;
  /** Also ends background updates that an earlier process started. */
  stopTracking(): Promise<void>;
  onLocation(listener: (location: Coordinates) => void): Unsubscribe;
}
