import { and, gt, lte } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { getLatestCursor, INITIAL_CURSOR } from '../db/cursors.js';
import type { QueryRunner } from '../db/database.js';
import { alerts } from '../db/schema.js';
import { MAX_CLOCK_SKEW_MS, MAX_LIFETIME_MS } from './alert.js';

const PAGE_SIZE = 500;

interface FeedPage {
  /** The JSON text of each alert, oldest first. */
  alertJsons: string[];
  nextSince: Date;
  hasMore: boolean;
}

export function buildUnexpiredCondition(): SQL | undefined {
  const now = Date.now();
  // The bound on receivedAt follows from the other. It keeps a scan in feed order out of the old alerts.
  const earliestReceivedAt = new Date(now - MAX_LIFETIME_MS - MAX_CLOCK_SKEW_MS);
  return and(gt(alerts.expiresAt, new Date(now)), gt(alerts.receivedAt, earliestReceivedAt));
}

/** The alerts received after `since`, or without it the unexpired alerts. */
export async function readFeedPage(database: QueryRunner, since?: Date): Promise<FeedPage> {
  // Read first and used as the upper bound: an alert that commits between the queries is on the next page.
  const latestCursor = await getLatestCursor(database, alerts.receivedAt);
  if (since !== undefined && since >= latestCursor) {
    return { alertJsons: [], nextSince: latestCursor, hasMore: false };
  }

  const lowerBound =
    since === undefined
      ? buildUnexpiredCondition()
      : gt(alerts.receivedAt, since < INITIAL_CURSOR ? INITIAL_CURSOR : since);
  const rows = await database
    .select({ json: alerts.json, receivedAt: alerts.receivedAt })
    .from(alerts)
    .where(and(lowerBound, lte(alerts.receivedAt, latestCursor)))
    .orderBy(alerts.receivedAt)
    .limit(PAGE_SIZE + 1);

  const hasMore = rows.length > PAGE_SIZE;
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  return {
    alertJsons: pageRows.map(({ json }) => json),
    nextSince: hasMore && lastRow ? lastRow.receivedAt : latestCursor,
    hasMore,
  };
}
