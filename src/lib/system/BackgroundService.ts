/** Android's foreground service, which keeps timers, the mesh and the push socket running. */
export interface BackgroundService {
  isRunning(): boolean;
  /** Android accepts this call only while the app is in the foreground. */
  start(statusText: string): Promise<void>;
  updateStatus(statusText: string): Promise<void>;
}
