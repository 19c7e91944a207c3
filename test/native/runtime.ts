import { AppState, Platform } from 'react-native';
import type { AppStateStatus } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

globalThis.requestIdleCallback = (callback) => setImmediate(callback);

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

export function setAndroidApiLevel(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

/** Defines `tests` only under the Jest preset of `platform`. */
export function describePlatform(platform: 'android' | 'ios', tests: () => void): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, tests);
  }
}

export function flushPromises(): Promise<void> {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

beforeEach(() => {
  AppState.currentState = 'active';
  setAndroidApiLevel(36);
});
