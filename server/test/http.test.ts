import { describe, expect, it } from 'vitest';
import { setUpDeployment } from './support/Deployment.js';

const ORIGIN = 'https://dashboard.example.org';

const deployment = setUpDeployment();

describe('headers', () => {
  it('forbid caching', async () => {
    const { headers } = await deployment.api.send('GET /alerts');

    expect(headers['cache-control']).toBe('no-store');
    expect(headers.etag).toBeUndefined();
  });

  it('let a listed origin read the clock, the cursor and the retry delay', async () => {
    const { api } = await deployment.startInstance({ CORS_ORIGINS: ORIGIN });

    const { headers } = await api.send('GET /alerts', { headers: { Origin: ORIGIN } });

    expect(headers['access-control-allow-origin']).toBe(ORIGIN);
    expect(headers['access-control-expose-headers']).toBe('Date,Next-Since,Link,Retry-After');
  });

  it('allow no origin by default', async () => {
    const { headers } = await deployment.api.send('GET /alerts', { headers: { Origin: ORIGIN } });

    expect(headers['access-control-allow-origin']).toBeUndefined();
  });
});

describe('request limit', () => {
  it.each([
    ['another address', 'loopback', '192.0.2.1', '192.0.2.2', 200],
    ['another IPv6 prefix', 'loopback', '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
    ['the same IPv6 prefix', 'loopback', '2001:db8::1', '2001:db8::2', 429],
    ['the same address in IPv6 form', 'loopback', '192.0.2.1', '::ffff:192.0.2.1', 429],
    ['a client that prepends an address', 'loopback', '192.0.2.1', '192.0.2.9, 192.0.2.1', 429],
    ['an address that no trusted proxy reported', '', '192.0.2.1', '192.0.2.2', 429],
    ['values that are not addresses', 'loopback', 'first', 'second', 429],
  ])(
    'answers %s as specified',
    async (_description, trustProxy, firstAddress, secondAddress, expectedStatus) => {
      const { api } = await deployment.startInstance({ REQUESTS_PER_MINUTE: '1', TRUST_PROXY: trustProxy });
      await api.send('GET /alerts', { address: firstAddress });

      expect((await api.send('GET /alerts', { address: secondAddress })).status).toBe(expectedStatus);
    },
  );

  it('exempts the health checks', async () => {
    const { api } = await deployment.startInstance({ REQUESTS_PER_MINUTE: '1' });
    await api.send('GET /alerts');

    expect(await api.getReadinessStatus()).toBe(200);
  });
});
