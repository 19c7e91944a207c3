import { z } from 'zod';
import type { ErrorReporter } from './ErrorReporter';
import type { Unsubscribe } from './events';
import type { KeyValueStorage } from './KeyValueStorage';
import { ObservableValue } from './ObservableValue';
import type { ReadonlyValue } from './ObservableValue';

export interface StorageFormat<T> {
  key: string;
  version: number;
  schema: z.ZodType<T>;
  defaultValue: T;
}

/** An observable value stored as the JSON `{ version, value }`. It applies at once, even if the write fails. */
export class PersistedValue<T> implements ReadonlyValue<T> {
  private readonly state: ObservableValue<T>;
  private lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(
    private readonly format: StorageFormat<T>,
    private readonly storage: KeyValueStorage,
    private readonly errors: ErrorReporter,
  ) {
    this.state = new ObservableValue(format.defaultValue);
  }

  /** An unreadable value is reported and replaced by the default, so that alerts still arrive. */
  static async load<T>(
    format: StorageFormat<T>,
    storage: KeyValueStorage,
    errors: ErrorReporter,
  ): Promise<PersistedValue<T>> {
    const persistedValue = new PersistedValue(format, storage, errors);
    try {
      const json = await storage.getItem(format.key);
      if (json !== null) {
        const envelopeSchema = z.object({ version: z.literal(format.version), value: format.schema });
        persistedValue.state.setValue(envelopeSchema.parse(JSON.parse(json)).value);
      }
    } catch (error) {
      errors.reportStorageFailure(`read ${format.key}`, error);
    }
    return persistedValue;
  }

  getValue(): T {
    return this.state.getValue();
  }

  onChange(listener: (value: T, previousValue: T) => void): Unsubscribe {
    return this.state.onChange(listener);
  }

  /** Writes run in call order. A failed write is reported, so the promise never rejects. */
  setValue(value: T): Promise<boolean> {
    const write = this.lastWrite.then(() => this.writeValue(value));
    this.lastWrite = write;
    this.state.setValue(value);
    return write;
  }

  updateFields(fields: Partial<T>): void {
    void this.setValue({ ...this.getValue(), ...fields });
  }

  private async writeValue(value: T): Promise<boolean> {
    const { key, version } = this.format;
    try {
      await (value === null
        ? this.storage.removeItem(key)
        : this.storage.setItem(key, JSON.stringify({ version, value })));
      return true;
    } catch (error) {
      this.errors.reportStorageFailure(`write ${key}`, error);
      return false;
    }
  }
}
