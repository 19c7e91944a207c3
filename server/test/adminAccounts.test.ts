import { describe, expect, it } from 'vitest';
import { derivePublicKey } from '../src/crypto/signatures.js';
import { setUpDeployment } from './support/Deployment.js';
import { generateAccount } from './support/fixtures.js';
import type { TestAccount } from './support/fixtures.js';

const deployment = setUpDeployment();

function runCreateIssuer({ email, issuerName, password }: TestAccount) {
  return deployment.runAdmin(
    ['create-issuer', '--email', email, '--name', issuerName, '--password-stdin'],
    `${password}\n`,
  );
}

function runAddAccount({ email, issuerName, password }: TestAccount) {
  return deployment.runAdmin(
    ['add-account', '--email', email, '--issuer', issuerName, '--password-stdin'],
    password,
  );
}

describe('generate-authority-key', () => {
  it('prints a key pair without a database', async () => {
    const { stdout } = await deployment.runProgram('admin.ts', ['generate-authority-key'], {
      environment: { DATABASE_URL: '', AUTHORITY_PRIVATE_KEY: '' },
    });

    const { privateKey, publicKey } = JSON.parse(stdout);
    expect(derivePublicKey(privateKey)).toBe(publicKey);
  });
});

describe('create-issuer', () => {
  it('creates an account that can sign in, from input with stray spaces and capitals', async () => {
    const account = generateAccount();

    await runCreateIssuer({
      ...account,
      email: ` ${account.email.toUpperCase()}`,
      issuerName: ' Harbor  Watch ',
    });

    expect((await deployment.api.sendSignIn(account)).body.displayName).toBe('Harbor Watch');
  });

  it('refuses a name that differs from another only in case', async () => {
    await deployment.createAccount({ issuerName: 'Harbor Watch' });

    const result = await runCreateIssuer({ ...generateAccount(), issuerName: 'HARBOR WATCH' });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already exists') });
  });

  it('creates no issuer when the email is taken', async () => {
    const { email } = await deployment.createAccount();

    await runCreateIssuer({ ...generateAccount(), email });

    expect(await deployment.runQuery('select id from issuers')).toHaveLength(1);
  });

  it.each([
    [{ email: 'duty officer' }, '--email must be an email address'],
    [{ issuerName: 'x'.repeat(81) }, 'The issuer name must have 1 to 80 characters'],
    [{ password: 'short' }, 'The password must have 12 to 256 characters'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    const result = await runCreateIssuer({ ...generateAccount(), ...overrides });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  });

  it('names --password-stdin when it cannot prompt', async () => {
    const result = await deployment.runAdmin([
      'create-issuer',
      '--email',
      'duty@example.org',
      '--name',
      'Harbor',
    ]);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('--password-stdin') });
  });
});

describe('add-account', () => {
  it('adds an account to the same issuer', async () => {
    const issuer = await deployment.createIssuer();
    const newAccount = { ...generateAccount(), issuerName: issuer.issuerName.toLowerCase() };

    await runAddAccount(newAccount);

    expect((await deployment.api.sendSignIn(newAccount)).body.issuerId).toBe(issuer.issuerKey.issuerId);
  });

  it('refuses an unknown issuer', async () => {
    expect(await runAddAccount(generateAccount())).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('No issuer is named'),
    });
  });
});

describe('lists', () => {
  it('list-issuers shows each account', async () => {
    const { issuerName, email } = await deployment.createAccount();

    const { stdout } = await deployment.runAdmin(['list-issuers']);

    expect(stdout).toMatch(new RegExp(`${issuerName} +${email} +active`));
  });

  it("list-keys shows one account's keys", async () => {
    await deployment.createIssuer();
    const { email, issuerKey } = await deployment.createIssuer();

    const { stdout } = await deployment.runAdmin(['list-keys', '--email', email, '--json']);

    expect(JSON.parse(stdout)).toMatchObject([{ keyId: issuerKey.keyId, email, status: 'active' }]);
  });

  it('list-audit-events shows the latest events', async () => {
    await deployment.createIssuer();

    const { stdout } = await deployment.runAdmin(['list-audit-events', '--limit', '2', '--json']);

    expect(JSON.parse(stdout)).toMatchObject([{ type: 'key.registered' }, { type: 'sign_in.succeeded' }]);
  });
});
