import { compareAlertPriority, getSeverityRank } from '../alerts/alert';
import type { AlertRepository } from '../alerts/AlertRepository';
import { AlertBatch } from '../alerts/AlertStore';
import type { AlertChange, AlertStore } from '../alerts/AlertStore';
import type { NotificationState, ReceivedAlert } from '../alerts/ReceivedAlert';
import type { Settings } from '../settings/settings';
import type { ErrorReporter } from '../system/ErrorReporter';
import type { ReadonlyValue } from '../system/ObservableValue';
import { buildAlertNotification, TEST_ALARM_NOTIFICATION } from './notificationContent';
import { selectNotificationState } from './notificationPolicy';
import type { Notifier } from './Notifier';

interface NotificationDispatcherOptions {
  alertStore: AlertStore;
  alertRepository: AlertRepository;
  notifier: Notifier;
  settings: ReadonlyValue<Settings>;
  errors: ErrorReporter;
}

/**
 * Brings each alert's notification in line with `selectNotificationState`. The state is saved after the OS has
 * the notification, so a killed process cannot lose one. The OS's own list keeps it from being shown twice.
 */
export class NotificationDispatcher {
  private idsShownAtStart = new Set<string>();
  /** The alerts whose update is running or has failed. */
  private readonly outdatedAlertIds = new Set<string>();
  private lastTask: Promise<void> = Promise.resolve();

  constructor(private readonly options: NotificationDispatcherOptions) {}

  start(): void {
    const { alertRepository, alertStore, notifier } = this.options;
    this.enqueueTask('list shown notifications', async () => {
      this.idsShownAtStart = new Set(await notifier.listShownIds());
    });
    alertStore.events.on('change', (change) => this.handleChange(change));
    this.dispatchPendingNotifications();
    this.enqueueUpdates(alertStore.getAlerts(alertRepository.listNotifiedIds()), new AlertBatch());
  }

  /** Shows the notifications that a killed process or a failing notifier left out. */
  dispatchPendingNotifications(): void {
    const { alertStore } = this.options;
    const receivedAlerts = [...alertStore.listActiveAlerts(), ...alertStore.getAlerts(this.outdatedAlertIds)];
    this.enqueueUpdates(receivedAlerts, new AlertBatch());
  }

  /** A background task awaits this, because the OS can suspend the process when the task ends. */
  waitUntilIdle(): Promise<void> {
    return this.lastTask;
  }

  /** A local notification only: no alert exists that could be stored or relayed. */
  async soundTestAlarm(): Promise<void> {
    await this.options.notifier.dismissNotification(TEST_ALARM_NOTIFICATION.id);
    await this.options.notifier.showNotification(TEST_ALARM_NOTIFICATION);
  }

  private handleChange({ changedAlerts, deletedAlerts, batch }: AlertChange): void {
    this.enqueueUpdates(changedAlerts, batch);
    for (const { hash, notificationState } of deletedAlerts) {
      if (notificationState !== 'none' && notificationState !== 'closed') {
        this.enqueueTask('dismiss notification', () => this.options.notifier.dismissNotification(hash));
      }
    }
  }

  private enqueueUpdates(receivedAlerts: ReceivedAlert[], batch: AlertBatch): void {
    const settings = this.options.settings.getValue();
    const outdatedAlerts = receivedAlerts
      .filter((stored) => selectNotificationState(stored, settings) !== stored.notificationState)
      .map(({ alert }) => alert)
      .sort(compareAlertPriority);
    for (const { id } of outdatedAlerts) {
      this.enqueueTask(`notify alert ${id}`, async () => {
        this.outdatedAlertIds.add(id);
        await this.updateNotification(id, batch);
        this.outdatedAlertIds.delete(id);
      });
    }
  }

  private enqueueTask(operation: string, task: () => Promise<void>): void {
    this.lastTask = this.lastTask
      .then(task)
      .catch((error: unknown) => this.options.errors.logError(operation, error));
  }

  private async updateNotification(alertId: string, batch: AlertBatch): Promise<void> {
    const { alertStore, settings } = this.options;
    const stored = alertStore.getAlert(alertId);
    const notificationState = stored && selectNotificationState(stored, settings.getValue());
    if (!notificationState || notificationState === stored.notificationState) {
      return;
    }
    await this.presentState(stored, notificationState, batch);
    // Another alert can have taken over the id in the meantime.
    if (alertStore.getAlert(alertId)?.hash === stored.hash) {
      alertStore.updateAlert(alertId, { notificationState });
    }
  }

  private async presentState(
    stored: ReceivedAlert,
    state: NotificationState,
    batch: AlertBatch,
  ): Promise<void> {
    const { notifier, settings } = this.options;
    if (state === 'closed' || state === 'none') {
      return notifier.dismissNotification(stored.hash);
    }
    const isFirst = stored.notificationState === 'none';
    if (isFirst && this.idsShownAtStart.has(stored.hash)) {
      return;
    }
    const severityRank = getSeverityRank(stored.alert.severity);
    const isAudible =
      isFirst &&
      severityRank > batch.soundedSeverityRank &&
      severityRank >= getSeverityRank(settings.getValue().soundMinSeverity);
    await notifier.showNotification(buildAlertNotification(stored, state, isAudible));
    if (isAudible) {
      batch.soundedSeverityRank = severityRank;
    }
  }
}
