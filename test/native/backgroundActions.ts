import { AppRegistry, NativeModules } from 'react-native';

const taskProviders = new Map<string, () => (data: unknown) => Promise<void>>();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((taskName, taskProvider) => void taskProviders.set(taskName, taskProvider));

/** Runs a headless task as the service does. The service stops when the returned promise settles. */
export function runHeadlessTask(taskName: string): Promise<void> {
  return taskProviders.get(taskName)!()({});
}

export const backgroundActionsModule = {
  // The native method resolves before the service starts.
  start: jest.fn(async ({ taskName }: { taskName: string }) => void setImmediate(runHeadlessTask, taskName)),
  updateNotification: jest.fn(async () => {}),
};
NativeModules.RNBackgroundActions = backgroundActionsModule;

beforeEach(() => jest.clearAllMocks());
