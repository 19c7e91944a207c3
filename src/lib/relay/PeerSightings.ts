import { peerSightings } from '../db/schema';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import { MINUTE_MS } from '../system/durations';
import type { ErrorReporter } from '../system/ErrorReporter';
import { ObservableValue } from '../system/ObservableValue';
import type { ServerClock } from '../system/ServerClock';

const RECENT_PERIOD_MS = 10 * MINUTE_MS;
// Peer ids are free to invent, so their number needs a limit.
const MAX_SIGHTING_COUNT = 2_000;

type PeerSighting = typeof peerSightings.$inferSelect;

/** The peers seen in the last 10 minutes. A scan reports many sightings a second, so they are saved in bulk. */
export class PeerSightings {
  readonly recentPeerCount = new ObservableValue(0);
  private readonly sightings: Map<string, PeerSighting>;
  private hasUnsavedChanges = false;

  constructor(
    private readonly database: SqliteDatabase,
    private readonly serverClock: ServerClock,
    private readonly errors: ErrorReporter,
  ) {
    const savedSightings = database.select().from(peerSightings).all();
    this.sightings = new Map(savedSightings.map((sighting) => [sighting.peerId, sighting]));
  }

  recordSighting(peerId: string, rssi: number | null): void {
    const previous = this.sightings.get(peerId);
    if (previous || this.sightings.size < MAX_SIGHTING_COUNT) {
      const lastSeenAtMs = this.serverClock.getTimeMs();
      this.sightings.set(peerId, { peerId, lastSeenAtMs, rssi: rssi ?? previous?.rssi ?? null });
      this.hasUnsavedChanges = true;
      this.recentPeerCount.setValue(this.sightings.size);
    }
  }

  pruneSightings(): void {
    const nowMs = this.serverClock.getTimeMs();
    for (const { peerId, lastSeenAtMs } of this.sightings.values()) {
      // The absolute value also drops sightings from before the clock was set back.
      if (Math.abs(nowMs - lastSeenAtMs) >= RECENT_PERIOD_MS) {
        this.sightings.delete(peerId);
        this.hasUnsavedChanges = true;
      }
    }
    this.recentPeerCount.setValue(this.sightings.size);
  }

  saveSightings(): void {
    if (this.hasUnsavedChanges) {
      this.hasUnsavedChanges = !this.errors.attemptWrite('save peer sightings', () => this.replaceRows());
    }
  }

  private replaceRows(): void {
    this.database.transaction((transaction) => {
      transaction.delete(peerSightings).run();
      if (this.sightings.size > 0) {
        transaction
          .insert(peerSightings)
          .values([...this.sightings.values()])
          .run();
      }
    });
  }
}
