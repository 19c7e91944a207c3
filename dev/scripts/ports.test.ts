import { once } from 'node:events';
import { createServer } from 'node:net';
import { assertPortIsFree, findFreePort } from './ports';

describe('assertPortIsFree', () => {
  it('accepts a port that nothing listens on', async () => {
    await expect(assertPortIsFree(await findFreePort(), 'Metro')).resolves.toBeUndefined();
  });

  it('names the port and its service when the port is in use', async () => {
    const port = await findFreePort();
    const server = createServer().listen(port);
    await once(server, 'listening');

    const result = assertPortIsFree(port, 'Metro').finally(() => server.close());

    await expect(result).rejects.toThrow(`Port ${port}, which Metro needs, is in use.`);
  });
});
