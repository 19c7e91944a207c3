import { max } from 'drizzle-orm';
import type { QueryRunner } from './database.js';
import type { alerts, issuerKeys } from './schema.js';

/** A time that increases strictly in commit order, so that a reader can resume after the last row it saw. */
type CursorColumn = typeof alerts.receivedAt | typeof issuerKeys.changedAt;

/** Precedes every row. */
export const INITIAL_CURSOR = new Date(0);

export async function getLatestCursor(database: QueryRunner, column: CursorColumn): Promise<Date> {
  const [row] = await database.select({ cursor: max(column) }).from(column.table);
  return row?.cursor ?? INITIAL_CURSOR;
}

/** The current time, or later if the clock has moved back. `transaction` must hold the write lock. */
export async function getNextCursor(transaction: QueryRunner, column: CursorColumn): Promise<Date> {
  const latestCursor = await getLatestCursor(transaction, column);
  return new Date(Math.max(Date.now(), latestCursor.getTime() + 1));
}
