import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { OperatorError } from '../OperatorError.js';
import { openConnection } from './database.js';
import type { QueryRunner } from './database.js';

const MIGRATION_CONFIG = { migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)) };
const MIGRATION_LOCK_ID = 2;

/** Safe to run from several hosts at once. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await openConnection(databaseUrl);
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), MIGRATION_CONFIG);
  } finally {
    await client.end();
  }
}

export async function assertMigrationsApplied(database: QueryRunner): Promise<void> {
  if ((await countAppliedMigrations(database)) < readMigrationFiles(MIGRATION_CONFIG).length) {
    throw new OperatorError(
      'The database that DATABASE_URL names has pending migrations. Run "npm run migrate".',
    );
  }
}

async function countAppliedMigrations(database: QueryRunner): Promise<number> {
  const journal = await database.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journal.rows.length === 0) return 0;
  const { rows } = await database.execute(sql`select id from drizzle.__drizzle_migrations`);
  return rows.length;
}
