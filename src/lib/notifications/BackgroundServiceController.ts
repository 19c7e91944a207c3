import type { Settings } from '../settings/settings';
import type { ConnectivityStatus } from '../sync/Connectivity';
import type { AppStateMonitor } from '../system/AppStateMonitor';
import type { BackgroundService } from '../system/BackgroundService';
import type { ErrorReporter } from '../system/ErrorReporter';
import { ObservableValue } from '../system/ObservableValue';
import type { ReadonlyValue } from '../system/ObservableValue';
import { SERVICE_STOPPED_NOTIFICATION } from './notificationContent';
import type { Notifier } from './Notifier';

interface BackgroundServiceControllerOptions {
  service: BackgroundService;
  connectivity: ReadonlyValue<ConnectivityStatus>;
  settings: ReadonlyValue<Settings>;
  appStateMonitor: AppStateMonitor;
  notifier: Notifier;
  errors: ErrorReporter;
}

function formatStatusText({ mode, nearbyPeerCount }: ConnectivityStatus): string {
  const modeLabel = { online: 'Online', mesh: 'Mesh only', offline: 'Offline' }[mode];
  const phoneCount = `${nearbyPeerCount || 'no'} ${nearbyPeerCount === 1 ? 'phone' : 'phones'}`;
  return `${modeLabel} · ${phoneCount} nearby`;
}

/** Runs Android's foreground service, keeps its notification true, and tells the user when it has stopped. */
export class BackgroundServiceController {
  readonly isRunning = new ObservableValue(false);
  private isStarting = false;

  constructor(private readonly options: BackgroundServiceControllerOptions) {}

  start(): void {
    const { appStateMonitor, connectivity, errors, service, settings } = this.options;
    connectivity.onChange((status, previousStatus) => {
      if (service.isRunning() && formatStatusText(status) !== formatStatusText(previousStatus)) {
        errors.logRejection('update the background service', service.updateStatus(formatStatusText(status)));
      }
    });
    settings.onChange(() => void this.startService());
    appStateMonitor.onChange(() => void this.startService());
    void this.startService();
  }

  /** Does nothing in the background or before onboarding ends. Never rejects. */
  async startService(): Promise<void> {
    const { appStateMonitor, connectivity, errors, notifier, service, settings } = this.options;
    const isAllowed = appStateMonitor.isForeground() && settings.getValue().hasCompletedOnboarding;
    if (isAllowed && !this.isStarting && !service.isRunning()) {
      this.isStarting = true;
      try {
        await service.start(formatStatusText(connectivity.getValue()));
        // The mode can have changed while the service was starting.
        await service.updateStatus(formatStatusText(connectivity.getValue()));
        await notifier.dismissNotification(SERVICE_STOPPED_NOTIFICATION.id);
      } catch (error) {
        errors.logError('start the background service', error);
      }
      this.isStarting = false;
    }
    this.isRunning.setValue(service.isRunning());
  }

  /** The service does not return after a reboot, and only the foreground may start it. */
  async warnIfStopped(): Promise<void> {
    const { appStateMonitor, notifier, service, settings } = this.options;
    if (
      service.isRunning() ||
      appStateMonitor.isForeground() ||
      !settings.getValue().hasCompletedOnboarding
    ) {
      return;
    }
    if (!(await notifier.listShownIds()).includes(SERVICE_STOPPED_NOTIFICATION.id)) {
      await notifier.showNotification(SERVICE_STOPPED_NOTIFICATION);
    }
  }
}
