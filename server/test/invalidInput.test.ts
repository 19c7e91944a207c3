import { beforeEach, describe, expect, it } from 'vitest';
import type { JsonResponse } from './support/ApiClient.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert } from './support/fixtures.js';
import type { TestIssuer } from './support/fixtures.js';

const deployment = setUpDeployment();
let issuer: TestIssuer;

beforeEach(async () => {
  issuer = await deployment.createIssuer();
});

function expectFieldError({ status, body }: JsonResponse, field: string): void {
  expect({ status, field: body.message.split(' ')[0] }).toEqual({ status: 400, field });
}

describe('a field with an invalid value is named', () => {
  it.each([
    ['id', 'A0000000-0000-4000-8000-000000000000'],
    ['issuerId', "' or 1=1 --"],
    ['issuerName', 'Agency\u0000'],
    ['title', ''],
    ['title', '🌊'.repeat(81)],
    ['title', 'Flood\r\nSet-Cookie: a=b'],
    ['title', 'half a pair \ud83c'],
    ['body', 'x'.repeat(501)],
    ['body', 'escape \u009b'],
    ['severity', 'extreme'],
    ['category', 'Weather'],
    ['centerLat', 90.1],
    ['centerLon', '10'],
    ['radiusKm', 0.09],
    ['issuedAt', '2027-02-31T00:00:00Z'],
    ['issuedAt', '2027-13-01T00:00:00Z'],
    ['expiresAt', '2027-03-01T00:00:00+01:00'],
    ['cancelsId', ''],
    ['cancelsId', undefined],
    ['signature', 'AAAA'],
    ['keyId', '../../keys'],
    ['hops', 1],
  ])('alert %s = %j', async (field, value) => {
    expectFieldError(
      await deployment.api.relayAlert({ ...createSignedAlert(issuer), [field]: value }),
      field,
    );
  });

  it.each([
    ['email', 'duty\u0000@example.org'],
    ['email', 'x'.repeat(255)],
    ['password', { $ne: null }],
    ['password', undefined],
    ['publicKey', null],
  ])('sign-in %s = %j', async (field, value) => {
    const body = { email: issuer.email, password: issuer.password, [field]: value };

    expectFieldError(await deployment.api.send('POST /auth/login', { body }), field);
  });

  it.each([
    ['deviceId', '\u0000'],
    ['deviceId', 7],
    ['token', 'short'],
  ])('device %s = %j', async (field, value) => {
    const body = { deviceId: 'device', token: 'x'.repeat(32), [field]: value };

    expectFieldError(await deployment.api.send('POST /devices', { body }), field);
  });

  it.each([
    'since=',
    'since=2027-02-31T00:00:00Z',
    'since=2016-12-31T23:59:60Z',
    'since=%00',
    'since=%E0%A4',
    'since=2027-01-01T00:00:00Z&since=2027-01-02T00:00:00Z',
    'limit=5',
  ])('query %s', async (query) => {
    expectFieldError(await deployment.api.send(`GET /alerts?${query}`), query.replace(/=.*/, ''));
  });

  it('a number beyond the range of a double', async () => {
    const body = JSON.stringify(createSignedAlert(issuer)).replace('"radiusKm":5', '"radiusKm":1e999');

    expectFieldError(await deployment.api.send('POST /relayed-alerts', { body }), 'radiusKm');
  });

  it('__proto__', async () => {
    const body = JSON.stringify(createSignedAlert(issuer)).replace('{', '{"__proto__":{},');

    expectFieldError(await deployment.api.send('POST /relayed-alerts', { body }), '__proto__');
  });
});

describe.each(['POST /auth/login', 'POST /alerts', 'POST /relayed-alerts', 'POST /devices'])(
  '%s',
  (route) => {
    it.each([
      ['an empty body', '', 400],
      ['truncated JSON', '{"id":', 400],
      ['null', 'null', 400],
      ['an array', '[]', 400],
      ['deep nesting', '['.repeat(8_000) + ']'.repeat(8_000), 400],
      ['a body of 5 MB', `"${'x'.repeat(5_000_000)}"`, 413],
    ])('refuses %s', async (_description, body, expectedStatus) => {
      expect((await deployment.api.send(route, { body, token: issuer.token })).status).toBe(expectedStatus);
    });

    it.each<Record<string, string>>([
      { 'Content-Encoding': 'gzip' },
      { 'Content-Type': 'application/json; charset=latin1' },
      { 'Content-Type': 'multipart/form-data' },
      { 'Content-Type': ';;' },
    ])('refuses %j', async (headers) => {
      expect((await deployment.api.send(route, { body: {}, headers, token: issuer.token })).status).toBe(415);
    });
  },
);

describe('routes', () => {
  it.each([
    ['GET /admin', 404],
    ['GET /metrics', 404],

    ['DELETE /alerts', 405],
    ['GET /cap/alerts/%E0%A4.xml', 400],
    ['GET /cap/alerts/%00.xml', 400],
  ])('answers %s with %i', async (route, expectedStatus) => {
    expect((await deployment.api.send(route)).status).toBe(expectedStatus);
  });

  it.each(['POST /Devices', 'POST /devices/', 'POST //devices'])(
    'never lets %s bypass validation',
    async (route) => {
      const response = await fetch(deployment.api.url + route.slice('POST '.length), { method: 'POST' });

      expect([400, 404, 415]).toContain(response.status);
    },
  );
});
