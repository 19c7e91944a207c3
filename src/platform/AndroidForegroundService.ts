import { AppRegistry, NativeModules } from 'react-native';
import { colors } from '../design-system/colors';
import type { BackgroundService } from '../lib/system/BackgroundService';
import { SECOND_MS } from '../lib/system/durations';
import type { PermissionProvider } from '../lib/system/PermissionProvider';
import { ANDROID_12_API_LEVEL, ANDROID_14_API_LEVEL, getAndroidApiLevel } from './androidApiLevel';
import { withTimeout } from './withTimeout';

const HEADLESS_TASK_NAME = 'relay-alerts';
const START_TIMEOUT_MS = 10 * SECOND_MS;

const NOTIFICATION_OPTIONS = {
  taskTitle: 'Listening for alerts',
  // The expo-notifications plugin generates this resource.
  taskIcon: { name: 'notification_icon', type: 'drawable' },
  color: colors.accent,
};

type ServiceType = 'connectedDevice' | 'location' | 'specialUse';
type NotificationOptions = typeof NOTIFICATION_OPTIONS & { taskDesc: string };

/**
 * The native module of react-native-background-actions. Its JavaScript wrapper registers the headless task only
 * inside `start`, so a service that Android restarts after killing the process would stop again at once.
 */
interface BackgroundActionsModule {
  start(
    options: NotificationOptions & { taskName: string; foregroundServiceType: ServiceType[] },
  ): Promise<void>;
  updateNotification(options: NotificationOptions): Promise<void>;
}

function selectServiceTypes(isBluetoothGranted: boolean): ServiceType[] {
  const apiLevel = getAndroidApiLevel();
  if (apiLevel < ANDROID_12_API_LEVEL) {
    // A scan counts as location access here, which a service has only with this type.
    return ['connectedDevice', 'location'];
  }
  // From Android 14, connectedDevice throws without a Bluetooth permission. The push socket is needed regardless.
  return apiLevel < ANDROID_14_API_LEVEL || isBluetoothGranted ? ['connectedDevice'] : ['specialUse'];
}

export class AndroidForegroundService implements BackgroundService {
  private readonly nativeModule: BackgroundActionsModule = NativeModules.RNBackgroundActions;
  private readonly taskStart: Promise<void>;
  private hasTaskStarted = false;
  private pendingStart: Promise<void> | null = null;

  /** Construct synchronously at start-up: Android can launch the process to restart the service. */
  constructor(private readonly permissionProvider: PermissionProvider) {
    this.taskStart = new Promise((resolveTaskStart) => {
      AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => () => {
        this.hasTaskStarted = true;
        resolveTaskStart();
        // The service and JavaScript's background timers run until this promise settles.
        return new Promise(() => {});
      });
    });
  }

  isRunning(): boolean {
    return this.hasTaskStarted;
  }

  start(statusText: string): Promise<void> {
    if (this.hasTaskStarted) {
      return this.updateStatus(statusText);
    }
    // A second native start stops the first, and stopping a service that is still starting crashes the app.
    this.pendingStart ??= this.startService(statusText).finally(() => {
      this.pendingStart = null;
    });
    return this.pendingStart;
  }

  async updateStatus(statusText: string): Promise<void> {
    // Without the service, the native call would post a notification that nothing removes.
    if (this.hasTaskStarted) {
      await this.nativeModule.updateNotification({ ...NOTIFICATION_OPTIONS, taskDesc: statusText });
    }
  }

  private async startService(statusText: string): Promise<void> {
    const isBluetoothGranted = (await this.permissionProvider.getStatus('bluetooth')) === 'granted';
    await this.nativeModule.start({
      ...NOTIFICATION_OPTIONS,
      taskDesc: statusText,
      taskName: HEADLESS_TASK_NAME,
      foregroundServiceType: selectServiceTypes(isBluetoothGranted),
    });
    // The native call resolves before Android accepts the service, and nothing reports a refusal.
    await withTimeout(this.taskStart, START_TIMEOUT_MS, undefined);
    if (!this.hasTaskStarted) {
      throw new Error(`The foreground service did not start within ${START_TIMEOUT_MS} ms`);
    }
  }
}
