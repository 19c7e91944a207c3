import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { runBackgroundSync } from '../lib/engine/startEngine';
import { App } from './App';
import type { AppDependencies } from './AppDependencies';
import { createServices } from './createServices';
import type { Services } from './createServices';

/**
 * Starts the services and registers the UI. The services start outside React because the OS can launch
 * the process in the background, where no component mounts.
 */
export function registerApp(dependencies: AppDependencies): Promise<Services> {
  void SplashScreen.preventAutoHideAsync();
  const pendingServices = createServices(dependencies);
  dependencies.backgroundTaskScheduler
    .registerTask(async () => runBackgroundSync(await pendingServices))
    .catch((error: unknown) => dependencies.logError('register the background task', error));
  registerRootComponent(() => <App pendingServices={pendingServices} onRestart={dependencies.restartApp} />);
  return pendingServices;
}
