import type { UserArea } from '../location/UserArea';
import type { Clock } from '../system/Clock';
import type { ServerClock } from '../system/ServerClock';
import { Timer } from '../system/Timer';
import type { AlertRepository } from './AlertRepository';
import { calculateExpiryMs, deriveAlertState } from './alertState';
import type { AlertStore } from './AlertStore';
import type { ReceivedAlert } from './ReceivedAlert';
import { MAX_ALERT_LIFETIME_MS } from './validation';

interface AlertLifecycleOptions {
  alertStore: AlertStore;
  alertRepository: AlertRepository;
  userArea: UserArea;
  clock: Clock;
  serverClock: ServerClock;
}

/** Derives `state` and `inArea` from cancellations, the time and the user's area. */
export class AlertLifecycle {
  private readonly expiryTimer: Timer;
  /** The latest time that a state was derived from. An earlier process may have used any time. */
  private latestEvaluationMs = Infinity;

  constructor(private readonly options: AlertLifecycleOptions) {
    this.expiryTimer = new Timer(options.clock, () => this.updateActiveAlerts());
  }

  start(): void {
    const { alertStore, serverClock, userArea } = this.options;
    alertStore.events.on('change', ({ changedAlerts }) => this.scheduleExpiry(changedAlerts));
    serverClock.events.on('correction', (differenceMs) => this.applyClockCorrection(differenceMs));
    userArea.onChange(() => this.updateActiveAlerts());
    this.updateActiveAlerts();
  }

  /** Stages an alert whose content or verification changed, and re-evaluates the alert that it cancels. */
  stageAlert(receivedAlert: Omit<ReceivedAlert, 'cancelledAtMs' | 'state' | 'inArea'>): void {
    const { alertStore, serverClock, userArea } = this.options;
    const { alert, expiresAtMs } = receivedAlert;
    const cancellation = alert.cancelsId === null ? alertStore.findCancellation(alert) : undefined;
    const cancelledAtMs = cancellation ? Date.parse(cancellation.alert.issuedAt) : null;
    const nowMs = serverClock.getTimeMs();
    this.latestEvaluationMs = Math.max(this.latestEvaluationMs, nowMs);
    const state = deriveAlertState({ cancelledAtMs, expiresAtMs }, nowMs);
    alertStore.stageAlert({ ...receivedAlert, cancelledAtMs, state, inArea: userArea.containsAlert(alert) });

    const target = alert.cancelsId === null ? undefined : alertStore.getAlert(alert.cancelsId);
    if (target?.alert.cancelsId === null) {
      this.stageAlert(target);
    }
  }

  /** Expiry also reverses, because an alert can have expired by a clock that was ahead. */
  updateActiveAlerts(): void {
    const { alertRepository, alertStore, serverClock, userArea } = this.options;
    const nowMs = serverClock.getTimeMs();
    const prematurelyExpiredIds =
      nowMs < this.latestEvaluationMs ? alertRepository.listPrematurelyExpiredIds(nowMs) : [];
    this.latestEvaluationMs = nowMs;
    for (const stored of [...alertStore.listActiveAlerts(), ...alertStore.getAlerts(prematurelyExpiredIds)]) {
      const state = deriveAlertState(stored, nowMs);
      const inArea = userArea.containsAlert(stored.alert);
      if (state !== stored.state || inArea !== stored.inArea) {
        alertStore.stageAlert({ ...stored, state, inArea });
      }
    }
    alertStore.commitChanges();
    this.expiryTimer.cancel();
    this.scheduleExpiry(alertStore.listActiveAlerts());
  }

  /** A clock that was behind made alerts look future-dated, and so shortened their lifetime. */
  private applyClockCorrection(differenceMs: number): void {
    const { alertStore } = this.options;
    for (const stored of alertStore.listActiveAlerts()) {
      if (differenceMs > 0 && stored.receivedAtMs < Date.parse(stored.alert.issuedAt)) {
        const receivedAtMs = stored.receivedAtMs + differenceMs;
        const expiresAtMs = calculateExpiryMs(stored.alert, receivedAtMs);
        alertStore.stageAlert({ ...stored, receivedAtMs, expiresAtMs });
      }
    }
    this.updateActiveAlerts();
  }

  /** Expires an alert on time, so that all phones drop it from their mesh inventories together. */
  private scheduleExpiry(receivedAlerts: ReceivedAlert[]): void {
    const { clock, serverClock } = this.options;
    const activeAlerts = receivedAlerts.filter(({ state }) => state === 'active');
    const delayMs = Math.min(...activeAlerts.map(({ expiresAtMs }) => expiresAtMs)) - serverClock.getTimeMs();
    if (delayMs <= MAX_ALERT_LIFETIME_MS) {
      this.expiryTimer.fireBy(clock.getTimeMs() + delayMs);
    }
  }
}
