import { databaseConfigSchema, loadConfig } from '../config.js';
import { openDatabase } from '../db/database.js';
import type { Database } from '../db/database.js';
import { assertMigrationsApplied } from '../db/migrations.js';

/** Opens the database for the duration of one command. */
export async function runWithDatabase(runCommand: (database: Database) => Promise<void>): Promise<void> {
  const database = openDatabase(loadConfig(databaseConfigSchema).DATABASE_URL);
  await assertMigrationsApplied(database);
  try {
    await runCommand(database);
  } finally {
    await database.$client.end();
  }
}
