import Constants from 'expo-constants';

/** What the native build was configured with. app.config.ts writes it. */
export interface BuildFeatures {
  hasCriticalAlertsEntitlement: boolean;
  hasGoogleMapsApiKey: boolean;
}

export function hasBuildFeature(feature: keyof BuildFeatures): boolean {
  const buildFeatures: BuildFeatures | undefined = Constants.expoConfig?.extra?.buildFeatures;
  return buildFeatures?.[feature] ?? false;
}
