import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEV_AUTHORITY_PRIVATE_KEY, DEV_ISSUER_NAME, DEV_LOGIN } from '../credentials';
import { ROOT_DIRECTORY } from './environment';
import { createDatabaseIfMissing, runWithClient } from './postgres';
import { SetupError } from './SetupError';

export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export function assertServerPackagesAreInstalled(): void {
  // npm writes this file last, so an interrupted installation lacks it too.
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules', '.package-lock.json'))) {
    throw new SetupError("The server's packages are missing. Run: npm ci --prefix server");
  }
}

export function createServerEnvironment(databaseUrl: URL): NodeJS.ProcessEnv {
  return {
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    AUTHORITY_PRIVATE_KEY: DEV_AUTHORITY_PRIVATE_KEY,
  };
}

/** Runs one of the server's programs to its end. */
export function runServerProgram(databaseUrl: URL, args: string[], input = ''): void {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', ...args], {
    cwd: SERVER_DIRECTORY,
    env: createServerEnvironment(databaseUrl),
    encoding: 'utf8',
    input,
  });
  if (status !== 0) {
    throw new SetupError(`server/${args.join(' ')} failed: ${stderr.trim()}`);
  }
}

/** Creates the database, applies the migrations and adds the development issuer. Safe to repeat. */
export async function prepareDatabase(databaseUrl: URL): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  runServerProgram(databaseUrl, ['src/migrate.ts']);
  const { email, password } = DEV_LOGIN;
  const { rowCount } = await runWithClient(databaseUrl, (client) =>
    client.query('SELECT FROM accounts WHERE email = $1', [email]),
  );
  if (rowCount === 0) {
    const options = ['--name', DEV_ISSUER_NAME, '--email', email, '--password-stdin'];
    runServerProgram(databaseUrl, ['src/admin.ts', 'create-issuer', ...options], password);
  }
}
