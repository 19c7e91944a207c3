import { AlertHistory } from '../alerts/AlertHistory';
import { AlertIngestion } from '../alerts/AlertIngestion';
import { AlertLifecycle } from '../alerts/AlertLifecycle';
import { AlertRepository } from '../alerts/AlertRepository';
import { AlertStore } from '../alerts/AlertStore';
import { TombstoneRepository } from '../alerts/TombstoneRepository';
import { Counter } from '../db/Counter';
import { KeyIngestion } from '../keys/KeyIngestion';
import { KeyRing } from '../keys/KeyRing';
import { UserArea } from '../location/UserArea';
import { NotificationDispatcher } from '../notifications/NotificationDispatcher';
import type { EngineContext } from './EngineContext';

/** The path from a received alert to its notification. */
export interface AlertServices {
  alertRepository: AlertRepository;
  alertStore: AlertStore;
  alertIngestion: AlertIngestion;
  history: AlertHistory;
  lifecycle: AlertLifecycle;
  tombstones: TombstoneRepository;
  keyRing: KeyRing;
  keyIngestion: KeyIngestion;
  userArea: UserArea;
  notifications: NotificationDispatcher;
  invalidSignatureCounter: Counter;
}

export function createAlertServices(context: EngineContext): AlertServices {
  const { database, errors, liveLocation, settings } = context;
  const alertRepository = new AlertRepository(database);
  const baseServices = {
    alertRepository,
    alertStore: new AlertStore(database, alertRepository, errors),
    tombstones: new TombstoneRepository(database),
    keyRing: new KeyRing(context),
    userArea: new UserArea(settings, liveLocation),
    invalidSignatureCounter: new Counter('invalidSignatures', database, errors),
  };
  const lifecycle = new AlertLifecycle({ ...context, ...baseServices });
  return {
    ...baseServices,
    history: new AlertHistory({ ...context, ...baseServices }),
    lifecycle,
    alertIngestion: new AlertIngestion({ ...context, ...baseServices, lifecycle }),
    keyIngestion: new KeyIngestion({ ...context, ...baseServices, lifecycle }),
    notifications: new NotificationDispatcher({ ...context, ...baseServices }),
  };
}
