import type { BackgroundService } from '../../../src/lib/system/BackgroundService';

export class FakeBackgroundService implements BackgroundService {
  /** Null while the service is stopped. */
  statusText: string | null = null;
  canStart = true;

  isRunning(): boolean {
    return this.statusText !== null;
  }

  async start(statusText: string): Promise<void> {
    if (!this.canStart) {
      throw new Error('the OS refused to start the foreground service');
    }
    this.statusText = statusText;
  }

  async updateStatus(statusText: string): Promise<void> {
    this.statusText = statusText;
  }
}
