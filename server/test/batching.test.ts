import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { BATCH_INTERVAL_MS, createSharedQuery } from '../src/db/batching.js';

describe('createSharedQuery', () => {
  it('runs one query for each distinct key of concurrent calls', async () => {
    const runQuery = vi.fn(async (key: string) => key.toUpperCase());
    const query = createSharedQuery(runQuery);

    expect(await Promise.all(['a', 'b', 'a'].map(query))).toEqual(['A', 'B', 'A']);
    expect(runQuery).toHaveBeenCalledTimes(2);
  });

  it('defers a call that arrives during a query to a query of its own', async () => {
    let finishFirstQuery = (): void => {};
    const firstQuery = new Promise((resolve) => (finishFirstQuery = () => resolve('stale')));
    const runQuery = vi.fn().mockReturnValueOnce(firstQuery).mockResolvedValue('fresh');
    const query = createSharedQuery(runQuery);
    void query('a');
    await expect.poll(() => runQuery).toHaveBeenCalled();

    const laterResult = query('a');
    await sleep(2 * BATCH_INTERVAL_MS);
    expect(runQuery).toHaveBeenCalledOnce();
    finishFirstQuery();

    expect(await laterResult).toBe('fresh');
  });

  it('does not remember a failure', async () => {
    const query = createSharedQuery(
      vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('recovered'),
    );
    await expect(query('a')).rejects.toThrow('down');

    expect(await query('a')).toBe('recovered');
  });
});
