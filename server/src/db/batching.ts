import { setTimeout as sleep } from 'node:timers/promises';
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
  let previousBatch: Promise<unknown> = Promise.resolve();

  const loader = new DataLoader<Key, Value>(
    (keys) => {
      const values = runBatch(keys);
      // One batch at a time: when the database is slow, batches grow and do not queue for the pool.
      previousBatch = Promise.allSettled([values, sleep(BATCH_INTERVAL_MS)]);
      return values;
    },
    { cache: false, batchScheduleFn: (dispatch) => void previousBatch.then(dispatch) },
  );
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
