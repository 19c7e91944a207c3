import { once } from 'node:events';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { HEARTBEAT_INTERVAL_MS, SUBSCRIBE_TIMEOUT_MS } from '../src/push/PushSocket.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert } from './support/fixtures.js';
import { insertAlertCopies } from './support/insertAlertCopies.js';
import { PushClient } from './support/PushClient.js';

const deployment = setUpDeployment();

afterEach(() => {
  vi.useRealTimers();
});

describe('socket limits', () => {
  it('closes with 1009 after an oversized message', async () => {
    const client = await PushClient.connect(deployment.api);

    client.send({ type: 'subscribe', token: 'x'.repeat(1_024) });

    expect(await client.closeCode).toBe(1009);
  });

  it('closes with 4429 after too many messages', async () => {
    const client = await PushClient.subscribe(deployment.api);

    for (let index = 0; index < 130; index++) client.send({ type: 'ping' });

    expect(await client.closeCode).toBe(4429);
  });

  it('closes with 4408 when no subscription arrives', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const client = await PushClient.connect(deployment.api);

    vi.advanceTimersByTime(SUBSCRIBE_TIMEOUT_MS);

    expect(await client.closeCode).toBe(4408);
  });

  it('limits the unsubscribed sockets of an address', async () => {
    const { api } = await deployment.startInstance({ MAX_UNSUBSCRIBED_SOCKETS: '1' });
    await PushClient.connect(api);

    await expect(PushClient.connect(api)).rejects.toThrow('429');
  });

  it('counts neither subscribers nor other addresses towards that limit', async () => {
    const { api } = await deployment.startInstance({ MAX_UNSUBSCRIBED_SOCKETS: '1' });
    await PushClient.subscribe(api);
    await PushClient.connect(api, { headers: { 'X-Forwarded-For': '192.0.2.1' } });

    await expect(PushClient.connect(api)).resolves.toBeDefined();
  });

  it('drops a subscriber that has stopped reading, and serves the others', async () => {
    const { api, metricsUrl } = await deployment.startInstance({ METRICS_PORT: '0' });
    const issuer = await deployment.createIssuer();
    const [slowClient, client] = [await PushClient.subscribe(api), await PushClient.subscribe(api)];
    const largeAlert = createSignedAlert(issuer, { body: '🌊'.repeat(500) });
    const isDropped = async () =>
      (await (await fetch(`${metricsUrl}/metrics`)).text()).includes('{reason="slow"} 1');
    slowClient.socket.pause();

    // The kernel buffers several megabytes, depending on the system.
    for (let alertCount = 101; !(await isDropped()); alertCount += 101) {
      await insertAlertCopies(deployment.database, largeAlert, {
        count: 100,
        firstReceivedAt: new Date(Date.now() + alertCount),
        intervalMs: 1,
      });
      await api.publishAlert(issuer);
      await expect.poll(() => client.getAlerts().length).toBe(alertCount);
    }
    slowClient.socket.resume();

    expect(await slowClient.closeCode).toBe(1006);
  });
});

describe('heartbeat', () => {
  async function subscribeWithFakeHeartbeat(options: { autoPong: boolean }): Promise<PushClient> {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    return PushClient.subscribe((await deployment.startInstance()).api, undefined, options);
  }

  it('drops a subscriber that is silent and answers no ping', async () => {
    const client = await subscribeWithFakeHeartbeat({ autoPong: false });

    vi.advanceTimersByTime(3 * HEARTBEAT_INTERVAL_MS);

    expect(await client.closeCode).toBe(1006);
  });

  it('keeps a silent subscriber that answers the ping', async () => {
    const client = await subscribeWithFakeHeartbeat({ autoPong: true });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);
    await once(client.socket, 'ping');
    // The reply to this frame shows that the server has read the automatic pong.
    client.socket.ping();
    await once(client.socket, 'pong');
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    await expect(client.waitForPong()).resolves.toBeUndefined();
  });
});
