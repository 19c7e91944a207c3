/** A binary heap whose top is the least value by `compare`. */
export class MinHeap<Value> {
  private readonly values: Value[] = [];

  constructor(private readonly compare: (first: Value, second: Value) => number) {}

  peek(): Value | undefined {
    return this.values[0];
  }

  push(value: Value): void {
    const { values, compare } = this;
    let index = values.length;
    while (index > 0) {
      const parentIndex = (index - 1) >> 1;
      if (compare(values[parentIndex]!, value) <= 0) break;
      values[index] = values[parentIndex]!;
      index = parentIndex;
    }
    values[index] = value;
  }

  pop(): void {
    const { values, compare } = this;
    const lastValue = values.pop();
    if (lastValue === undefined || values.length === 0) return;

    let index = 0;
    for (let childIndex = 1; childIndex < values.length; childIndex = 2 * index + 1) {
      const hasSibling = childIndex + 1 < values.length;
      if (hasSibling && compare(values[childIndex + 1]!, values[childIndex]!) < 0) childIndex += 1;
      if (compare(lastValue, values[childIndex]!) <= 0) break;
      values[index] = values[childIndex]!;
      index = childIndex;
    }
    values[index] = lastValue;
  }
}
