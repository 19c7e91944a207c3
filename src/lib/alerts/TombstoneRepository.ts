import { and, eq, gt, lte, notExists, sql } from 'drizzle-orm';
import type { PreparedQuery } from '../db/PreparedQuery';
import { alerts, tombstones } from '../db/schema';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import type { ReceivedAlert } from './ReceivedAlert';

export type Tombstone = typeof tombstones.$inferSelect;

function prepareActiveQuery(database: SqliteDatabase): PreparedQuery<Tombstone> {
  const cancellations = database
    .select({ id: alerts.id })
    .from(alerts)
    .where(
      and(
        eq(alerts.cancelsId, tombstones.id),
        eq(alerts.issuerId, tombstones.issuerId),
        eq(alerts.verification, 'verified'),
      ),
    );
  return database
    .select()
    .from(tombstones)
    .where(and(gt(tombstones.expiresAtMs, sql.placeholder('nowMs')), notExists(cancellations)))
    .prepare();
}

/** Remembers deleted alerts, so that the feed and the mesh do not bring them back. */
export class TombstoneRepository {
  private readonly idQuery: PreparedQuery<Tombstone>;
  private readonly hashQuery: PreparedQuery<Tombstone>;
  private readonly activeQuery: PreparedQuery<Tombstone>;

  constructor(private readonly database: SqliteDatabase) {
    this.activeQuery = prepareActiveQuery(database);
    this.idQuery = database
      .select()
      .from(tombstones)
      .where(eq(tombstones.id, sql.placeholder('alertId')))
      .prepare();
    this.hashQuery = database
      .select()
      .from(tombstones)
      .where(eq(tombstones.hash, sql.placeholder('hash')))
      .prepare();
  }

  saveTombstone({ alert, hash }: ReceivedAlert): void {
    const { id, issuerId, keyId } = alert;
    const row = { id, hash, issuerId, keyId, expiresAtMs: Date.parse(alert.expiresAt) };
    this.database
      .insert(tombstones)
      .values(row)
      .onConflictDoUpdate({ target: tombstones.id, set: row })
      .run();
  }

  findTombstone(alertId: string): Tombstone | undefined {
    return this.idQuery.all({ alertId })[0];
  }

  hasHash(hash: string): boolean {
    return this.hashQuery.all({ hash }).length > 0;
  }

  /** The tombstones of alerts that are neither expired nor cancelled. */
  listActiveTombstones(nowMs: number): Tombstone[] {
    return this.activeQuery.all({ nowMs });
  }

  deleteExpiredTombstones(nowMs: number): void {
    this.database.delete(tombstones).where(lte(tombstones.expiresAtMs, nowMs)).run();
  }
}
