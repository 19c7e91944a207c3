import type { SqliteDatabase } from '../db/SqliteDatabase';
import type { Coordinates } from '../geo/coordinates';
import { DRAFT_FORMAT } from '../issuer/draft';
import type { Draft } from '../issuer/draft';
import { ISSUER_SESSION_FORMAT } from '../issuer/issuerSessionFormat';
import type { IssuerSession } from '../issuer/issuerSessionFormat';
import { LIVE_LOCATION_FORMAT } from '../location/LocationTracker';
import { loadSettings } from '../settings/settings';
import type { SettingsValue } from '../settings/settings';
import type { ErrorReporter } from '../system/ErrorReporter';
import { PersistedValue } from '../system/PersistedValue';
import type { EngineDependencies } from './EngineDependencies';

/** Everything that the phone stores. */
export interface EngineStorage {
  database: SqliteDatabase;
  settings: SettingsValue;
  draft: PersistedValue<Draft>;
  liveLocation: PersistedValue<Coordinates | null>;
  issuerSession: PersistedValue<IssuerSession | null>;
}

export async function openStorage(
  dependencies: EngineDependencies,
  errors: ErrorReporter,
): Promise<EngineStorage> {
  const { openDatabase, random, secureStorage, settingsStorage } = dependencies;
  const [database, settings, draft, liveLocation, issuerSession] = await Promise.all([
    openDatabase(),
    loadSettings(settingsStorage, random, errors),
    PersistedValue.load(DRAFT_FORMAT, settingsStorage, errors),
    PersistedValue.load(LIVE_LOCATION_FORMAT, settingsStorage, errors),
    PersistedValue.load(ISSUER_SESSION_FORMAT, secureStorage, errors),
  ]);
  return { database, settings, draft, liveLocation, issuerSession };
}
