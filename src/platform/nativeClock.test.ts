import '../../test/native/runtime';
import { nativeClock } from './nativeClock';

afterEach(() => jest.useRealTimers());

it('yields while timers are stopped, as they are in the background on Android', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'requestIdleCallback'] });

  await expect(nativeClock.yieldToEventLoop()).resolves.toBeUndefined();
});
