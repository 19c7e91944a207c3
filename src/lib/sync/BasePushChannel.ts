import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '../system/events';
import type { PushChannel } from './PushChannel';

interface PushEvents {
  alert: (alert: unknown) => void;
  issuerKey: (issuerKey: unknown) => void;
  subscriptionChange: (isSubscribed: boolean) => void;
  heartbeat: () => void;
}

/** The listener registry of a `PushChannel`. */
export abstract class BasePushChannel implements PushChannel {
  protected readonly events = createNanoEvents<PushEvents>();

  abstract register(): Promise<string | null>;

  abstract unregister(): void;

  onAlert(listener: PushEvents['alert']): Unsubscribe {
    return this.events.on('alert', listener);
  }

  onIssuerKey(listener: PushEvents['issuerKey']): Unsubscribe {
    return this.events.on('issuerKey', listener);
  }

  onSubscriptionChange(listener: PushEvents['subscriptionChange']): Unsubscribe {
    return this.events.on('subscriptionChange', listener);
  }

  onHeartbeat(listener: PushEvents['heartbeat']): Unsubscribe {
    return this.events.on('heartbeat', listener);
  }
}
