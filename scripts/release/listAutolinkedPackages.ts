import { runTool } from './runTool';

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

/** Asks the same two resolvers as Gradle and CocoaPods do: one for Expo modules, one for React Native's. */
export function listAutolinkedPackages(platform: NativePlatform): string[] {
  const runResolver = (command: string): string =>
    runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']);
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(runResolver('resolve'));
  const { dependencies }: { dependencies: object } = JSON.parse(runResolver('react-native-config'));
  return [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
}
