import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../src/durations.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert, createTimestamp } from './support/fixtures.js';
import type { TestIssuer } from './support/fixtures.js';

const deployment = setUpDeployment();
let issuer: TestIssuer;

beforeEach(async () => {
  issuer = await deployment.createIssuer();
});

describe.each(['POST /alerts', 'POST /relayed-alerts'])('%s', (route) => {
  async function postAlert(alert: object): Promise<number> {
    const token = route === 'POST /alerts' ? issuer.token : undefined;
    return (await deployment.api.send(route, { body: alert, token })).status;
  }

  it('stores signed values unchanged', async () => {
    const alert = createSignedAlert(issuer, {
      title: ' Évacuez 🌊 "now" \\ ',
      body: "line 1\n'); drop table alerts; --",
      centerLat: 1e-7,
      centerLon: -122.41480000000001,
      issuedAt: createTimestamp(0).replace(/\.\d+/, ''),
    });

    await postAlert(alert);

    expect((await deployment.api.pullFeed()).alerts).toEqual([alert]);
  });

  it('counts lengths in code points', async () => {
    expect(
      await postAlert(createSignedAlert(issuer, { title: '🌊'.repeat(80), body: '🌊'.repeat(500) })),
    ).toBe(201);
  });

  it('recognizes a duplicate whose fields are in another order', async () => {
    const alert = await deployment.api.publishAlert(issuer);

    expect(await postAlert(Object.fromEntries(Object.entries(alert).reverse()))).toBe(200);
  });

  it('stores an alert once when it is uploaded concurrently', async () => {
    const alert = createSignedAlert(issuer);

    const statuses = await Promise.all(Array.from({ length: 5 }, () => postAlert(alert)));

    expect(statuses.sort()).toEqual([200, 200, 200, 200, 201]);
  });

  it('keeps the first of two alerts with one id', async () => {
    const alert = await deployment.api.publishAlert(issuer);

    await postAlert(createSignedAlert(issuer, { id: alert.id, title: 'All clear' }));

    expect((await deployment.api.pullFeed()).alerts).toEqual([alert]);
  });

  it('refuses an altered copy of a stored alert', async () => {
    const alert = await deployment.api.publishAlert(issuer);

    expect(await postAlert({ ...alert, body: 'Stay where you are.' })).toBe(422);
  });

  it('accepts a cancellation before its target', async () => {
    expect(await postAlert(createSignedAlert(issuer, { cancelsId: randomUUID() }))).toBe(201);
  });

  it.each([
    ['an expired alert', -80 * HOUR_MS, HOUR_MS, 201],
    ['a lifetime of exactly 72 h', 0, 72 * HOUR_MS, 201],
    ['an alert dated 9 minutes ahead', 9 * MINUTE_MS, HOUR_MS, 201],
    ['a lifetime over 72 h', 0, 72 * HOUR_MS + 1, 422],
    ['a lifetime of zero', 0, 0, 422],
    ['an alert dated 11 minutes ahead', 11 * MINUTE_MS, HOUR_MS, 422],
  ])('answers %s as specified', async (_description, issuedAtOffsetMs, lifetimeMs, expectedStatus) => {
    const issuedAt = createTimestamp(issuedAtOffsetMs);
    const expiresAt = new Date(Date.parse(issuedAt) + lifetimeMs).toISOString();

    expect(await postAlert(createSignedAlert(issuer, { issuedAt, expiresAt }))).toBe(expectedStatus);
  });

  it.each([{ issuerName: 'National Weather Service' }, { issuerId: randomUUID() }])(
    'refuses %j, which differs from the key record',
    async (overrides) => {
      expect(await postAlert(createSignedAlert(issuer, overrides))).toBe(403);
    },
  );

  it('refuses a revoked key', async () => {
    const lostPhone = await deployment.api.signIn(issuer);
    await deployment.revokeKey(lostPhone);

    expect(await postAlert(createSignedAlert(lostPhone))).toBe(403);
  });
});

describe('POST /alerts', () => {
  it('needs a token', async () => {
    expect((await deployment.api.send('POST /alerts', { body: createSignedAlert(issuer) })).status).toBe(401);
  });

  it("refuses another issuer's alert", async () => {
    const alert = createSignedAlert(await deployment.createIssuer());

    expect((await deployment.api.sendAlert(issuer, alert)).status).toBe(403);
  });

  it('accepts an alert that was signed before the latest sign-in', async () => {
    const queuedAlert = createSignedAlert(issuer);

    expect((await deployment.api.sendAlert(await deployment.api.signIn(issuer), queuedAlert)).status).toBe(
      201,
    );
  });
});

it('does not count a relayed alert from a fast clock as an invalid signature', async () => {
  const { api } = await deployment.startInstance({ INVALID_SIGNATURES_PER_MINUTE: '1' });
  await api.relayAlert(
    createSignedAlert(issuer, {
      issuedAt: createTimestamp(HOUR_MS),
      expiresAt: createTimestamp(2 * HOUR_MS),
    }),
  );

  expect((await api.relayAlert(createSignedAlert(issuer))).status).toBe(201);
});

describe('after too many invalid signatures from an address', () => {
  async function startThrottledInstance() {
    const { api } = await deployment.startInstance({ INVALID_SIGNATURES_PER_MINUTE: '1' });
    await api.relayAlert({ ...createSignedAlert(issuer), title: 'Altered' });
    return api;
  }

  it('defers its relayed alerts', async () => {
    const api = await startThrottledInstance();

    expect((await api.relayAlert(createSignedAlert(issuer))).status).toBe(429);
  });

  it('still accepts the alerts of a signed-in issuer there', async () => {
    const api = await startThrottledInstance();

    expect((await api.sendAlert(issuer, createSignedAlert(issuer))).status).toBe(201);
  });
});
