import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/durations.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert, createTimestamp } from './support/fixtures.js';
import type { TestIssuer } from './support/fixtures.js';
import { insertAlertCopies } from './support/insertAlertCopies.js';

const deployment = setUpDeployment();
let issuer: TestIssuer;

beforeEach(async () => {
  issuer = await deployment.createIssuer();
});

afterEach(() => {
  vi.useRealTimers();
});

function publishExpiredAlert() {
  return deployment.api.publishAlert(issuer, {
    issuedAt: createTimestamp(-2 * HOUR_MS),
    expiresAt: createTimestamp(-HOUR_MS),
  });
}

function fillFeed(count: number): Promise<void> {
  const firstReceivedAt = new Date(Date.now() - MINUTE_MS);
  return insertAlertCopies(deployment.database, createSignedAlert(issuer), {
    count,
    firstReceivedAt,
    intervalMs: 1,
  });
}

describe('GET /alerts', () => {
  it('returns only unexpired alerts without since', async () => {
    await publishExpiredAlert();
    const alert = await deployment.api.publishAlert(issuer);

    expect((await deployment.api.pullFeed()).alerts).toEqual([alert]);
  });

  it('orders by receive time, and includes expired alerts, with since', async () => {
    const { nextSince } = await deployment.api.pullFeed();
    const alerts = [await deployment.api.publishAlert(issuer), await publishExpiredAlert()];

    expect((await deployment.api.pullFeed(nextSince)).alerts).toEqual(alerts);
  });

  it('keeps the cursor on an empty page', async () => {
    await deployment.api.publishAlert(issuer);
    const { nextSince } = await deployment.api.pullFeed();

    expect(await deployment.api.pullFeed(nextSince)).toEqual({ alerts: [], nextSince });
  });

  it('moves the first cursor past expired alerts', async () => {
    await publishExpiredAlert();
    const { nextSince } = await deployment.api.pullFeed();

    expect((await deployment.api.pullFeed(nextSince)).alerts).toEqual([]);
  });

  it('corrects a cursor that lies in the future', async () => {
    const { nextSince } = await deployment.api.pullFeed('9999-12-31T23:59:59Z');
    const alert = await deployment.api.publishAlert(issuer);

    expect((await deployment.api.pullFeed(nextSince)).alerts).toEqual([alert]);
  });

  it.each(['0000-01-01T00:00:00Z', '2020-01-01T00:00:00%2B02:00'])('accepts since=%s', async (since) => {
    const alert = await deployment.api.publishAlert(issuer);

    expect((await deployment.api.pullFeed(since)).alerts).toEqual([alert]);
  });

  it('has no Link on a last page that is exactly full', async () => {
    await fillFeed(500);

    expect((await deployment.api.send('GET /alerts')).headers.link).toBeUndefined();
  });

  it('links to the next page after 500 alerts', async () => {
    await fillFeed(501);

    const { body, headers } = await deployment.api.send('GET /alerts');

    expect(body).toHaveLength(500);
    expect(headers.link).toBe(`</alerts?since=${headers['next-since']}>; rel="next"`);
  });

  it('yields each alert once to a reader that starts without since', async () => {
    await fillFeed(1_201);

    const { alerts } = await deployment.api.pullFeed();

    expect(alerts).toHaveLength(1_201);
    expect(new Set(alerts.map(({ id }) => id)).size).toBe(1_201);
  });

  it('gives concurrent readers the pages of their own cursors', async () => {
    const firstAlert = await deployment.api.publishAlert(issuer);
    const { nextSince } = await deployment.api.pullFeed();
    const secondAlert = await deployment.api.publishAlert(issuer);

    const pulls = await Promise.all(
      [undefined, nextSince, undefined, nextSince].map((since) => deployment.api.pullFeed(since)),
    );

    const allAlerts = [firstAlert, secondAlert];
    expect(pulls.map(({ alerts }) => alerts)).toEqual([allAlerts, [secondAlert], allAlerts, [secondAlert]]);
  });

  it("loses no alert when the server's clock moves back", async () => {
    await deployment.api.publishAlert(issuer);
    const { nextSince } = await deployment.api.pullFeed();

    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() - HOUR_MS });
    const alerts = [await deployment.api.publishAlert(issuer), await deployment.api.publishAlert(issuer)];

    expect((await deployment.api.pullFeed(nextSince)).alerts).toEqual(alerts);
  });
});
