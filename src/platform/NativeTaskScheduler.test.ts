import { executeTask, registeredTasks } from '../../test/native/taskManager';
import { NativeTaskScheduler } from './NativeTaskScheduler';

const RESULT_SUCCESS = 1;
const RESULT_FAILED = 2;

it('asks the OS to run the task every 15 minutes', async () => {
  await new NativeTaskScheduler(jest.fn()).registerTask(jest.fn());

  expect([...registeredTasks.values()]).toEqual([
    { type: 'backgroundTask', options: { minimumInterval: 15 } },
  ]);
});

it('can run the task before the registration has resolved', async () => {
  await new NativeTaskScheduler(jest.fn()).registerTask(jest.fn());
  const taskAfterRelaunch = jest.fn(async () => {});

  void new NativeTaskScheduler(jest.fn()).registerTask(taskAfterRelaunch);
  const result = executeTask('backgroundTask');

  expect(taskAfterRelaunch).toHaveBeenCalledTimes(1);
  expect(await result).toBe(RESULT_SUCCESS);
});

it('logs a failure and reports it to the OS', async () => {
  const logError = jest.fn();
  const error = new Error('The database is locked');
  await new NativeTaskScheduler(logError).registerTask(() => Promise.reject(error));

  expect(await executeTask('backgroundTask')).toBe(RESULT_FAILED);
  expect(logError).toHaveBeenCalledWith('run the background task', error);
});
