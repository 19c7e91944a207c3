import type { Alert, IssuerKey } from '../src/lib/alerts/alert';
import { BasePushChannel } from '../src/lib/sync/BasePushChannel';
import type { PushChannel } from '../src/lib/sync/PushChannel';
import type { Clock } from '../src/lib/system/Clock';

/** Emits scripted alerts on demand or after a delay, and can fail registration. */
export class FakePushChannel extends BasePushChannel {
  private serverChannel: PushChannel | null = null;
  private isRegistered = false;

  constructor(
    private readonly clock: Clock,
    private readonly shouldFailRegistration: () => boolean,
  ) {
    super();
  }

  /** Delegates registration to `serverChannel`, and emits its messages beside the scripted ones. */
  attachServerChannel(serverChannel: PushChannel): void {
    this.serverChannel = serverChannel;
    serverChannel.onAlert((alert) => this.events.emit('alert', alert));
    serverChannel.onIssuerKey((issuerKey) => this.events.emit('issuerKey', issuerKey));
    serverChannel.onSubscriptionChange((isSubscribed) =>
      this.events.emit('subscriptionChange', isSubscribed),
    );
    serverChannel.onHeartbeat(() => this.events.emit('heartbeat'));
  }

  /** Emits `issuerKey` and then `alerts`, in order. They are lost if the channel is not registered by then. */
  pushAlerts(issuerKey: IssuerKey, alerts: Alert[], delayMs = 0): void {
    this.clock.scheduleTimeout(() => {
      if (this.isRegistered) {
        this.events.emit('issuerKey', issuerKey);
        alerts.forEach((alert) => this.events.emit('alert', alert));
      }
    }, delayMs);
  }

  async register(): Promise<string | null> {
    this.isRegistered = !this.shouldFailRegistration();
    return this.isRegistered && this.serverChannel ? this.serverChannel.register() : null;
  }

  unregister(): void {
    this.isRegistered = false;
    this.serverChannel?.unregister();
  }
}
