// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../app.config';

const config: ExpoConfig = {
  ...createAppConfig({
    name: 'Beaconline Dev',
    applicationId: 'org.beaconline.app.dev',
    repositoryRoot: path.dirname(__dirname),
  }),
  platforms: ['android', 'ios', 'web'],
};

export default config;
