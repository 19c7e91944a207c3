import { buildAlertLists } from '../../src/lib/alerts/alertLists';
import type { AlertLists } from '../../src/lib/alerts/alertLists';
import type { ConnectivityMode } from '../../src/lib/sync/Connectivity';
import type { TestDevice } from './TestDevice';

export function getAlertLists({ engine }: TestDevice): AlertLists {
  return buildAlertLists(engine.alertStore.listActiveAlerts(), engine.settings.getValue().categories);
}

/** The rows of the Alerts screen. */
export function listVisibleIds(device: TestDevice): string[] {
  return getAlertLists(device).visibleAlerts.map(({ alert }) => alert.id);
}

/** The rows of the History screen. */
export function listHistoryIds({ engine }: TestDevice): string[] {
  return engine.alertRepository.listHistoryIds({}, Number.MAX_SAFE_INTEGER);
}

/** One entry for each notification shown, silent ones included. */
export function listNotifiedIds({ notifier }: TestDevice): (string | null)[] {
  return notifier.history.map(({ alertId }) => alertId);
}

export function listSoundedIds({ notifier }: TestDevice): (string | null)[] {
  return notifier.history.filter(({ sound }) => sound !== null).map(({ alertId }) => alertId);
}

/** The alerts and cancellations that the phone offers to peers. */
export function listOfferedIds({ engine }: TestDevice): string[] {
  return engine.inventory.getSnapshot().items.flatMap((item) => (item.kind === 'alert' ? item.alert.id : []));
}

export function getMode({ engine }: TestDevice): ConnectivityMode {
  return engine.connectivity.status.getValue().mode;
}
