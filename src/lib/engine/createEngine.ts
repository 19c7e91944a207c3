import { AlertSender } from '../issuer/AlertSender';
import { LocationTracker } from '../location/LocationTracker';
import { BackgroundServiceController } from '../notifications/BackgroundServiceController';
import { DeviceAccess } from '../system/DeviceAccess';
import { ErrorReporter } from '../system/ErrorReporter';
import { ServerClock } from '../system/ServerClock';
import { createAlertServices } from './createAlertServices';
import type { AlertServices } from './createAlertServices';
import { createMeshServices } from './createMeshServices';
import type { MeshServices } from './createMeshServices';
import { createOnlineServices } from './createOnlineServices';
import type { OnlineServices } from './createOnlineServices';
import type { EngineContext } from './EngineContext';
import type { EngineDependencies } from './EngineDependencies';
import { openStorage } from './openStorage';

export interface Engine extends EngineContext, AlertServices, OnlineServices, MeshServices {
  alertSender: AlertSender;
  locationTracker: LocationTracker;
  /** Null on iOS. */
  backgroundServiceController: BackgroundServiceController | null;
}

/** Builds the services. None of them runs before `startEngine`. */
export async function createEngine(dependencies: EngineDependencies): Promise<Engine> {
  const { backgroundService, clock, logError, permissionProvider, systemSettings } = dependencies;
  const errors = new ErrorReporter(logError);
  const deviceAccess = new DeviceAccess(permissionProvider, systemSettings, errors);
  const [storage] = await Promise.all([openStorage(dependencies, errors), deviceAccess.refresh()]);
  const serverClock = new ServerClock(clock, storage.settings);
  const context: EngineContext = { ...dependencies, ...storage, deviceAccess, errors, serverClock };

  const alertContext = { ...context, ...createAlertServices(context) };
  const services = {
    ...alertContext,
    ...createOnlineServices(alertContext),
    ...createMeshServices(alertContext),
  };
  const connectivity = services.connectivity.status;
  return {
    ...services,
    alertSender: new AlertSender({ ...services, connectivity, meshStatus: services.meshController.status }),
    locationTracker: new LocationTracker({ ...context, permissions: deviceAccess.permissions }),
    backgroundServiceController:
      backgroundService &&
      new BackgroundServiceController({ ...context, connectivity, service: backgroundService }),
  };
}
