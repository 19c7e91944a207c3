import { z } from 'zod';

export interface BuildSettings {
  applicationId: string;
  buildNumber: number;
  googleMapsApiKey: string | undefined;
  hasCriticalAlertsEntitlement: boolean;
}

// The characters that both an Android package name and an iOS bundle identifier allow.
const APPLICATION_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;

const environmentSchema = z.object({
  APPLICATION_ID: z
    .string()
    .regex(APPLICATION_ID_PATTERN, 'Expected a reverse domain name of letters and digits')
    .default('org.beaconline.app'),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  IOS_CRITICAL_ALERTS: z.stringbool().default(false),
});

/** An empty variable counts as unset. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(variables));
  if (error) {
    throw new Error(`Invalid build settings:\n${z.prettifyError(error)}`);
  }
  return {
    applicationId: data.APPLICATION_ID,
    buildNumber: data.BUILD_NUMBER,
    googleMapsApiKey: data.GOOGLE_MAPS_API_KEY,
    hasCriticalAlertsEntitlement: data.IOS_CRITICAL_ALERTS,
  };
}
