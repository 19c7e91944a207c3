import { z } from 'zod';
import { CATEGORIES, SEVERITIES } from '../alerts/alert';
import type { Category, Severity } from '../alerts/alert';
import type { Coordinates } from '../geo/coordinates';
import type { ErrorReporter } from '../system/ErrorReporter';
import type { KeyValueStorage } from '../system/KeyValueStorage';
import { PersistedValue } from '../system/PersistedValue';
import type { RandomSource } from '../system/RandomSource';

export const MIN_HOME_RADIUS_KM = 1;
export const MAX_HOME_RADIUS_KM = 100;

// `catch` supplies each field's default, so one damaged field does not reset the others.
function createSettingsSchema(random: RandomSource): z.ZodType<Settings> {
  return z.object({
    homeLat: z.number().nullable().catch(null),
    homeLon: z.number().nullable().catch(null),
    homeLabel: z.string().nullable().catch(null),
    radiusKm: z.number().min(MIN_HOME_RADIUS_KM).max(MAX_HOME_RADIUS_KM).catch(5),
    useLiveLocation: z.boolean().catch(true),
    categories: z.array(z.enum(CATEGORIES)).catch([...CATEGORIES]),
    soundMinSeverity: z.enum(SEVERITIES).catch('medium'),
    relayEnabled: z.boolean().catch(true),
    batteryMode: z.enum(['balanced', 'saver']).catch('balanced'),
    deviceId: z.string().catch(() => random.generateUuid()),
    pushToken: z.string().nullable().catch(null),
    lastSyncAt: z.iso.datetime().nullable().catch(null),
    clockOffsetMs: z.number().catch(0),
    hasCompletedOnboarding: z.boolean().catch(false),
  });
}

export interface Settings {
  homeLat: number | null;
  homeLon: number | null;
  homeLabel: string | null;
  /** Widens every alert's area, for the home point and the live location alike. */
  radiusKm: number;
  useLiveLocation: boolean;
  categories: Category[];
  soundMinSeverity: Severity;
  relayEnabled: boolean;
  batteryMode: 'balanced' | 'saver';
  deviceId: string;
  pushToken: string | null;
  lastSyncAt: string | null;
  /** The server's time minus this phone's time. */
  clockOffsetMs: number;
  hasCompletedOnboarding: boolean;
}

export type SettingsValue = PersistedValue<Settings>;

export function loadSettings(
  storage: KeyValueStorage,
  random: RandomSource,
  errors: ErrorReporter,
): Promise<SettingsValue> {
  const schema = createSettingsSchema(random);
  return PersistedValue.load(
    { key: 'settings', version: 1, schema, defaultValue: schema.parse({}) },
    storage,
    errors,
  );
}

export function getHomePoint({
  homeLat,
  homeLon,
}: Pick<Settings, 'homeLat' | 'homeLon'>): Coordinates | null {
  return homeLat === null || homeLon === null ? null : { lat: homeLat, lon: homeLon };
}
