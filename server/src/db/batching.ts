import DataLoader from 'dataloader';

export const BATCH_INTERVAL_MS = 10;

/**
 * Lets concurrent callers share a query, for the moment when every phone reconnects.
 *
 * A call after a quiet period runs at once, and later calls wait for the next batch. Nothing is cached: a batch
 * starts after all of its calls, so each caller sees everything that was committed before it called.
 */
export function createBatchedQuery<Key, Value>(
  runBatch: DataLoader.BatchLoadFn<Key, Value>,
): (key: Key) => Promise<Value> {
  let nextBatchTimeMs = 0;

  function scheduleBatch(dispatch: () => void): void {
    const delayMs = Math.max(0, nextBatchTimeMs - performance.now());
    nextBatchTimeMs = performance.now() + delayMs + BATCH_INTERVAL_MS;
    if (delayMs === 0) queueMicrotask(dispatch);
    else setTimeout(dispatch, delayMs);
  }

  const loader = new DataLoader(runBatch, { cache: false, batchScheduleFn: scheduleBatch });
  return (key) => loader.load(key);
}

/** A batched query that runs `runQuery` once for each distinct key of a batch. */
export function createSharedQuery<Key, Value>(
  runQuery: (key: Key) => Promise<Value>,
): (key: Key) => Promise<Value> {
  return createBatchedQuery((keys) => {
    const resultByKey = new Map<Key, Promise<Value>>();
    return Promise.all(
      keys.map((key) => {
        const result = resultByKey.get(key) ?? runQuery(key);
        resultByKey.set(key, result);
        return result;
      }),
    );
  });
}
