import { createNanoEvents } from 'nanoevents';
import type { Coordinates } from '../../../src/lib/geo/coordinates';
import type { LocationProvider } from '../../../src/lib/location/LocationProvider';
import type { Unsubscribe } from '../../../src/lib/system/events';

export class FakeLocationProvider implements LocationProvider {
  readonly events = createNanoEvents<{ location: (location: Coordinates) => void }>();
  /** Null while tracking is off. */
  trackingOptions: { inBackground: boolean } | null = null;
  private location: Coordinates | null = null;

  /** Null stands for a phone with no position fix. */
  setLocation(location: Coordinates | null): void {
    this.location = location;
    if (location && this.trackingOptions) {
      this.events.emit('location', location);
    }
  }

  async getCurrentLocation(): Promise<Coordinates> {
    if (!this.location) {
      throw new Error('no position fix is available');
    }
    return this.location;
  }

  async startTracking(options: { inBackground: boolean }): Promise<void> {
    this.trackingOptions = options;
    this.setLocation(this.location);
  }

  async stopTracking(): Promise<void> {
    this.trackingOptions = null;
  }

  onLocation(listener: (location: Coordinates) => void): Unsubscribe {
    return this.events.on('location', listener);
  }
}
