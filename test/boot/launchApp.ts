// A module loads once per test file, so each file of this directory launches the app once.
import '../native/asset';
import '../native/backgroundActions';
import '../native/blePeripheral';
import '../native/blePlx';
import '../native/device';
import '../native/location';
import '../native/networking';
import '../native/notifications';
import { flushPromises, setAppState } from '../native/runtime';
import '../native/sqlite';
import '../native/views';
import { AUTHORITY_PUBLIC_KEY } from '../signedFixtures';
import { START_TIME_MS } from '../VirtualClock';

const TIME_STEP_MS = 10;
const MAX_STEP_COUNT = 500;

// With an empty cache, compiling every screen would count against the test's timeout.
jest.requireActual('../../src/bootstrap/registerApp');

/** Evaluates the production entry point, as the OS does in the background: no component is rendered. */
export function launchAppInBackground(): void {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test';
  process.env.EXPO_PUBLIC_AUTHORITY_PUBLIC_KEY = AUTHORITY_PUBLIC_KEY;
  jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['nextTick', 'requestIdleCallback'] });
  setAppState('background');
  jest.requireActual('../../index');
}

/** Advances the fake clock until `predicate` holds. */
export async function waitUntil(predicate: () => boolean): Promise<void> {
  for (let stepIndex = 0; !predicate(); stepIndex += 1) {
    if (stepIndex === MAX_STEP_COUNT) {
      throw new Error(`${predicate} was still false after ${MAX_STEP_COUNT * TIME_STEP_MS} ms`);
    }
    await flushPromises();
    jest.advanceTimersByTime(TIME_STEP_MS);
  }
}

// The production dependencies log every background failure with console.error.
beforeEach(() => jest.spyOn(console, 'error'));
afterEach(async () => {
  await flushPromises();
  expect(console.error).not.toHaveBeenCalled();
});
