import type { Unsubscribe } from './events';

export interface AppStateMonitor {
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
