import { getSeverityRank } from '../../lib/alerts/alert';
import type { Severity } from '../../lib/alerts/alert';
import { nativeClock } from '../nativeClock';

// Android's limit of 1 s, plus a margin: the library posts a notification after its call has resolved.
const MIN_SOUND_INTERVAL_MS = 1_500;

/**
 * From Android 8.1, an app's notification sound is discarded if it follows another within a second. A Low alert
 * would then mute a Critical one that arrives in the same feed page.
 */
export class AndroidSoundLimiter {
  private lastSeverityRank = 0;
  private nextSoundAtMs = 0;

  /** Only a higher severity waits. A delayed lower one would cut off the alarm that is playing. */
  async waitUntilAudible(severity: Severity): Promise<void> {
    const severityRank = getSeverityRank(severity);
    // A timeout would never fire in the background without the foreground service.
    while (severityRank > this.lastSeverityRank && performance.now() < this.nextSoundAtMs) {
      await nativeClock.yieldToEventLoop();
    }
    this.lastSeverityRank = severityRank;
    this.nextSoundAtMs = performance.now() + MIN_SOUND_INTERVAL_MS;
  }
}
