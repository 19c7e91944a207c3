import { describe, expect, it } from 'vitest';
import type { Alert } from '../src/alerts/alert.js';
import { HOUR_MS, MINUTE_MS } from '../src/durations.js';
import type { ApiClient } from './support/ApiClient.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert, createTimestamp } from './support/fixtures.js';
import { stopProcess } from './support/serverProcess.js';

const WRITER_COUNT = 20;

const deployment = setUpDeployment();

function getSortedIds(alerts: Alert[]): string[] {
  return alerts.map(({ id }) => id).sort();
}

describe('with 20 concurrent writers', () => {
  it(
    'a reader that follows Next-Since sees each of 2,000 alerts exactly once',
    { timeout: 10 * MINUTE_MS },
    async () => {
      const issuer = await deployment.createIssuer();
      const instances = await Promise.all([deployment.spawnInstance(), deployment.spawnInstance()]);
      const getApi = (index: number) => instances[index % 2]?.api as ApiClient;
      const alerts = Array.from({ length: 2_000 }, (_, index) =>
        createSignedAlert(issuer, index === 1_000 ? { issuedAt: createTimestamp(-5 * HOUR_MS) } : {}),
      );
      let { nextSince } = await getApi(0).pullFeed();
      const queue = [...alerts];
      const seenAlerts: Alert[] = [];
      let isWriting = true;

      async function runWriter(_: unknown, writerIndex: number): Promise<void> {
        for (let alert = queue.shift(); alert; alert = queue.shift()) {
          expect((await getApi(writerIndex).sendAlert(issuer, alert)).status).toBe(201);
        }
      }
      async function runReader(): Promise<void> {
        for (let pullIndex = 0, isLastPull = false; !isLastPull; pullIndex++) {
          isLastPull = !isWriting;
          const pull = await getApi(pullIndex).pullFeed(nextSince);
          seenAlerts.push(...pull.alerts);
          nextSince = pull.nextSince;
        }
      }
      const writers = Promise.all(Array.from({ length: WRITER_COUNT }, runWriter)).finally(
        () => (isWriting = false),
      );
      await Promise.all([writers, runReader()]);

      expect(getSortedIds(seenAlerts)).toEqual(getSortedIds(alerts));
    },
  );

  it('every alert that got a 201 is in the feed after SIGKILL', async () => {
    const issuer = await deployment.createIssuer();
    const { api, child } = await deployment.spawnInstance();
    const acknowledgedAlerts: Alert[] = [];
    const writers = Promise.allSettled(
      Array.from({ length: WRITER_COUNT }, async () => {
        for (;;) acknowledgedAlerts.push(await api.publishAlert(issuer));
      }),
    );
    await expect.poll(() => acknowledgedAlerts.length).toBeGreaterThan(100);

    await stopProcess(child, 'SIGKILL');
    await writers;

    const { alerts } = await (await deployment.spawnInstance()).api.pullFeed();
    expect(getSortedIds(alerts)).toEqual(expect.arrayContaining(getSortedIds(acknowledgedAlerts)));
  });
});
