import { createNanoEvents } from 'nanoevents';
import type { AppStateMonitor } from '../../../src/lib/system/AppStateMonitor';
import type { Unsubscribe } from '../../../src/lib/system/events';
import type { NetworkMonitor } from '../../../src/lib/system/NetworkMonitor';

class FakeMonitor {
  readonly events = createNanoEvents<{ change: (value: boolean) => void }>();

  constructor(public value = true) {}

  setValue(value: boolean): void {
    this.value = value;
    this.events.emit('change', value);
  }

  onChange(listener: (value: boolean) => void): Unsubscribe {
    return this.events.on('change', listener);
  }
}

export class FakeNetworkMonitor extends FakeMonitor implements NetworkMonitor {
  async isConnected(): Promise<boolean> {
    return this.value;
  }
}

export class FakeAppStateMonitor extends FakeMonitor implements AppStateMonitor {
  isForeground(): boolean {
    return this.value;
  }
}
