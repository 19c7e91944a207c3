/** Memoizes up to `maxSize` values, and evicts the oldest. */
export class BoundedCache<Key, Value extends string | null> {
  private readonly values = new Map<Key, Value>();

  constructor(private readonly maxSize: number) {}

  getOrCreate(key: Key, createValue: () => Value): Value {
    const cachedValue = this.values.get(key);
    if (cachedValue !== undefined) {
      return cachedValue;
    }
    const value = createValue();
    this.values.set(key, value);
    const [oldestKey] = this.values.keys();
    if (this.values.size > this.maxSize && oldestKey !== undefined) {
      this.values.delete(oldestKey);
    }
    return value;
  }
}
