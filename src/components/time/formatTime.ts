import { differenceInCalendarDays, isSameYear } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/system/durations';

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// Constructing a formatter is slow on Hermes, and a list formats a time for every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatInLocale(timeMs: number, options: Intl.DateTimeFormatOptions): string {
  const [{ languageTag }] = getLocales();
  // A formatter keeps the time zone in which it was created.
  const cacheKey = JSON.stringify([languageTag, options, new Date(timeMs).getTimezoneOffset()]);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options);
  formatters.set(cacheKey, formatter);
  return formatter.format(timeMs);
}

/** "9:38 AM" or "09:38", by the phone's locale and its 24-hour setting. */
export function formatClockTime(timeMs: number): string {
  const [{ uses24hourClock }] = getCalendars();
  const hourCycle = uses24hourClock ? 'h23' : 'h12';
  return formatInLocale(timeMs, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: uses24hourClock === null ? undefined : hourCycle,
  });
}

/** "Mar 4", with the year if it is not the current one. */
export function formatDate(timeMs: number, nowMs: number): string {
  const year = isSameYear(timeMs, nowMs) ? undefined : 'numeric';
  return formatInLocale(timeMs, { year, month: 'short', day: 'numeric' });
}

/** "Today", "Yesterday", "Tomorrow" or a date. */
export function formatDay(timeMs: number, nowMs: number): string {
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(timeMs, nowMs)] ?? formatDate(timeMs, nowMs);
}

/** "Today, 9:38 AM". */
export function formatDayAndTime(timeMs: number, nowMs: number): string {
  return `${formatDay(timeMs, nowMs)}, ${formatClockTime(timeMs)}`;
}

/** For use inside a sentence: "9:38 AM" on the current day, otherwise "Mar 4, 9:38 AM". */
export function formatTimestamp(timeMs: number, nowMs: number): string {
  const clockTime = formatClockTime(timeMs);
  return differenceInCalendarDays(timeMs, nowMs) === 0
    ? clockTime
    : `${formatDate(timeMs, nowMs)}, ${clockTime}`;
}

/** "57 min", "6 h" or "5 h 57 min", rounded up to a whole minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** "just now", "18 min ago", "1 h ago" or "3 days ago". */
export function formatTimeAgo(timeMs: number, nowMs: number): string {
  const elapsedMs = nowMs - timeMs;
  if (elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < 2 * DAY_MS) {
    return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  }
  return `${Math.floor(elapsedMs / DAY_MS)} days ago`;
}
