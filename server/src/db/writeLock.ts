import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { Database, QueryRunner } from './database.js';
import { isDatabaseUnavailable } from './errors.js';

/** PostgreSQL notifies this channel when a transaction of runWithWriteLock commits. */
export const CHANGE_CHANNEL = 'beaconline_changes';

const WRITE_LOCK_ID = 1;

/**
 * Runs `work` in a transaction that excludes all others of its kind, on every instance.
 *
 * Every change to alerts, keys and accounts goes through here. Cursors assigned inside therefore increase in
 * commit order, so a reader never passes a row that commits later, and no alert overtakes a revocation.
 */
export async function runWithWriteLock<Result>(
  database: Database,
  work: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  // On a pool, Drizzle leaks the connection if BEGIN fails and reuses one whose query has timed out.
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client).transaction(async (transaction) => {
      await transaction.execute(
        sql`select pg_advisory_xact_lock(${WRITE_LOCK_ID}), pg_notify(${CHANGE_CHANNEL}, '')`,
      );
      return work(transaction);
    });
    client.release();
    return result;
  } catch (error) {
    const shouldDestroy = isDatabaseUnavailable(error);
    client.release(shouldDestroy);
    throw error;
  }
}
