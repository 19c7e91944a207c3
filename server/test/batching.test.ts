import { describe, expect, it, vi } from 'vitest';
import { createSharedQuery } from '../src/db/batching.js';

describe('createSharedQuery', () => {
  it('runs one query for each distinct key of concurrent calls', async () => {
    const runQuery = vi.fn(async (key: string) => key.toUpperCase());
    const query = createSharedQuery(runQuery);

    expect(await Promise.all(['a', 'b', 'a'].map(query))).toEqual(['A', 'B', 'A']);
    expect(runQuery).toHaveBeenCalledTimes(2);
  });

  it('never answers with a query that started before the call', async () => {
    const runQuery = vi
      .fn()
      .mockReturnValueOnce(new Promise(() => {}))
      .mockResolvedValue('fresh');
    const query = createSharedQuery(runQuery);
    void query('a');
    await expect.poll(() => runQuery).toHaveBeenCalled();

    expect(await query('a')).toBe('fresh');
  });

  it('does not remember a failure', async () => {
    const query = createSharedQuery(
      vi.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('recovered'),
    );
    await expect(query('a')).rejects.toThrow('down');

    expect(await query('a')).toBe('recovered');
  });
});
