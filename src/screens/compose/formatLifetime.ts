import { formatDuration } from 'date-fns';
import { MINUTE_MS } from '../../lib/system/durations';

/** "15 minutes", "72 hours" or "1 hour 30 minutes", rounded up to a whole minute. */
export function formatLifetime(lifetimeMs: number): string {
  const minuteCount = Math.ceil(lifetimeMs / MINUTE_MS);
  return formatDuration({ hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 });
}
