import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from './events';

export interface ReadonlyValue<T> {
  getValue(): T;
  onChange(listener: (value: T, previousValue: T) => void): Unsubscribe;
}

/** The state of a service. Other services and the UI's stores subscribe to it. */
export class ObservableValue<T> implements ReadonlyValue<T> {
  private readonly events = createNanoEvents<{ change: (value: T, previousValue: T) => void }>();

  constructor(private value: T) {}

  getValue(): T {
    return this.value;
  }

  setValue(value: T): void {
    const previousValue = this.value;
    if (value !== previousValue) {
      this.value = value;
      this.events.emit('change', value, previousValue);
    }
  }

  onChange(listener: (value: T, previousValue: T) => void): Unsubscribe {
    return this.events.on('change', listener);
  }
}
