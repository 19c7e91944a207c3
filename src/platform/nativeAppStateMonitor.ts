import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';
import type { AppStateMonitor } from '../lib/system/AppStateMonitor';

// iOS reports "inactive" while a system prompt or Control Center covers the app.
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export const nativeAppStateMonitor: AppStateMonitor = {
  isForeground: () => isForegroundState(AppState.currentState),
  onChange(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) !== wasForeground) {
        wasForeground = !wasForeground;
        listener(wasForeground);
      }
    });
    return () => subscription.remove();
  },
};
