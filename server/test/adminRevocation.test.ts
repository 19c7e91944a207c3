import { beforeEach, describe, expect, it } from 'vitest';
import { generateKeyPair, verifyFields } from '../src/crypto/signatures.js';
import { generateToken } from '../src/crypto/tokens.js';
import { HOUR_MS } from '../src/durations.js';
import type { IssuerKey } from '../src/keys/issuerKeys.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert, createTimestamp } from './support/fixtures.js';
import type { TestIssuer } from './support/fixtures.js';
import { PushClient } from './support/PushClient.js';

const NEW_PASSWORD = generateToken();

const deployment = setUpDeployment();
let issuer: TestIssuer;

beforeEach(async () => {
  issuer = await deployment.createIssuer();
});

function runCommand(command: string, ...options: string[]) {
  const target = command === 'revoke-key' ? [issuer.issuerKey.keyId] : ['--email', issuer.email];
  const passwordOption = command === 'reset-password' ? ['--password-stdin'] : [];
  return deployment.runAdmin([command, ...target, ...passwordOption, ...options], NEW_PASSWORD);
}

function formatFingerprint(keyId: string): string {
  return keyId.toUpperCase().replace(/.{4}/g, '$& ');
}

async function listUnrevokedKeys(): Promise<IssuerKey[]> {
  return (await deployment.api.send('GET /issuer-keys')).body.filter(({ revoked }: IssuerKey) => !revoked);
}

async function sendAlertFrom(phone: TestIssuer): Promise<number> {
  return (await deployment.api.sendAlert(phone, createSignedAlert(phone))).status;
}

describe.each(['revoke-key', 'reset-password', 'disable-account'])('%s', (command) => {
  it('lists the unexpired alerts and cancellations that it would void', async () => {
    const alert = await deployment.api.publishAlert(issuer);
    const cancellation = await deployment.api.publishAlert(issuer, { cancelsId: alert.id });
    await deployment.api.publishAlert(issuer, {
      issuedAt: createTimestamp(-2 * HOUR_MS),
      expiresAt: createTimestamp(-HOUR_MS),
    });
    await deployment.api.publishAlert(await deployment.createIssuer());

    const { stdout } = await runCommand(command);

    expect(stdout.match(/^[0-9a-f-]{36}/gm)).toEqual([alert.id, cancellation.id]);
  });

  it('changes nothing without confirmation', async () => {
    const result = await runCommand(command);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--yes') });
    expect(await sendAlertFrom(issuer)).toBe(201);
  });

  it('pushes the signed revocation to connected phones', async () => {
    const client = await PushClient.subscribe(deployment.api);

    await runCommand(command, '--yes');

    await expect
      .poll(() => client.getIssuerKeys().at(-1))
      .toMatchObject({ keyId: issuer.issuerKey.keyId, revoked: true });
    const { authoritySignature, ...fields } = client.getIssuerKeys().at(-1) as IssuerKey;
    expect(verifyFields(fields, authoritySignature, deployment.authority.publicKey)).toBe(true);
  });

  it('ends the token', async () => {
    await runCommand(command, '--yes');

    expect(await sendAlertFrom(issuer)).toBe(401);
  });
});

describe.each(['reset-password', 'disable-account'])('%s', (command) => {
  it('spares only the key of --keep-key', async () => {
    const keptPhone = await deployment.api.signIn(issuer);
    await deployment.api.signIn(issuer);

    await runCommand(command, '--yes', '--keep-key', keptPhone.issuerKey.keyId);

    expect(await listUnrevokedKeys()).toEqual([keptPhone.issuerKey]);
  });

  it('accepts --keep-key as the app displays it', async () => {
    const fingerprint = formatFingerprint(issuer.issuerKey.keyId);

    const { exitCode } = await runCommand(command, '--yes', '--keep-key', fingerprint);

    expect(exitCode).toBe(0);
    expect(await listUnrevokedKeys()).toEqual([issuer.issuerKey]);
  });

  it('revokes nothing if --keep-key is mistyped', async () => {
    const { exitCode } = await runCommand(command, '--yes', '--keep-key', 'mistyped');

    expect(exitCode).toBe(1);
    expect(await listUnrevokedKeys()).toEqual([issuer.issuerKey]);
  });

  it('refuses the old credentials', async () => {
    await runCommand(command, '--yes');

    expect((await deployment.api.sendSignIn(issuer)).status).toBe(401);
  });

  it('ends a token that has no key', async () => {
    issuer = { ...issuer, ...(await deployment.createAccount()) };
    const { token } = (await deployment.api.sendSignIn(issuer)).body;

    await runCommand(command, '--yes');

    expect((await deployment.api.send('POST /auth/logout', { token })).status).toBe(401);
  });
});

describe('reset-password', () => {
  it('sets the new password', async () => {
    await runCommand('reset-password', '--yes');

    expect((await deployment.api.sendSignIn({ ...issuer, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('leaves the phone with the kept key signed in', async () => {
    await runCommand('reset-password', '--yes', '--keep-key', issuer.issuerKey.keyId);

    expect(await sendAlertFrom(issuer)).toBe(201);
  });
});

describe('enable-account', () => {
  it('lets a disabled account sign in again', async () => {
    await runCommand('disable-account', '--yes');

    await runCommand('enable-account');

    expect((await deployment.api.sendSignIn(issuer)).status).toBe(200);
  });
});

describe('revoke-key', () => {
  it("leaves the account's other phone signed in", async () => {
    const otherPhone = await deployment.api.signIn(issuer);

    await runCommand('revoke-key', '--yes');

    expect(await sendAlertFrom(otherPhone)).toBe(201);
  });

  it('accepts a keyId in groups and capitals', async () => {
    await deployment.runAdmin(['revoke-key', formatFingerprint(issuer.issuerKey.keyId), '--yes']);

    expect(await listUnrevokedKeys()).toEqual([]);
  });

  it('refuses to sign with another authority key', async () => {
    const result = await deployment.runProgram('admin.ts', ['revoke-key', issuer.issuerKey.keyId, '--yes'], {
      environment: { AUTHORITY_PRIVATE_KEY: generateKeyPair().privateKey },
    });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('AUTHORITY_PRIVATE_KEY') });
    expect(await listUnrevokedKeys()).toEqual([issuer.issuerKey]);
  });
});
