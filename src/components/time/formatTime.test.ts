import { getCalendars, getLocales } from 'expo-localization';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../lib/system/durations';
import { formatClockTime, formatDay, formatDuration, formatTimeAgo, formatTimestamp } from './formatTime';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const NOW_MS = new Date(2027, 2, 4, 0, 5).getTime();

function setLocale(languageTag: string, uses24hourClock: boolean | null): void {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);
}

beforeEach(() => setLocale('en-US', true));

it.each([
  ['en-US', false, /^12:05\sAM$/],
  ['en-US', true, /^00:05$/],
  ['fi-FI', null, /^0\.05$/],
])('formats the time for %s with uses24hourClock %s', (languageTag, uses24hourClock, expectedPattern) => {
  setLocale(languageTag, uses24hourClock);

  expect(formatClockTime(NOW_MS)).toMatch(expectedPattern);
});

it.each([
  [0, 'Today'],
  [-10 * MINUTE_MS, 'Yesterday'],
  [DAY_MS, 'Tomorrow'],
  [-2 * DAY_MS, 'Mar 2'],
  [-100 * DAY_MS, 'Nov 24, 2026'],
])('names the day at an offset of %d ms "%s"', (offsetMs, expectedText) => {
  expect(formatDay(NOW_MS + offsetMs, NOW_MS)).toBe(expectedText);
});

it.each([
  [-MINUTE_MS, '00:04'],
  [-10 * MINUTE_MS, 'Mar 3, 23:55'],
])('formats the timestamp at an offset of %d ms as "%s"', (offsetMs, expectedText) => {
  expect(formatTimestamp(NOW_MS + offsetMs, NOW_MS)).toBe(expectedText);
});

it.each([
  [SECOND_MS, '1 min'],
  [HOUR_MS - SECOND_MS, '1 h'],
  [5 * HOUR_MS + 57 * MINUTE_MS, '5 h 57 min'],
])('formats a duration of %d ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [HOUR_MS - 1, '59 min ago'],
  [47 * HOUR_MS, '47 h ago'],
  [2 * DAY_MS, '2 days ago'],
])('formats an age of %d ms as "%s"', (ageMs, expectedText) => {
  expect(formatTimeAgo(NOW_MS - ageMs, NOW_MS)).toBe(expectedText);
});
