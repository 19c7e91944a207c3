import { createNanoEvents } from 'nanoevents';
import type { SettingsValue } from '../settings/settings';
import type { Clock } from './Clock';
import { SECOND_MS } from './durations';

// Smaller errors do not matter to an alert, and the Date header has a resolution of one second.
const OFFSET_TOLERANCE_MS = 15 * SECOND_MS;

/** The phone's time, corrected by the last known offset to the server's clock. */
export class ServerClock {
  readonly events = createNanoEvents<{ correction: (differenceMs: number) => void }>();

  constructor(
    private readonly clock: Clock,
    private readonly settings: SettingsValue,
  ) {}

  getTimeMs(): number {
    return this.clock.getTimeMs() + this.settings.getValue().clockOffsetMs;
  }

  /** A time that has certainly passed, even if the phone's clock has jumped ahead since the last feed pull. */
  getConfirmedTimeMs(): number {
    const { lastSyncAt } = this.settings.getValue();
    return lastSyncAt === null ? 0 : Math.min(Date.parse(lastSyncAt), this.getTimeMs());
  }

  /** `serverTimeMs` is up to `roundTripMs` old, which is hours if the app was suspended during the request. */
  recordServerTime(serverTimeMs: number, roundTripMs: number): void {
    const differenceMs = serverTimeMs - this.getTimeMs();
    if (differenceMs > OFFSET_TOLERANCE_MS || -differenceMs > OFFSET_TOLERANCE_MS + roundTripMs) {
      this.settings.updateFields({ clockOffsetMs: serverTimeMs - this.clock.getTimeMs() });
      this.events.emit('correction', differenceMs);
    }
  }
}
