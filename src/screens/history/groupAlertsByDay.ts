import { startOfDay } from 'date-fns';
import type { ReceivedAlert } from '../../lib/alerts/ReceivedAlert';

export type HistoryItem =
  | { type: 'day'; key: string; dayMs: number }
  | { type: 'alert'; key: string; received: ReceivedAlert; isFirstOfDay: boolean; isLastOfDay: boolean };

/** Puts a heading before the alerts of each local day. `alerts` must be sorted by `receivedAtMs`. */
export function groupAlertsByDay(alerts: ReceivedAlert[]): HistoryItem[] {
  const daysMs = alerts.map(({ receivedAtMs }) => startOfDay(receivedAtMs).getTime());
  return alerts.flatMap((received, index): HistoryItem[] => {
    const dayMs = startOfDay(received.receivedAtMs).getTime();
    const isFirstOfDay = dayMs !== daysMs[index - 1];
    const isLastOfDay = dayMs !== daysMs[index + 1];
    const row: HistoryItem = { type: 'alert', key: received.alert.id, received, isFirstOfDay, isLastOfDay };
    return isFirstOfDay ? [{ type: 'day', key: `day-${dayMs}`, dayMs }, row] : [row];
  });
}
