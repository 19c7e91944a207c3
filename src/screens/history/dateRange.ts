import { addDays, isSameDay, startOfDay, subDays } from 'date-fns';
import { formatDate } from '../../components/time/formatTime';
import type { HistoryFilter } from '../../lib/alerts/historyFilter';

/** `dayCount` includes the current day. */
export const DATE_PRESETS = [
  { label: 'Any date', dayCount: null },
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
] as const;

/** Any time on each of two local calendar days. Both days are included. */
export interface ExactDates {
  firstDay: Date;
  lastDay: Date;
}

export type DateRange = (typeof DATE_PRESETS)[number] | ExactDates;

export const ANY_DATE: DateRange = DATE_PRESETS[0];

export function isExactRange(range: DateRange): range is ExactDates {
  return 'firstDay' in range;
}

export function getDateBounds(
  range: DateRange,
  nowMs: number,
): Pick<HistoryFilter, 'receivedFromMs' | 'receivedBeforeMs'> {
  if (isExactRange(range)) {
    return {
      receivedFromMs: startOfDay(range.firstDay).getTime(),
      receivedBeforeMs: startOfDay(addDays(range.lastDay, 1)).getTime(),
    };
  }
  return range.dayCount === null
    ? {}
    : { receivedFromMs: startOfDay(subDays(nowMs, range.dayCount - 1)).getTime() };
}

export function formatDateRange(range: DateRange, nowMs: number): string {
  if (!isExactRange(range)) {
    return range.label;
  }
  const { firstDay, lastDay } = range;
  const firstLabel = formatDate(firstDay.getTime(), nowMs);
  return isSameDay(firstDay, lastDay)
    ? firstLabel
    : `${firstLabel} – ${formatDate(lastDay.getTime(), nowMs)}`;
}
