import { backgroundActionsModule, runHeadlessTask } from '../../test/native/backgroundActions';
import { flushPromises, setAndroidApiLevel } from '../../test/native/runtime';
import type { PermissionStatus } from '../lib/system/PermissionProvider';
import { AndroidForegroundService } from './AndroidForegroundService';

function createService(bluetoothStatus: PermissionStatus = 'granted'): AndroidForegroundService {
  return new AndroidForegroundService({
    getStatus: async () => bluetoothStatus,
    requestPermission: jest.fn(),
  });
}

afterEach(() => jest.useRealTimers());

it.each([
  [29, 'granted', ['connectedDevice', 'location']],
  [30, 'denied', ['connectedDevice', 'location']],
  [33, 'denied', ['connectedDevice']],
  [34, 'granted', ['connectedDevice']],
  [34, 'denied', ['specialUse']],
  [36, 'undetermined', ['specialUse']],
] as const)('starts on API level %d with Bluetooth %s as %j', async (apiLevel, status, expectedTypes) => {
  setAndroidApiLevel(apiLevel);

  await createService(status).start('Online');

  expect(backgroundActionsModule.start.mock.lastCall[0].foregroundServiceType).toEqual(expectedTypes);
});

it('is running once start has resolved', async () => {
  const service = createService();
  expect(service.isRunning()).toBe(false);

  await service.start('Online');

  expect(service.isRunning()).toBe(true);
});

it('starts the native service once for overlapping and repeated calls', async () => {
  const service = createService();

  await Promise.all([service.start('Online'), service.start('Online')]);
  await service.start('Online');

  expect(backgroundActionsModule.start).toHaveBeenCalledTimes(1);
});

it('rejects when Android refuses the service', async () => {
  jest.useFakeTimers();
  backgroundActionsModule.start.mockResolvedValueOnce(undefined);
  const service = createService();

  const assertion = expect(service.start('Online')).rejects.toThrow('did not start');
  await jest.runAllTimersAsync();

  await assertion;
  expect(service.isRunning()).toBe(false);
});

it('starts after an earlier attempt failed', async () => {
  backgroundActionsModule.start.mockRejectedValueOnce(new Error('startForegroundService() not allowed'));
  const service = createService();
  await expect(service.start('Online')).rejects.toThrow('not allowed');

  await service.start('Online');

  expect(service.isRunning()).toBe(true);
});

it('keeps a service that Android restarts in a new process', async () => {
  await createService().start('Online');
  const { taskName } = backgroundActionsModule.start.mock.lastCall[0];
  const serviceAfterRestart = createService();
  const onServiceStop = jest.fn();

  void runHeadlessTask(taskName).finally(onServiceStop);
  await flushPromises();

  expect(serviceAfterRestart.isRunning()).toBe(true);
  expect(onServiceStop).not.toHaveBeenCalled();
});

it('shows a new status in the notification', async () => {
  const service = createService();
  await service.start('Online');

  await service.updateStatus('Mesh only');

  expect(backgroundActionsModule.updateNotification.mock.lastCall[0].taskDesc).toBe('Mesh only');
});

it('posts no notification while the service is stopped', async () => {
  await createService().updateStatus('Mesh only');

  expect(backgroundActionsModule.updateNotification).not.toHaveBeenCalled();
});
