import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../bootstrap/ServicesProvider';
import { buildAlertLists } from '../lib/alerts/alertLists';
import type { AlertLists } from '../lib/alerts/alertLists';
import type { HistoryFilter } from '../lib/alerts/historyFilter';
import type { ReceivedAlert } from '../lib/alerts/ReceivedAlert';
import type { Geodata } from '../lib/geo/Geodata';
import type { IssuedAlert } from '../lib/issuer/issuedAlert';
import type { AppState } from './appStore';

/** `selectValue` must return a primitive or an existing object. */
export function useAppStore<T>(selectValue: (state: AppState) => T): T {
  return useStore(useServices().stores.app, selectValue);
}

/** `selectValue` runs each second and must return a primitive, such as a formatted time. */
export function useTime<T>(selectValue: (nowMs: number) => T): T {
  return useStore(useServices().stores.time, ({ nowMs }) => selectValue(nowMs));
}

/** Null until the asset has opened. */
export function useGeodata(): Geodata | null {
  const { geodata, openGeodata } = useStore(useServices().stores.geodata);
  useEffect(openGeodata, [openGeodata]);
  return geodata;
}

export function useAlertLists(): AlertLists {
  const activeAlerts = useStore(useServices().stores.alerts, (state) => state.activeAlerts);
  const categories = useAppStore((state) => state.settings.categories);
  return useMemo(() => buildAlertLists(activeAlerts, categories), [activeAlerts, categories]);
}

/** Null if the alert is not stored. */
export function useReceivedAlert(alertId: string): ReceivedAlert | null {
  return useStore(useServices().stores.alerts, (state) => state.getAlert(alertId));
}

/** The newest `maxRowCount` matches. `filter` must keep its identity between renders. */
export function useHistory(
  filter: HistoryFilter,
  maxRowCount: number,
): { alerts: ReceivedAlert[]; matchCount: number; totalCount: number } {
  const state = useStore(useServices().stores.alerts);
  return useMemo(
    () => ({
      alerts: state.listHistory(filter, maxRowCount),
      matchCount: state.countHistory(filter),
      totalCount: state.countHistory({}),
    }),
    [state, filter, maxRowCount],
  );
}

/** The signed-in issuer's alerts from all of its phones, newest first. */
export function useIssuedAlerts(): IssuedAlert[] {
  const state = useStore(useServices().stores.alerts);
  const issuerId = useAppStore(({ issuerProfile }) => issuerProfile?.issuerId);
  return useMemo(() => (issuerId === undefined ? [] : state.listIssuedAlerts(issuerId)), [state, issuerId]);
}
