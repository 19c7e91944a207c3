import { installExpoModule } from './installExpoModule';

const EVENT_NAME = 'TaskManager.executeTask';

export const registeredTasks = new Map<string, { type: 'backgroundTask' | 'location'; options: unknown }>();

const taskManagerModule = installExpoModule('ExpoTaskManager', {
  EVENT_NAME,
  isTaskRegisteredAsync: async (taskName: string) => registeredTasks.has(taskName),
  notifyTaskFinishedAsync: jest.fn(),
});

installExpoModule('ExpoBackgroundTask', {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (taskName: string, options: unknown) =>
    void registeredTasks.set(taskName, { type: 'backgroundTask', options }),
});

/** Runs the registered task of `type` as the OS does, and resolves with its result once it has finished. */
export function executeTask(
  type: 'backgroundTask' | 'location',
  body: { data?: unknown; error?: unknown } = {},
): Promise<unknown> {
  const [taskName] = [...registeredTasks].find(([, task]) => task.type === type)!;
  return new Promise((resolve) => {
    taskManagerModule.notifyTaskFinishedAsync.mockImplementation(async (_name, { result }) =>
      resolve(result),
    );
    taskManagerModule.emit(EVENT_NAME, {
      data: {},
      error: null,
      ...body,
      executionInfo: { eventId: '1', taskName },
    });
  });
}

beforeEach(() => registeredTasks.clear());
