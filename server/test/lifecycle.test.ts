import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { generateKeyPair } from '../src/crypto/signatures.js';
import { applyMigrations, assertMigrationsApplied } from '../src/db/migrations.js';
import { DatabaseProxy } from './support/DatabaseProxy.js';
import { setUpDeployment } from './support/Deployment.js';
import { createSignedAlert } from './support/fixtures.js';
import { PushClient } from './support/PushClient.js';
import { stopProcess } from './support/serverProcess.js';
import { createTemporaryDatabase } from './support/temporaryDatabase.js';

const deployment = setUpDeployment();

async function createEmptyDatabase() {
  const emptyDatabase = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(emptyDatabase.drop);
  return emptyDatabase;
}

async function expectStartFailure(environment: Record<string, string>, expectedText: string): Promise<void> {
  const { exitCode, stderr } = await deployment.runProgram('index.ts', [], { environment });

  expect(exitCode).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}

describe('the start stops with one line', () => {
  it('for a missing setting', async () => {
    await expectStartFailure({ AUTHORITY_PRIVATE_KEY: '' }, 'AUTHORITY_PRIVATE_KEY is not set');
  });

  it('for an authority key that did not sign the stored records', async () => {
    await deployment.createIssuer();

    await expectStartFailure(
      { AUTHORITY_PRIVATE_KEY: generateKeyPair().privateKey },
      'AUTHORITY_PRIVATE_KEY is not the key',
    );
  });

  it('for an unreachable database', async () => {
    const proxy = await DatabaseProxy.start(deployment.databaseUrl);
    proxy.startOutage();

    await expectStartFailure({ DATABASE_URL: proxy.url }, 'DATABASE_URL');
  });

  it('for a database that does not exist', async () => {
    const url = new URL(deployment.databaseUrl);
    url.pathname += '_missing';

    await expectStartFailure({ DATABASE_URL: url.href }, 'DATABASE_URL');
  });

  it('for pending migrations', async () => {
    await expectStartFailure({ DATABASE_URL: (await createEmptyDatabase()).url }, 'npm run migrate');
  });

  it('for a port that is in use', async () => {
    await expectStartFailure({ PORT: new URL(deployment.api.url).port }, 'PORT');
  });
});

describe('migrations', () => {
  it('can run from several hosts at once', async () => {
    const { url, database } = await createEmptyDatabase();

    await Promise.all([applyMigrations(url), applyMigrations(url)]);

    await expect(assertMigrationsApplied(database)).resolves.toBeUndefined();
  });

  it('run without USER or an authority key', async () => {
    const environment = {
      DATABASE_URL: (await createEmptyDatabase()).url,
      USER: '',
      AUTHORITY_PRIVATE_KEY: '',
    };

    expect(await deployment.runProgram('migrate.ts', [], { environment })).toMatchObject({
      exitCode: 0,
      stderr: '',
    });
  });
});

describe('SIGTERM', () => {
  it('closes push sockets with 1001 and exits with status 0', async () => {
    const { api, child } = await deployment.spawnInstance();
    const client = await PushClient.subscribe(api);

    expect(await stopProcess(child)).toBe(0);
    expect(await client.closeCode).toBe(1001);
  });

  it('lets a request in progress finish', async () => {
    const { api, child } = await deployment.spawnInstance();
    const alert = createSignedAlert(await deployment.createIssuer());
    const client = await PushClient.subscribe(api);
    const upload = request(`${api.url}/relayed-alerts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(upload, 'continue');

    child.kill('SIGTERM');
    await client.closeCode;
    const [response] = await once(upload.end(JSON.stringify(alert)), 'response');

    expect(response.statusCode).toBe(201);
  });
});
