import {
  createLocationFix,
  emitWatchedLocation,
  locationModule,
  locationWatchIds,
} from '../../test/native/location';
import { flushPromises, setAppState } from '../../test/native/runtime';
import { executeTask, registeredTasks } from '../../test/native/taskManager';
import { NativeLocationProvider } from './NativeLocationProvider';

const LISBON = { lat: 38.72, lon: -9.14 };
const PORTO = { lat: 41.15, lon: -8.61 };

function createProvider() {
  const options = { runBackgroundTask: jest.fn(async () => {}), logError: jest.fn() };
  const provider = new NativeLocationProvider(options);
  const onLocation = jest.fn();
  provider.onLocation(onLocation);
  return { provider, onLocation, ...options };
}

function deliverBackgroundFixes(...fixes: unknown[]): Promise<unknown> {
  return executeTask('location', { data: { locations: fixes } });
}

it('returns the current coordinates', async () => {
  locationModule.getCurrentPositionAsync.mockResolvedValue(createLocationFix(LISBON));

  expect(await createProvider().provider.getCurrentLocation()).toEqual(LISBON);
});

it('delivers foreground updates without a background task', async () => {
  const { provider, onLocation } = createProvider();
  await provider.startTracking({ inBackground: false });

  emitWatchedLocation(LISBON);

  expect(onLocation).toHaveBeenCalledWith(LISBON);
  expect(registeredTasks.size).toBe(0);
});

it('ends on the newest fix of a background batch', async () => {
  const { provider, onLocation } = createProvider();
  await provider.startTracking({ inBackground: true });

  await deliverBackgroundFixes(createLocationFix(LISBON, 1), createLocationFix(PORTO, 2));

  expect(onLocation).toHaveBeenLastCalledWith(PORTO);
});

it('starts from the cached location of the OS', async () => {
  locationModule.getLastKnownPositionAsync.mockResolvedValue(createLocationFix(LISBON));
  const { provider, onLocation } = createProvider();

  await provider.startTracking({ inBackground: true });

  expect(onLocation).toHaveBeenCalledWith(LISBON);
});

it('replays a location that arrived before the listener', async () => {
  const { provider } = createProvider();
  await provider.startTracking({ inBackground: true });
  await deliverBackgroundFixes(createLocationFix(PORTO));
  const lateListener = jest.fn();

  provider.onLocation(lateListener);

  expect(lateListener).toHaveBeenCalledWith(PORTO);
});

it.each([true, false])('keeps one source of updates when inBackground becomes %s', async (inBackground) => {
  const { provider } = createProvider();

  await Promise.all([
    provider.startTracking({ inBackground: !inBackground }),
    provider.startTracking({ inBackground }),
  ]);

  expect([registeredTasks.size, locationWatchIds.size]).toEqual(inBackground ? [1, 0] : [0, 1]);
});

it('stops the background updates of an earlier process', async () => {
  await createProvider().provider.startTracking({ inBackground: true });

  await createProvider().provider.stopTracking();

  expect(registeredTasks.size).toBe(0);
});

it('stops a foreground watch that is still starting', async () => {
  const { provider } = createProvider();

  await Promise.all([provider.startTracking({ inBackground: false }), provider.stopTracking()]);

  expect(locationWatchIds.size).toBe(0);
});

it('keeps a background launch alive until the background task has run', async () => {
  const { provider, runBackgroundTask } = createProvider();
  await provider.startTracking({ inBackground: true });
  setAppState('background');
  runBackgroundTask.mockReturnValue(new Promise(() => {}));
  const onTaskFinish = jest.fn();

  void deliverBackgroundFixes(createLocationFix(LISBON)).then(onTaskFinish);
  await flushPromises();

  expect(onTaskFinish).not.toHaveBeenCalled();
});

it('runs the background task for the first update only', async () => {
  const { provider, runBackgroundTask } = createProvider();
  await provider.startTracking({ inBackground: true });
  setAppState('background');

  await deliverBackgroundFixes(createLocationFix(LISBON, 1));
  await deliverBackgroundFixes(createLocationFix(PORTO, 2));

  expect(runBackgroundTask).toHaveBeenCalledTimes(1);
});

it('logs a failed background update', async () => {
  const { provider, logError } = createProvider();
  await provider.startTracking({ inBackground: true });
  const error = { code: 0, message: 'kCLErrorDomain error 0' };

  await executeTask('location', { data: null, error });

  expect(logError).toHaveBeenCalledWith('receive a background location', error);
});
