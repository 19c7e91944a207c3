export interface BackgroundTaskScheduler {
  /** Call synchronously at start-up: the OS can launch the process only to run `task`. */
  registerTask(task: () => Promise<void>): Promise<void>;
}
