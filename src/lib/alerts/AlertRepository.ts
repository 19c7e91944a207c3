import { and, asc, count, desc, eq, getTableColumns, gt, inArray, isNull, ne, or, sql } from 'drizzle-orm';
import type { Placeholder, SQL } from 'drizzle-orm';
import type { PreparedQuery, PreparedWrite } from '../db/PreparedQuery';
import { alerts } from '../db/schema';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { buildHistoryCondition } from './historyFilter';
import type { HistoryFilter } from './historyFilter';
import type { ReceivedAlert } from './ReceivedAlert';

type AlertRow = typeof alerts.$inferSelect;
type IdQuery = PreparedQuery<{ id: string }>;

const COLUMNS = getTableColumns(alerts);
const { id, issuerId, keyId, cancelsId, severity, category, searchTitle, ...RECEIVED_ALERT_COLUMNS } =
  COLUMNS;

const NEWEST_FIRST = [desc(alerts.receivedAtMs), desc(sql`rowid`)];
const NO_ROW_LIMIT = Number.MAX_SAFE_INTEGER;

const IS_UPLOAD_SETTLED = or(eq(alerts.isOwn, false), ne(alerts.uploadState, 'queued'));
const PRUNING_ORDER = [
  inArray(alerts.verification, ['unknownKey', 'revokedKey']),
  and(eq(alerts.state, 'expired'), IS_UPLOAD_SETTLED),
  and(eq(alerts.state, 'cancelled'), IS_UPLOAD_SETTLED),
];

function prepareUpsert(database: SqliteDatabase): PreparedWrite {
  const columnEntries = Object.entries(COLUMNS);
  const placeholders = Object.fromEntries(columnEntries.map(([key]) => [key, sql.placeholder(key)]));
  const newValues = Object.fromEntries(
    columnEntries.map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );
  return database
    .insert(alerts)
    .values(placeholders as Record<keyof AlertRow, Placeholder>)
    .onConflictDoUpdate({ target: id, set: newValues })
    .prepare();
}

function listIds(query: IdQuery, placeholderValues?: Record<string, unknown>): string[] {
  return query.all(placeholderValues).map((row) => row.id);
}

/** The SQL for the `alerts` table. Services change alerts through `AlertStore`. */
export class AlertRepository {
  private readonly upsert: PreparedWrite;
  private readonly deletion: PreparedWrite;
  private readonly alertQuery: PreparedQuery<ReceivedAlert>;
  private readonly rowCountQuery: PreparedQuery<{ rowCount: number }>;
  private readonly hashQuery: IdQuery;
  private readonly cancellationQuery: IdQuery;
  private readonly unknownKeyQuery: IdQuery;
  private readonly prunableQueries: IdQuery[];

  constructor(private readonly database: SqliteDatabase) {
    const hasId = eq(id, sql.placeholder('alertId'));
    this.upsert = prepareUpsert(database);
    this.deletion = database.delete(alerts).where(hasId).prepare();
    this.alertQuery = database.select(RECEIVED_ALERT_COLUMNS).from(alerts).where(hasId).prepare();
    this.rowCountQuery = database.select({ rowCount: count() }).from(alerts).prepare();
    this.hashQuery = this.prepareIdQuery(eq(alerts.hash, sql.placeholder('hash')));
    this.cancellationQuery = this.prepareIdQuery(eq(cancelsId, sql.placeholder('targetId')));
    this.unknownKeyQuery = this.prepareIdQuery(eq(alerts.verification, 'unknownKey'), NEWEST_FIRST);
    this.prunableQueries = PRUNING_ORDER.map((condition) =>
      this.prepareIdQuery(condition, [asc(alerts.expiresAtMs)], sql.placeholder('maxRowCount')),
    );
  }

  saveAlert(receivedAlert: ReceivedAlert): void {
    const { alert } = receivedAlert;
    const row: AlertRow = { ...alert, ...receivedAlert, searchTitle: normalizeSearchText(alert.title) };
    this.upsert.run(row);
  }

  deleteAlert(alertId: string): void {
    this.deletion.run({ alertId });
  }

  findAlert(alertId: string): ReceivedAlert | undefined {
    return this.alertQuery.all({ alertId })[0];
  }

  hasHash(hash: string): boolean {
    return this.hashQuery.all({ hash }).length > 0;
  }

  countRows(): number {
    return this.rowCountQuery.all()[0]?.rowCount ?? 0;
  }

  listActiveAlerts(): ReceivedAlert[] {
    return this.database.select(RECEIVED_ALERT_COLUMNS).from(alerts).where(eq(alerts.state, 'active')).all();
  }

  /** Alerts that expired by a clock that has since been set back. */
  listPrematurelyExpiredIds(nowMs: number): string[] {
    return listIds(this.prepareIdQuery(and(eq(alerts.state, 'expired'), gt(alerts.expiresAtMs, nowMs))));
  }

  listCancellationIds(targetId: string): string[] {
    return listIds(this.cancellationQuery, { targetId });
  }

  /** Newest first. */
  listUnknownKeyIds(): string[] {
    return listIds(this.unknownKeyQuery);
  }

  listVerifiedIds(signingKeyIds: string[]): string[] {
    return listIds(
      this.prepareIdQuery(and(eq(alerts.verification, 'verified'), inArray(keyId, signingKeyIds))),
    );
  }

  listNotifiedIds(): string[] {
    return listIds(this.prepareIdQuery(eq(alerts.notificationState, 'alert')));
  }

  listQueuedUploadIds(): string[] {
    return listIds(this.prepareIdQuery(eq(alerts.uploadState, 'queued')));
  }

  /** Newest first. */
  listIssuedIds(ownIssuerId: string): string[] {
    const isIssued = and(isNull(cancelsId), eq(issuerId, ownIssuerId), ne(alerts.verification, 'unknownKey'));
    return listIds(this.prepareIdQuery(isIssued, NEWEST_FIRST));
  }

  /** Newest first. */
  listHistoryIds(filter: HistoryFilter, maxRowCount: number): string[] {
    return listIds(this.prepareIdQuery(buildHistoryCondition(filter), NEWEST_FIRST, maxRowCount));
  }

  countHistory(filter: HistoryFilter): number {
    const condition = buildHistoryCondition(filter);
    return this.database.select({ rowCount: count() }).from(alerts).where(condition).get()?.rowCount ?? 0;
  }

  /** Everything but the cancellations that are still in force. */
  listClearableIds(): string[] {
    return listIds(this.prepareIdQuery(or(isNull(cancelsId), eq(alerts.state, 'expired'))));
  }

  /** Unverified, then expired, then cancelled alerts, each oldest first. Never an own alert that awaits upload. */
  listPrunableIds(maxRowCount: number): string[] {
    const prunableIds = this.prunableQueries.flatMap((query) => listIds(query, { maxRowCount }));
    return [...new Set(prunableIds)].slice(0, maxRowCount);
  }

  private prepareIdQuery(
    condition: SQL | undefined,
    order: SQL[] = [],
    maxRowCount: number | Placeholder = NO_ROW_LIMIT,
  ): IdQuery {
    return this.database
      .select({ id })
      .from(alerts)
      .where(condition)
      .orderBy(...order)
      .limit(maxRowCount)
      .prepare();
  }
}
