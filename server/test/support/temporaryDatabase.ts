import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { openConnection, openDatabase } from '../../src/db/database.js';
import type { Database } from '../../src/db/database.js';
import { applyMigrations } from '../../src/db/migrations.js';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/beaconline';
const ENV_FILE_URL = new URL('../../../.env', import.meta.url);

export interface TemporaryDatabase {
  url: string;
  database: Database;
  drop(): Promise<void>;
}

/** The environment comes first, then the repository's .env, as for `npm run dev`. */
function readDatabaseUrl(): string {
  const fileVariables: NodeJS.Dict<string> = existsSync(ENV_FILE_URL)
    ? parseEnv(readFileSync(ENV_FILE_URL, 'utf8'))
    : {};
  return process.env.DATABASE_URL || fileVariables.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** DATABASE_URL with another database name. The database that it names is never opened. */
function createDatabaseUrl(name: string): string {
  const url = new URL(readDatabaseUrl());
  url.pathname = name;
  return url.href;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = await openConnection(createDatabaseUrl('postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase({ isMigrated = true } = {}): Promise<TemporaryDatabase> {
  const name = `beaconline_test_${randomBytes(6).toString('hex')}`;
  const url = createDatabaseUrl(name);
  await runMaintenanceStatement(`create database ${name}`);
  if (isMigrated) await applyMigrations(url);
  const database = openDatabase(url);

  async function dropDatabase(): Promise<void> {
    await database.$client.end();
    // FORCE is only the fallback: without superuser rights it fails while autovacuum is at work.
    await runMaintenanceStatement(`drop database ${name}`).catch(() =>
      runMaintenanceStatement(`drop database ${name} with (force)`),
    );
  }

  return { url, database, drop: dropDatabase };
}
