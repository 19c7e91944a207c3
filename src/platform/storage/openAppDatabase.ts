import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { openDatabaseAsync } from 'expo-sqlite';
import migrations from '../../lib/db/migrations/migrations';
import type { SqliteDatabase } from '../../lib/db/SqliteDatabase';
import { createDrizzleDatabase } from './createDrizzleDatabase';

export async function openAppDatabase(): Promise<SqliteDatabase> {
  const connection = await openDatabaseAsync('beaconline.db');
  // Queries run on the JavaScript thread. A commit to the write-ahead log needs one disk sync instead of two.
  await connection.execAsync('PRAGMA journal_mode = WAL');
  const database = createDrizzleDatabase(connection);
  await migrate(database, migrations);
  return database;
}
