import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { HistoryFilter } from '../lib/alerts/historyFilter';
import type { ReceivedAlert } from '../lib/alerts/ReceivedAlert';
import type { Engine } from '../lib/engine/createEngine';
import { describeIssuedAlert } from '../lib/issuer/issuedAlert';
import type { IssuedAlert } from '../lib/issuer/issuedAlert';

/** Several screens' worth of rows, which still load within one frame on Hermes. */
export const HISTORY_PAGE_ROW_COUNT = 25;

/** Each change of an alert replaces the state, so a query can be memoized on it. */
export interface AlertsState {
  activeAlerts: ReceivedAlert[];
  /** Returns the same object until the alert changes, so that memoized rows do not render again. */
  getAlert: (alertId: string) => ReceivedAlert | null;
  listHistory: (filter: HistoryFilter, maxRowCount: number) => ReceivedAlert[];
  countHistory: (filter: HistoryFilter) => number;
  listIssuedAlerts: (issuerId: string) => IssuedAlert[];
}

export function createAlertsStore({
  alertRepository,
  alertStore,
  uploadQueue,
}: Engine): StoreApi<AlertsState> {
  const loadedAlerts = new Map<string, ReceivedAlert | null>();

  function getAlert(alertId: string): ReceivedAlert | null {
    if (!loadedAlerts.has(alertId)) {
      loadedAlerts.set(alertId, alertStore.getAlert(alertId) ?? null);
    }
    return loadedAlerts.get(alertId) ?? null;
  }

  function getAlerts(alertIds: string[]): ReceivedAlert[] {
    return alertIds.flatMap((alertId) => getAlert(alertId) ?? []);
  }

  function listIssuedAlerts(issuerId: string): IssuedAlert[] {
    return getAlerts(alertRepository.listIssuedIds(issuerId)).map((stored) =>
      describeIssuedAlert(
        stored,
        stored.state === 'cancelled' ? alertStore.findCancellation(stored.alert) : undefined,
        (alertId) => uploadQueue.getNextAttemptAtMs(alertId),
      ),
    );
  }

  const store = createStore<AlertsState>(() => ({
    activeAlerts: alertStore.listActiveAlerts(),
    getAlert,
    listHistory: (filter, maxRowCount) => getAlerts(alertRepository.listHistoryIds(filter, maxRowCount)),
    countHistory: (filter) => alertRepository.countHistory(filter),
    listIssuedAlerts,
  }));
  alertStore.events.on('change', ({ changedAlerts, deletedAlerts }) => {
    [...changedAlerts, ...deletedAlerts].forEach(({ alert }) => loadedAlerts.delete(alert.id));
    store.setState({ activeAlerts: alertStore.listActiveAlerts() });
  });
  uploadQueue.events.on('retryScheduled', () => store.setState({}));
  return store;
}
