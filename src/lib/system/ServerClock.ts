import { createNanoEvents } from 'nanoevents';
import type { SettingsValue } from '../settings/settings';
import type { Clock } from './Clock';
import { SECOND_MS } from './durations';

// The Date header has a resolution of one second, and a response can take ten seconds to arrive.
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

  recordServerTime(serverTimeMs: number): void {
    const differenceMs = serverTimeMs - this.getTimeMs();
    if (Math.abs(differenceMs) > OFFSET_TOLERANCE_MS) {
      this.settings.updateFields({ clockOffsetMs: serverTimeMs - this.clock.getTimeMs() });
      this.events.emit('correction', differenceMs);
    }
  }
}
