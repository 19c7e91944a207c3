import type { KeyValueStorage } from '../../../src/lib/system/KeyValueStorage';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isFull) {
      throw new Error(`no space left for key ${key}`);
    }
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
