import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Engine } from '../lib/engine/createEngine';
import { SECOND_MS } from '../lib/system/durations';
import { Timer } from '../lib/system/Timer';

export interface TimeState {
  /** The server-corrected time. */
  nowMs: number;
}

/** Ticks each second in the foreground only. A component selects a formatted text, and renders when that changes. */
export function createTimeStore({ appStateMonitor, clock, serverClock }: Engine): StoreApi<TimeState> {
  const store = createStore<TimeState>(() => ({ nowMs: serverClock.getTimeMs() }));
  const tickTimer = new Timer(clock, updateTime);

  function updateTime(): void {
    store.setState({ nowMs: serverClock.getTimeMs() });
    if (appStateMonitor.isForeground()) {
      tickTimer.restart(SECOND_MS);
    }
  }

  appStateMonitor.onChange(updateTime);
  updateTime();
  return store;
}
