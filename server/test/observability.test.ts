import { describe, expect, it } from 'vitest';
import { listAuditEvents } from '../src/audit/auditEvents.js';
import { hashToken } from '../src/crypto/tokens.js';
import { DatabaseProxy } from './support/DatabaseProxy.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert } from './support/fixtures.js';
import { PushClient } from './support/PushClient.js';

const deployment = setUpDeployment();

describe('logs', () => {
  it('hold no password or token, even of failed requests', async () => {
    const proxy = await DatabaseProxy.start(deployment.databaseUrl);
    const { api, logLines } = await deployment.startInstance({ DATABASE_URL: proxy.url });
    const issuer = await api.signIn(await deployment.createAccount());
    const deviceToken = await api.registerDevice();
    await PushClient.subscribe(api, deviceToken);
    await api.send('POST /auth/login', { body: `{"password":"${issuer.password}"` });
    await api.send(`GET /alerts?token=${issuer.token}`);
    proxy.startOutage();
    await api.sendSignIn(issuer);
    await api.sendAlert(issuer, createSignedAlert(issuer));

    const log = logLines.join('');
    expect(log).toContain('The database is unavailable');
    for (const secret of [issuer.password, issuer.token, hashToken(issuer.token), deviceToken]) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('audit events', () => {
  it('record sign-ins, key changes and sends', async () => {
    const issuer = await deployment.createIssuer();
    await deployment.api.sendSignIn({ ...issuer, password: 'wrong' });
    const sentAlert = await deployment.api.publishAlert(issuer);
    await deployment.api.relayAlert(createSignedAlert(issuer));
    await deployment.api.send('POST /auth/logout', { token: issuer.token });
    await deployment.revokeKey(issuer);

    const { email } = issuer;
    const { keyId } = issuer.issuerKey;
    expect(await listAuditEvents(deployment.database, 100)).toMatchObject([
      { type: 'issuer.created', details: { name: issuer.issuerName } },
      { type: 'account.created', email },
      { type: 'key.registered', email, details: { keyId } },
      { type: 'sign_in.succeeded', email, address: '127.0.0.1' },
      { type: 'sign_in.failed', email, address: '127.0.0.1' },
      { type: 'alert.sent', email, details: { alertId: sentAlert.id, keyId } },
      { type: 'alert.relayed', email, address: null },
      { type: 'sign_out', email },
      { type: 'key.revoked', email, details: { keyId } },
    ]);
  });
});

describe('metrics', () => {
  it('are off by default', async () => {
    expect((await deployment.startInstance()).metricsUrl).toBeUndefined();
  });

  it('count subscribers, alerts and requests on a port of their own', async () => {
    const { api, metricsUrl } = await deployment.startInstance({ METRICS_PORT: '0' });
    await PushClient.subscribe(api);
    await api.publishAlert(await deployment.createIssuer());

    const metrics = await (await fetch(`${metricsUrl}/metrics`)).text();

    expect(metrics).toContain('beaconline_push_subscribers 1');
    expect(metrics).toContain('beaconline_alerts_stored_total 1');
    expect(metrics).toContain('seconds_count{method="POST",route="/alerts",status="201"} 1');
  });
});
