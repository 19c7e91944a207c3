import type { Logger } from 'pino';
import { deleteExpiredSessions } from './auth/sessions.js';
import type { Database } from './db/database.js';
import { HOUR_MS } from './durations.js';
import { deleteStaleDevices } from './push/devices.js';

/** Prunes now and then hourly. Returns the function that ends the schedule. */
export function schedulePruning(database: Database, logger: Logger): () => void {
  async function pruneStaleRows(): Promise<void> {
    try {
      const sessionCount = await deleteExpiredSessions(database);
      const deviceCount = await deleteStaleDevices(database);
      logger.debug({ sessionCount, deviceCount }, 'Pruned stale rows');
    } catch (error) {
      logger.warn({ error }, 'Pruning failed');
    }
  }

  void pruneStaleRows();
  const timer = setInterval(() => void pruneStaleRows(), HOUR_MS);
  return () => clearInterval(timer);
}
