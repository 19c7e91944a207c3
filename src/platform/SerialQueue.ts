/** Runs asynchronous operations one at a time, in the order of the calls. */
export class SerialQueue {
  private lastOperation: Promise<unknown> = Promise.resolve();

  run<Result>(operation: () => Promise<Result>): Promise<Result> {
    // A failure belongs to the caller of that operation and does not cancel later ones.
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
