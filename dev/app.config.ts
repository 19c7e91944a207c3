// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../app.config';

const config: ExpoConfig = {
  ...createAppConfig({
    name: 'Beaconline Dev',
    applicationId: 'org.beaconline.app.dev',
    repositoryRoot: '..',
  }),
  platforms: ['android', 'ios', 'web'],
};

export default config;
