import { describe, expect, it } from 'vitest';
import { generateToken } from '../src/crypto/tokens.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert } from './support/fixtures.js';
import { PushClient } from './support/PushClient.js';

const deployment = setUpDeployment();

describe('POST /devices', () => {
  it('does not store the token in plain text', async () => {
    const token = await deployment.api.registerDevice();

    expect(JSON.stringify(await deployment.runQuery('select * from devices'))).not.toContain(token);
  });

  it('keeps a registration when another caller uses its deviceId', async () => {
    const token = await deployment.api.registerDevice('shared-id');
    await deployment.api.registerDevice('shared-id');

    expect((await PushClient.subscribe(deployment.api, token)).messages).toEqual([{ type: 'subscribed' }]);
  });

  it('accepts the same registration again', async () => {
    const body = { deviceId: 'device', token: await deployment.api.registerDevice('device') };

    expect((await deployment.api.send('POST /devices', { body })).status).toBe(204);
  });
});

describe('GET /push', () => {
  it('delivers an alert to the subscribers of every instance', async () => {
    const otherInstance = await deployment.startInstance();
    const clients = [
      await PushClient.subscribe(deployment.api),
      await PushClient.subscribe(otherInstance.api),
    ];

    const alert = await deployment.api.publishAlert(await deployment.createIssuer());

    await expect.poll(() => clients.map((client) => client.getAlerts())).toEqual([[alert], [alert]]);
  });

  it('delivers an alert of the largest size', async () => {
    const issuer = await deployment.createIssuer({ issuerName: '🌊'.repeat(80) });
    const client = await PushClient.subscribe(deployment.api);

    const alert = await deployment.api.publishAlert(issuer, {
      title: '🌊'.repeat(80),
      body: '🌊'.repeat(500),
    });

    await expect.poll(() => client.getAlerts()).toEqual([alert]);
  });

  it('delivers a new key ahead of its first alert', async () => {
    const client = await PushClient.subscribe(deployment.api);

    const issuer = await deployment.createIssuer();
    const alert = await deployment.api.publishAlert(issuer);

    await expect
      .poll(() => client.messages.slice(-2))
      .toEqual([
        { type: 'issuerKey', issuerKey: issuer.issuerKey },
        { type: 'alert', alert },
      ]);
  });

  it('does not repeat an alert that is uploaded again', async () => {
    const issuer = await deployment.createIssuer();
    const client = await PushClient.subscribe(deployment.api);
    const alert = createSignedAlert(issuer);

    await deployment.api.relayAlert(alert);
    await deployment.api.relayAlert(alert);
    const laterAlert = await deployment.api.publishAlert(issuer);

    await expect.poll(() => client.getAlerts()).toEqual([alert, laterAlert]);
  });

  it('sends nothing to a socket that has not subscribed', async () => {
    const issuer = await deployment.createIssuer();
    const subscriber = await PushClient.subscribe(deployment.api);
    const client = await PushClient.connect(deployment.api);

    await deployment.api.publishAlert(issuer);
    await expect.poll(() => subscriber.getAlerts()).toHaveLength(1);
    await client.waitForPong();

    expect(client.messages).toEqual([{ type: 'pong' }]);
  });

  it('closes only the unknown token of a batch, with 4401', async () => {
    const token = await deployment.api.registerDevice();
    const [unknownClient, knownClient] = [
      await PushClient.connect(deployment.api),
      await PushClient.connect(deployment.api),
    ];

    unknownClient.send({ type: 'subscribe', token: `${generateToken()}\u0000` });
    knownClient.send({ type: 'subscribe', token });

    expect(await unknownClient.closeCode).toBe(4401);
    await expect.poll(() => knownClient.messages[0]).toEqual({ type: 'subscribed' });
  });

  it.each(['not json', 'null', '{"type":"publish"}', '{"type":"subscribe","token":7}'])(
    'closes with 4400 after %s',
    async (text) => {
      const client = await PushClient.connect(deployment.api);

      client.socket.send(text);

      expect(await client.closeCode).toBe(4400);
    },
  );

  it('closes with 4400 after a second subscribe', async () => {
    const client = await PushClient.subscribe(deployment.api);

    client.send({ type: 'subscribe', token: generateToken() });

    expect(await client.closeCode).toBe(4400);
  });
});
