/** A binary heap of numbers with the least on top. */
export class MinHeap {
  private readonly values: number[] = [];

  peek(): number | undefined {
    return this.values[0];
  }

  push(value: number): void {
    const { values } = this;
    let index = values.length;
    while (index > 0) {
      const parentIndex = (index - 1) >> 1;
      if (values[parentIndex]! <= value) break;
      values[index] = values[parentIndex]!;
      index = parentIndex;
    }
    values[index] = value;
  }

  pop(): void {
    const { values } = this;
    const lastValue = values.pop();
    if (lastValue === undefined || values.length === 0) return;

    let index = 0;
    for (let childIndex = 1; childIndex < values.length; childIndex = 2 * index + 1) {
      if (childIndex + 1 < values.length && values[childIndex + 1]! < values[childIndex]!) childIndex += 1;
      if (lastValue <= values[childIndex]!) break;
      values[index] = values[childIndex]!;
      index = childIndex;
    }
    values[index] = lastValue;
  }
}
