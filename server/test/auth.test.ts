import { describe, expect, it } from 'vitest';
import { findAccount } from '../src/auth/accounts.js';
import { deriveKeyId, generateKeyPair, verifyFields } from '../src/crypto/signatures.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert, generateAccount } from './support/fixtures.js';

const deployment = setUpDeployment();

describe('POST /auth/login', () => {
  it("returns the phone's key in a record that the authority signed", async () => {
    const account = await deployment.createAccount();
    const { publicKey } = generateKeyPair();

    const { body } = await deployment.api.sendSignIn(account, { publicKey });

    const { authoritySignature, ...fields } = body.issuerKey;
    const keyId = deriveKeyId(publicKey);
    expect(body).toMatchObject({ displayName: account.issuerName, keyId });
    expect(fields).toEqual({
      keyId,
      publicKey,
      issuerId: body.issuerId,
      issuerName: account.issuerName,
      revoked: false,
    });
    expect(verifyFields(fields, authoritySignature, deployment.authority.publicKey)).toBe(true);
  });

  it('returns null without publicKey when the account has no key', async () => {
    const { body } = await deployment.api.sendSignIn(await deployment.createAccount());

    expect(body).toMatchObject({ keyId: null, issuerKey: null });
  });

  it('returns the newest unrevoked key without publicKey', async () => {
    const account = await deployment.createIssuer();
    const expectedPhone = await deployment.api.signIn(account);
    await deployment.revokeKey(await deployment.api.signIn(account));

    const { body } = await deployment.api.sendSignIn(account);

    expect(body.issuerKey).toEqual(expectedPhone.issuerKey);
  });

  it('returns the same record when a phone repeats its sign-in', async () => {
    const issuer = await deployment.createIssuer();

    const { body } = await deployment.api.sendSignIn(issuer, issuer.issuerKey);

    expect(body.issuerKey).toEqual(issuer.issuerKey);
  });

  it('ignores case and surrounding spaces in the email', async () => {
    const account = await deployment.createAccount();

    const response = await deployment.api.sendSignIn({
      ...account,
      email: ` ${account.email.toUpperCase()} `,
    });

    expect(response.status).toBe(200);
  });

  it('accepts either encoding of an accented letter in the password', async () => {
    const account = await deployment.createAccount({ password: 'mot de passe \u00e9' });

    const response = await deployment.api.sendSignIn({ ...account, password: 'mot de passe e\u0301' });

    expect(response.status).toBe(200);
  });

  it('answers an unknown email exactly like a wrong password', async () => {
    const account = await deployment.createAccount();

    const wrongPassword = await deployment.api.sendSignIn({ ...account, password: 'wrong' });
    const unknownEmail = await deployment.api.sendSignIn(generateAccount());

    expect(unknownEmail).toMatchObject({ status: 401, text: wrongPassword.text });
  });

  it('refuses a revoked key', async () => {
    const issuer = await deployment.createIssuer();
    await deployment.revokeKey(issuer);

    expect((await deployment.api.sendSignIn(issuer, issuer.issuerKey)).status).toBe(409);
  });

  it.each([
    ['the identity point', `01${'00'.repeat(31)}`],
    ['a point of order 8', 'c7176a703d4dd84fba3c0b760d10670f2a2053fa2c39ccc64ec7fd7792ac037a'],
    ['a value that is not on the curve', `02${'00'.repeat(31)}`],
    ['a non-canonical encoding', `f0${'ff'.repeat(30)}7f`],
  ])('refuses %s as publicKey', async (_description, hex) => {
    const publicKey = Buffer.from(hex, 'hex').toString('base64');

    const response = await deployment.api.sendSignIn(await deployment.createAccount(), { publicKey });

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('publicKey') } });
  });

  it('stores the password as an Argon2id hash', async () => {
    const { email } = await deployment.createAccount();

    expect((await findAccount(deployment.database, email))?.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('tokens', () => {
  it('are not stored in plain text', async () => {
    const { token } = await deployment.createIssuer();

    expect(JSON.stringify(await deployment.runQuery('select * from sessions'))).not.toContain(token);
  });

  it('end at sign-out', async () => {
    const issuer = await deployment.createIssuer();

    await deployment.api.send('POST /auth/logout', { token: issuer.token });

    expect((await deployment.api.sendAlert(issuer, createSignedAlert(issuer))).status).toBe(401);
  });

  it('leave the key valid at sign-out', async () => {
    const issuer = await deployment.createIssuer();

    await deployment.api.send('POST /auth/logout', { token: issuer.token });

    expect((await deployment.api.send('GET /issuer-keys')).body).toEqual([issuer.issuerKey]);
  });

  it('expire after 90 days without use', async () => {
    const issuer = await deployment.createIssuer();

    await deployment.runQuery("update sessions set last_used_at = now() - interval '91 days'");

    expect((await deployment.api.sendAlert(issuer, createSignedAlert(issuer))).status).toBe(401);
  });

  it('are renewed by use', async () => {
    const issuer = await deployment.createIssuer();
    const backdateSessions = () =>
      deployment.runQuery("update sessions set last_used_at = last_used_at - interval '89 days'");

    await backdateSessions();
    await deployment.api.publishAlert(issuer);
    await backdateSessions();

    expect((await deployment.api.sendAlert(issuer, createSignedAlert(issuer))).status).toBe(201);
  });
});
