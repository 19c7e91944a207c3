import type { ReportError } from './events';
import { ObservableValue } from './ObservableValue';

export class ErrorReporter {
  /** A new object for each failure. The UI sets it to null when the user dismisses the report. */
  readonly storageFailure = new ObservableValue<{ operation: string } | null>(null);

  constructor(readonly logError: ReportError) {}

  /** Logs the failure and lets the UI tell the user. */
  reportStorageFailure(operation: string, error: unknown): void {
    this.logError(operation, error);
    this.storageFailure.setValue({ operation });
  }

  /** Runs a synchronous write and returns whether it succeeded. */
  attemptWrite(operation: string, write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      this.reportStorageFailure(operation, error);
      return false;
    }
  }

  /** Logs the rejection of a promise that no caller awaits. */
  logRejection(operation: string, promise: Promise<unknown>): void {
    promise.catch((error: unknown) => this.logError(operation, error));
  }
}
