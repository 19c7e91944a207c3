import { setTimeout as sleep } from 'node:timers/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import type { ApiClient } from './support/ApiClient.js';
import { DatabaseProxy } from './support/DatabaseProxy.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert } from './support/fixtures.js';
import type { TestIssuer } from './support/fixtures.js';
import { PushClient } from './support/PushClient.js';
import { stopProcess } from './support/serverProcess.js';
import { RETRY_DELAY_MS, SimulatedPhone } from './support/SimulatedPhone.js';

const deployment = setUpDeployment();
let issuer: TestIssuer;
let proxy: DatabaseProxy;

beforeEach(async () => {
  issuer = await deployment.createIssuer();
  proxy = await DatabaseProxy.start(deployment.databaseUrl);
});

describe('an instance that loses its database', () => {
  let api: ApiClient;

  beforeEach(async () => {
    ({ api } = await deployment.startInstance({ DATABASE_URL: proxy.url }));
  });

  it('stays alive but is not ready', async () => {
    proxy.startOutage();

    expect((await api.send('GET /healthz')).status).toBe(200);
    expect(await api.getReadinessStatus()).toBe(503);
  });

  it('accepts alerts again after more failures than the pool has connections', async () => {
    for (let index = 0; index < 15; index++) {
      proxy.startOutage();
      await api.sendAlert(issuer, createSignedAlert(issuer));
      proxy.endOutage();
      await expect.poll(() => api.getReadinessStatus()).toBe(200);
    }

    expect((await api.sendAlert(issuer, createSignedAlert(issuer))).status).toBe(201);
  });

  it('tells a new subscriber to retry, not that its token is unknown', async () => {
    const token = await api.registerDevice();
    const client = await PushClient.connect(api);
    proxy.startOutage();

    client.send({ type: 'subscribe', token });

    expect(await client.closeCode).toBe(1013);
  });

  it('delivers the alerts and revocations of the outage afterwards', async () => {
    const client = await PushClient.subscribe(api);
    proxy.startOutage();
    const alerts = [await deployment.api.publishAlert(issuer), await deployment.api.publishAlert(issuer)];
    await deployment.revokeKey(issuer);

    proxy.endOutage();

    await expect.poll(() => client.getAlerts()).toEqual(alerts);
    expect(client.getIssuerKeys()).toMatchObject([{ keyId: issuer.issuerKey.keyId, revoked: true }]);
  });

  it('notices connections that stall without an error', async () => {
    const client = await PushClient.subscribe(api);
    proxy.stallConnections();

    const alert = await deployment.api.publishAlert(issuer);

    await expect.poll(() => client.getAlerts()).toEqual([alert]);
  });
});

describe('through restarts and database faults under load', () => {
  /** Uploads as the app's queue does, until the server acknowledges. Returns the alert's id. */
  async function uploadWithRetry(api: ApiClient): Promise<string> {
    const alert = createSignedAlert(issuer);
    for (;;) {
      const status = await api
        .sendAlert(issuer, alert)
        .then((response) => response.status, rethrowUnlessNetworkError);
      if (status === 200 || status === 201) return alert.id;
      await sleep(RETRY_DELAY_MS);
    }
  }

  function rethrowUnlessNetworkError(error: NodeJS.ErrnoException): undefined {
    if (!/^E(CONN|PIPE)/.test(error.code ?? '')) throw error;
  }

  it('no subscribed phone misses an alert', { timeout: 300_000 }, async () => {
    const databaseUrl = `${proxy.url}&application_name=under_test`;
    let server = await deployment.spawnInstance({ DATABASE_URL: databaseUrl });
    const { api } = server;
    const tokens = await Promise.all(Array.from({ length: 20 }, () => api.registerDevice()));
    const phones = tokens.map((token) => new SimulatedPhone(api, token));
    const alertIds: string[] = [];

    async function restartServer(signal: NodeJS.Signals): Promise<void> {
      await stopProcess(server.child, signal);
      alertIds.push(await uploadWithRetry(deployment.api));
      server = await deployment.spawnInstance({ DATABASE_URL: databaseUrl, PORT: new URL(api.url).port });
    }
    const faults = [
      () => restartServer('SIGTERM'),
      () => proxy.cutConnections(),
      () => restartServer('SIGKILL'),
      () =>
        deployment.runQuery(
          `select pg_terminate_backend(pid) from pg_stat_activity
           where datname = current_database() and application_name = 'under_test'`,
        ),
      async () => {
        proxy.startOutage();
        alertIds.push(await uploadWithRetry(deployment.api));
        proxy.endOutage();
      },
    ];

    for (const injectFault of faults) {
      await expect.poll(() => phones.every((phone) => phone.isSynchronized)).toBe(true);
      // Half go to the instance under test and half to a healthy one. The fault strikes while they are in flight.
      const uploads = Array.from({ length: 20 }, (_, index) =>
        uploadWithRetry(index % 2 ? api : deployment.api),
      );
      await Promise.race(uploads);
      await injectFault();
      alertIds.push(...(await Promise.all(uploads)));

      // Checked after each fault, so that the pull after a later restart cannot hide a missed push.
      await expect
        .poll(() => phones.map((phone) => phone.alertIds))
        .toEqual(phones.map(() => new Set(alertIds)));
    }
  });
});
