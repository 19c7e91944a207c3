import type { AlertRepository } from './AlertRepository';
import type { AlertStore } from './AlertStore';

export const MAX_STORED_ALERT_COUNT = 5_000;
export const MAX_UNKNOWN_KEY_ALERT_COUNT = 50;

/** Deletes what exceeds the two limits. `listPrunableIds` decides which alerts may go. */
export function pruneAlerts(alertStore: AlertStore, alertRepository: AlertRepository): void {
  const excessUnknownKeyIds = alertRepository.listUnknownKeyIds().slice(MAX_UNKNOWN_KEY_ALERT_COUNT);
  alertStore.deleteAlerts(alertStore.getAlerts(excessUnknownKeyIds));

  const excessRowCount = alertRepository.countRows() - MAX_STORED_ALERT_COUNT;
  if (excessRowCount > 0) {
    alertStore.deleteAlerts(alertStore.getAlerts(alertRepository.listPrunableIds(excessRowCount)));
  }
}
