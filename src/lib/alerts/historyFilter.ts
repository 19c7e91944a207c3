import { and, eq, gte, isNull, lt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alerts } from '../db/schema';
import { normalizeSearchText } from '../text/normalizeSearchText';
import type { Category, Severity } from './alert';

// A title has at most 40 words, and SQLite limits the depth of an expression.
const MAX_SEARCH_WORD_COUNT = 40;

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

export function buildHistoryCondition(filter: HistoryFilter): SQL | undefined {
  const { searchText = '', category, severity, receivedFromMs, receivedBeforeMs } = filter;
  const searchWords = normalizeSearchText(searchText).match(/\S+/g) ?? [];
  return and(
    isNull(alerts.cancelsId),
    eq(alerts.isHidden, false),
    ...searchWords
      .slice(0, MAX_SEARCH_WORD_COUNT)
      .map((word) => sql`instr(${alerts.searchTitle}, ${word}) > 0`),
    category && eq(alerts.category, category),
    severity && eq(alerts.severity, severity),
    receivedFromMs === undefined ? undefined : gte(alerts.receivedAtMs, receivedFromMs),
    receivedBeforeMs === undefined ? undefined : lt(alerts.receivedAtMs, receivedBeforeMs),
  );
}
