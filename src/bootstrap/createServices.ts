import type { StoreApi } from 'zustand/vanilla';
import { createEngine } from '../lib/engine/createEngine';
import type { Engine } from '../lib/engine/createEngine';
import { startEngine } from '../lib/engine/startEngine';
import { createAlertsStore } from '../store/alertsStore';
import type { AlertsState } from '../store/alertsStore';
import { createAppStore } from '../store/appStore';
import type { AppState } from '../store/appStore';
import { createGeodataStore } from '../store/geodataStore';
import type { GeodataState } from '../store/geodataStore';
import { createTimeStore } from '../store/timeStore';
import type { TimeState } from '../store/timeStore';
import type { AppDependencies } from './AppDependencies';

/** What screens reach through `useServices`. They read state from the stores, and act through the engine. */
export interface Services extends Engine, Pick<AppDependencies, 'appInfo' | 'views'> {
  stores: {
    alerts: StoreApi<AlertsState>;
    app: StoreApi<AppState>;
    geodata: StoreApi<GeodataState>;
    time: StoreApi<TimeState>;
  };
}

/** Creates and starts the engine. */
export async function createServices(dependencies: AppDependencies): Promise<Services> {
  const { appInfo, openGeodataDatabase, views } = dependencies;
  const engine = await createEngine(dependencies);
  startEngine(engine);
  const stores = {
    alerts: createAlertsStore(engine),
    app: createAppStore(engine),
    geodata: createGeodataStore(openGeodataDatabase, engine.errors),
    time: createTimeStore(engine),
  };
  return { ...engine, appInfo, views, stores };
}
