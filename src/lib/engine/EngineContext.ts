import type { DeviceAccess } from '../system/DeviceAccess';
import type { ErrorReporter } from '../system/ErrorReporter';
import type { ServerClock } from '../system/ServerClock';
import type { EngineDependencies } from './EngineDependencies';
import type { EngineStorage } from './openStorage';

/** What the services are built from. Each one declares, in its options type, the part that it uses. */
export interface EngineContext extends EngineDependencies, EngineStorage {
  deviceAccess: DeviceAccess;
  errors: ErrorReporter;
  serverClock: ServerClock;
}
