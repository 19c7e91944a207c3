import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Adds the variables of .env that the environment does not set. */
export function loadEnvironment(): void {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
  // node-postgres takes the default role from USER, which containers often leave unset.
  process.env.PGUSER ??= userInfo().username;
}
