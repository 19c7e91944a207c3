import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTaskScheduler } from '../lib/system/BackgroundTaskScheduler';
import type { ReportError } from '../lib/system/events';

const TASK_NAME = 'sync-alerts';
// The shortest interval that Android allows. iOS chooses the time itself.
const MINIMUM_INTERVAL_MINUTES = 15;

export class NativeTaskScheduler implements BackgroundTaskScheduler {
  private task: (() => Promise<void>) | null = null;

  constructor(private readonly logError: ReportError) {}

  registerTask(task: () => Promise<void>): Promise<void> {
    this.task = task;
    defineTask(TASK_NAME, () => this.runTask());
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  }

  /** Never rejects. */
  async runTask(): Promise<BackgroundTaskResult> {
    try {
      await this.task?.();
      return BackgroundTaskResult.Success;
    } catch (error) {
      this.logError('run the background task', error);
      return BackgroundTaskResult.Failed;
    }
  }
}
