import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  or,
  sql,
} from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alerts } from '../db/schema';
import type { SqliteDatabase } from '../db/SqliteDatabase';
import { normalizeSearchText } from '../text/normalizeSearchText';
import type { Category, Severity } from './alert';
import type { ReceivedAlert } from './ReceivedAlert';

export interface HistoryFilter {
  /** Each word must occur in the title. Case and accents are ignored. */
  searchText?: string;
  category?: Category;
  severity?: Severity;
  /** Inclusive. */
  receivedFromMs?: number;
  /** Exclusive. */
  receivedBeforeMs?: number;
}

// SQLite allows 32,766 parameters in one statement.
const MAX_IDS_PER_STATEMENT = 10_000;

const { id, issuerId, keyId, cancelsId, severity, category, searchTitle, ...receivedAlertColumns } =
  getTableColumns(alerts);

const IS_IN_HISTORY = and(isNull(cancelsId), eq(alerts.isHidden, false));

function buildHistoryCondition(filter: HistoryFilter): SQL | undefined {
  const searchWords = normalizeSearchText(filter.searchText ?? '').match(/\S+/g) ?? [];
  return and(
    IS_IN_HISTORY,
    ...searchWords.map((word) => sql`instr(${searchTitle}, ${word}) > 0`),
    filter.category && eq(category, filter.category),
    filter.severity && eq(severity, filter.severity),
    filter.receivedFromMs === undefined ? undefined : gte(alerts.receivedAtMs, filter.receivedFromMs),
    filter.receivedBeforeMs === undefined ? undefined : lt(alerts.receivedAtMs, filter.receivedBeforeMs),
  );
}

/** The SQL for the `alerts` table. Services change alerts through `AlertStore`. */
export class AlertRepository {
  constructor(private readonly database: SqliteDatabase) {}

  saveAlert(receivedAlert: ReceivedAlert): void {
    const { alert } = receivedAlert;
    const row = {
      ...receivedAlert,
      id: alert.id,
      issuerId: alert.issuerId,
      keyId: alert.keyId,
      cancelsId: alert.cancelsId,
      severity: alert.severity,
      category: alert.category,
      searchTitle: normalizeSearchText(alert.title),
    };
    this.database.insert(alerts).values(row).onConflictDoUpdate({ target: id, set: row }).run();
  }

  deleteAlerts(alertIds: string[]): void {
    for (let index = 0; index < alertIds.length; index += MAX_IDS_PER_STATEMENT) {
      const idsInStatement = alertIds.slice(index, index + MAX_IDS_PER_STATEMENT);
      this.database.delete(alerts).where(inArray(id, idsInStatement)).run();
    }
  }

  findAlert(alertId: string): ReceivedAlert | undefined {
    return this.listAlerts(eq(id, alertId))[0];
  }

  hasHash(hash: string): boolean {
    return this.listIds(eq(alerts.hash, hash)).length > 0;
  }

  listActiveAlerts(): ReceivedAlert[] {
    return this.listAlerts(eq(alerts.state, 'active'));
  }

  /** Alerts that expired by a clock that has since been set back. */
  listPrematurelyExpiredIds(nowMs: number): string[] {
    return this.listIds(and(eq(alerts.state, 'expired'), gt(alerts.expiresAtMs, nowMs)));
  }

  listCancellationIds(targetId: string): string[] {
    return this.listIds(eq(cancelsId, targetId));
  }

  /** Newest first. */
  listUnknownKeyIds(): string[] {
    return this.listIds(eq(alerts.verification, 'unknownKey'), desc(sql`rowid`));
  }

  listVerifiedIds(signingKeyIds: string[]): string[] {
    return this.listIds(and(eq(alerts.verification, 'verified'), inArray(keyId, signingKeyIds)));
  }

  listNotifiedIds(): string[] {
    return this.listIds(eq(alerts.notificationState, 'alert'));
  }

  listQueuedUploadIds(): string[] {
    return this.listIds(eq(alerts.uploadState, 'queued'));
  }

  /** Newest first. */
  listIssuedIds(ownIssuerId: string): string[] {
    const isIssued = and(isNull(cancelsId), eq(issuerId, ownIssuerId), ne(alerts.verification, 'unknownKey'));
    return this.listIds(isIssued, desc(alerts.receivedAtMs));
  }

  /** Newest first. */
  listHistoryIds(filter: HistoryFilter, maxRowCount: number): string[] {
    return this.listIds(
      buildHistoryCondition(filter),
      sql`${alerts.receivedAtMs} desc, rowid desc`,
      maxRowCount,
    );
  }

  countHistory(filter: HistoryFilter): number {
    return this.countRows(buildHistoryCondition(filter));
  }

  countRows(condition?: SQL): number {
    return this.database.select({ rowCount: count() }).from(alerts).where(condition).get()?.rowCount ?? 0;
  }

  /** Everything but the cancellations that are still in force. */
  listClearableIds(): string[] {
    return this.listIds(or(isNull(cancelsId), eq(alerts.state, 'expired')));
  }

  /** Unverified, then expired, then cancelled alerts, each oldest first. Never an own alert that awaits upload. */
  listPrunableIds(maxRowCount: number): string[] {
    const isUnverified = ne(alerts.verification, 'verified');
    const isFinished = and(
      ne(alerts.state, 'active'),
      or(eq(alerts.isOwn, false), ne(alerts.uploadState, 'queued')),
    );
    const order = sql`case when ${isUnverified} then 0 when ${eq(alerts.state, 'expired')} then 1 else 2 end, ${alerts.receivedAtMs}`;
    return this.listIds(or(isUnverified, isFinished), order, maxRowCount);
  }

  private listAlerts(condition: SQL): ReceivedAlert[] {
    return this.database.select(receivedAlertColumns).from(alerts).where(condition).all();
  }

  private listIds(condition: SQL | undefined, order?: SQL, maxRowCount?: number): string[] {
    const query = this.database.select({ id }).from(alerts).where(condition).$dynamic();
    if (order) {
      query.orderBy(order);
    }
    if (maxRowCount !== undefined) {
      query.limit(maxRowCount);
    }
    return query.all().map((row) => row.id);
  }
}
