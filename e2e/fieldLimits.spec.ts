import { SAMPLE_ALERTS } from '../dev/sampleAlerts';
import { signAlert } from '../dev/signing';
import type { Signer } from '../dev/signing';
import type { Alert } from '../src/lib/alerts/alert';
import { parseAlert } from '../src/lib/alerts/validation';
import { HOUR_MS } from '../src/lib/system/durations';
import { expect, test } from './harness';

/** A name, and fields that replace those of a valid alert. `undefined` removes a field. */
type Case = [name: string, fields: Record<string, unknown>];

const ISSUED_AT = '2024-02-28T12:00:00.000Z';
const UUID = '3f2b8c1e-5d4a-4b6f-9c7d-0e1f2a3b4c5d';
const MAX_TEXT_LENGTHS = { title: 80, body: 500 };
// One code point each, of one to four bytes in UTF-8.
const CHARACTERS = { Latin: 'a', Arabic: 'ع', Devanagari: 'क', Chinese: '警', emoji: '🌊' };

function expireAfter(lifetimeMs: number): Record<string, string> {
  return { expiresAt: new Date(Date.parse(ISSUED_AT) + lifetimeMs).toISOString() };
}

function listValueCases(field: string, values: unknown[]): Case[] {
  return values.map((value) => [`${field} ${JSON.stringify(value)}`, { [field]: value }]);
}

function listLengthCases(excessCount: number): Case[] {
  return Object.entries(MAX_TEXT_LENGTHS).flatMap(([field, maxLength]) =>
    Object.entries(CHARACTERS).map(([script, character]): Case => {
      const length = maxLength + excessCount;
      return [`${field} of ${length} ${script} characters`, { [field]: character.repeat(length) }];
    }),
  );
}

const VALID_TEXTS = [
  'a',
  ' ',
  'two\nlines',
  '<b>"&\'\\</b>',
  '\u200fשלום',
  'no\u00a0break',
  '\u2028',
  '\uffff',
];
const INVALID_TEXTS = ['', 'a\0', 'a\t', 'a\r\n', 'a\x1f', 'a\x7f', 'a\x9f', '\ud83c', '\udf0a', 5, null];

const ACCEPTED_CASES: Case[] = [
  ...listLengthCases(0),
  ['title of 40 letters that each have a combining accent', { title: 'e\u0301'.repeat(40) }],
  ...listValueCases('title', VALID_TEXTS),
  ...listValueCases('body', VALID_TEXTS),
  ...listValueCases('severity', ['low', 'medium', 'high', 'critical']),
  ...listValueCases('category', ['weather', 'security', 'public_safety', 'health', 'fire', 'other']),
  ...listValueCases('centerLat', [-90, 0, 1e-7, 90]),
  ...listValueCases('centerLon', [-180, 180]),
  ...listValueCases('radiusKm', [0.1, 200]),
  ...listValueCases('issuedAt', ['2024-02-28T12:00:00Z']),
  ...listValueCases('expiresAt', ['2024-02-29T23:59:59Z']),
  ...listValueCases('cancelsId', [UUID]),
  ['lifetime of 1 ms', expireAfter(1)],
  ['lifetime of 72 h', expireAfter(72 * HOUR_MS)],
];

const REJECTED_CASES: Case[] = [
  ...listLengthCases(1),
  ['title of 41 letters that each have a combining accent', { title: 'e\u0301'.repeat(41) }],
  ...listValueCases('title', INVALID_TEXTS),
  ...listValueCases('body', INVALID_TEXTS),
  ...listValueCases('issuerName', ['', 'a\0', '警'.repeat(81)]),
  ...listValueCases('severity', ['High', 'extreme', undefined]),
  ...listValueCases('category', ['public safety', undefined]),
  ...listValueCases('centerLat', [-90.000001, 90.000001, '37.7', null]),
  ...listValueCases('centerLon', [-180.000001, 180.000001]),
  ...listValueCases('radiusKm', [0, 0.099999, 200.000001, '5']),
  ...listValueCases('issuedAt', ['2024-02-28', '2024-02-28T12:00:00+00:00', '2024-02-28T12:00:00.0Z']),
  ...listValueCases('expiresAt', ['2024-02-30T00:00:00Z', '2024-02-28T24:00:00Z', '2024-02-28T23:59:60Z']),
  ...listValueCases('id', [UUID.toUpperCase(), UUID.replace('-4', '-1'), `${UUID}\n`]),
  ...listValueCases('issuerId', ['harbor']),
  ...listValueCases('cancelsId', ['', undefined]),
  ...listValueCases('keyId', ['0'.repeat(31), '0'.repeat(33)]),
  ...listValueCases('signature', ['', `${'A'.repeat(85)}B==`, 'A'.repeat(86)]),
  ...listValueCases('unknownField', [true]),
  ['lifetime of 0 ms', expireAfter(0)],
  ['lifetime of -1 ms', expireAfter(-1)],
  ['lifetime of 72 h and 1 ms', expireAfter(72 * HOUR_MS + 1)],
];

/** Signs `fields` too where possible, so that the signature is not the reason for a refusal. */
function createAlert(fields: Case[1], signer: Signer): unknown {
  const content = { ...SAMPLE_ALERTS.fog, issuedAt: ISSUED_AT, ...expireAfter(HOUR_MS) };
  // Canonical JSON has no form for an unpaired surrogate.
  const isSignable = !('signature' in fields) && !/\p{Surrogate}/u.test(Object.values(fields).join());
  const alert: Alert = signAlert(isSignable ? { ...content, ...fields } : content, signer);
  return JSON.parse(JSON.stringify({ ...alert, ...fields }));
}

test('the app and the server accept every alert that is within the field limits', async ({ server }) => {
  const issuer = await server.signIn();

  for (const [name, fields] of ACCEPTED_CASES) {
    const alert = createAlert(fields, issuer);
    const response = await server.postJson('/alerts', alert, issuer.token);

    expect.soft(parseAlert(alert), `app: ${name}`).toEqual(alert);
    expect.soft(response.status, `server: ${name}`).toBe(201);
  }
});

test('the app and the server reject every alert that is beyond a field limit', async ({ server }) => {
  const issuer = await server.signIn();

  for (const [name, fields] of REJECTED_CASES) {
    const alert = createAlert(fields, issuer);
    const response = await server.postJson('/alerts', alert, issuer.token);

    expect.soft(parseAlert(alert), `app: ${name}`).toBeNull();
    expect.soft(response.status, `server: ${name}`).toBe(name.startsWith('lifetime') ? 422 : 400);
  }
});

test('the app and the server both find an issuerName of 80 emoji well formed', async ({ server }) => {
  const issuer = await server.signIn();
  const alert = createAlert({ issuerName: CHARACTERS.emoji.repeat(80) }, issuer);

  const response = await server.postJson('/alerts', alert, issuer.token);

  expect(parseAlert(alert)).toEqual(alert);
  // The name passes validation, and then fails to match that of the key record.
  expect(response.status).toBe(403);
});
