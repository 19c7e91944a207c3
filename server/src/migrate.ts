import { databaseConfigSchema, loadConfig } from './config.js';
import { applyMigrations } from './db/migrations.js';
import { runProgram } from './runProgram.js';

await runProgram(async () => {
  await applyMigrations(loadConfig(databaseConfigSchema).DATABASE_URL);
  console.log('The database schema is up to date.');
});
