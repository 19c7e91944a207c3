import { randomUUID } from 'node:crypto';
import { XMLParser } from 'fast-xml-parser';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/durations.js';
import { setUpDeployment } from './support/Deployment.js';
import { createTimestamp } from './support/fixtures.js';
import type { TestIssuer } from './support/fixtures.js';

const PAST_LIFETIME = { issuedAt: '2024-03-01T09:30:15.999Z', expiresAt: '2024-03-01T12:00:00Z' };

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => name === 'entry',
});
const deployment = setUpDeployment();
let issuer: TestIssuer;

beforeEach(async () => {
  issuer = await deployment.createIssuer();
});

async function readDocument(alertId: string) {
  return parser.parse((await deployment.api.send(`GET /cap/alerts/${alertId}.xml`)).text).alert;
}

async function readEntries(): Promise<{ id: string; link: { href: string } }[]> {
  return parser.parse((await deployment.api.send('GET /cap/feed.atom')).text).feed.entry ?? [];
}

/** Follows each entry's link, as a consumer does. */
async function readFeedIdentifiers(): Promise<string[]> {
  const documents = (await readEntries()).map(({ link }) =>
    deployment.api.send(`GET ${link.href.replace(deployment.api.url, '')}`),
  );
  return (await Promise.all(documents)).map(({ text }) => parser.parse(text).alert.identifier);
}

describe('CAP document', () => {
  it('describes an alert', async () => {
    const alert = await deployment.api.publishAlert(issuer, PAST_LIFETIME);

    expect(await readDocument(alert.id)).toEqual({
      xmlns: 'urn:oasis:names:tc:emergency:cap:1.2',
      identifier: alert.id,
      sender: alert.issuerId,
      sent: '2024-03-01T09:30:15-00:00',
      status: 'Actual',
      msgType: 'Alert',
      scope: 'Public',
      info: {
        category: 'Met',
        event: 'Weather alert',
        urgency: 'Immediate',
        severity: 'Severe',
        certainty: 'Unknown',
        expires: '2024-03-01T12:00:00-00:00',
        senderName: alert.issuerName,
        headline: alert.title,
        description: alert.body,
        area: { areaDesc: 'Within 5 km of 37.7599,-122.4148', circle: '37.7599,-122.4148 5' },
      },
    });
  });

  it('keeps markup and entities in the body as text', async () => {
    const body = '</description><b>R&D</b> &amp; &#65; ]]> "quoted"';
    const alert = await deployment.api.publishAlert(issuer, { body });

    expect((await readDocument(alert.id)).info.description).toBe(body);
  });

  it('replaces characters that XML cannot hold', async () => {
    const alert = await deployment.api.publishAlert(issuer, { body: 'a\uFFFFb' });

    expect((await readDocument(alert.id)).info.description).toBe('a\uFFFDb');
  });

  it('writes small coordinates without an exponent', async () => {
    const alert = await deployment.api.publishAlert(issuer, { centerLat: 1e-7, centerLon: 0, radiusKm: 0.1 });

    expect((await readDocument(alert.id)).info.area.circle).toBe('0.0000001,0 0.1');
  });

  it('references the target of a cancellation', async () => {
    const target = await deployment.api.publishAlert(issuer, PAST_LIFETIME);
    const cancellation = await deployment.api.publishAlert(issuer, { cancelsId: target.id });

    expect(await readDocument(cancellation.id)).toMatchObject({
      identifier: cancellation.id,
      msgType: 'Cancel',
      references: `${target.issuerId},${target.id},2024-03-01T09:30:15-00:00`,
    });
  });

  it('cancels an alert whose key was revoked', async () => {
    const alert = await deployment.api.publishAlert(issuer, PAST_LIFETIME);

    await deployment.revokeKey(issuer);

    expect(await readDocument(alert.id)).toMatchObject({
      identifier: `${alert.id}.revoked`,
      msgType: 'Cancel',
      references: `${alert.issuerId},${alert.id},2024-03-01T09:30:15-00:00`,
    });
  });
});

describe('Atom feed', () => {
  it('links to the unexpired alerts, newest first', async () => {
    await deployment.api.publishAlert(issuer, {
      issuedAt: createTimestamp(-2 * HOUR_MS),
      expiresAt: createTimestamp(-HOUR_MS),
    });
    const olderAlert = await deployment.api.publishAlert(issuer);
    const newerAlert = await deployment.api.publishAlert(issuer);

    expect(await readFeedIdentifiers()).toEqual([newerAlert.id, olderAlert.id]);
  });

  it('replaces a cancelled alert with its cancellation', async () => {
    const target = await deployment.api.publishAlert(issuer);
    const cancellation = await deployment.api.publishAlert(issuer, { cancelsId: target.id });

    expect(await readFeedIdentifiers()).toEqual([cancellation.id]);
  });

  it('lists a cancellation that arrived before its target', async () => {
    const id = randomUUID();
    const cancellation = await deployment.api.publishAlert(issuer, { cancelsId: id });
    await deployment.api.publishAlert(issuer, { id });

    expect(await readFeedIdentifiers()).toEqual([cancellation.id]);
  });

  it("ignores another issuer's cancellation", async () => {
    const target = await deployment.api.publishAlert(issuer);
    await deployment.api.publishAlert(await deployment.createIssuer(), { cancelsId: target.id });

    expect(await readFeedIdentifiers()).toEqual([target.id]);
  });

  it("restores an alert when its cancellation's key is revoked", async () => {
    const target = await deployment.api.publishAlert(issuer);
    const lostPhone = await deployment.api.signIn(issuer);
    const cancellation = await deployment.api.publishAlert(lostPhone, { cancelsId: target.id });

    await deployment.revokeKey(lostPhone);

    expect(await readFeedIdentifiers()).toEqual([`${cancellation.id}.revoked`, target.id]);
  });

  it('gives a revocation an entry id that no consumer has seen', async () => {
    await deployment.api.publishAlert(issuer);
    const [originalEntry] = await readEntries();

    await deployment.revokeKey(issuer);

    expect(await readEntries()).toEqual([expect.not.objectContaining({ id: originalEntry?.id })]);
  });
});
