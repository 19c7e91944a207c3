import { base64 } from '@scure/base';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { drizzle } from 'drizzle-orm/sql-js';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';
import sqliteAssetId from 'sql.js/dist/sql-wasm-browser.wasm';
import geodataAssetId from '../../assets/geodata/geodata.db';
import migrations from '../../src/lib/db/migrations/migrations';
import type { SqliteDatabase } from '../../src/lib/db/SqliteDatabase';
import type { KeyValueStorage } from '../../src/lib/system/KeyValueStorage';
import { getStorageKey } from './PhoneState';

const SAVE_DELAY_MS = 100;

export function createBrowserStorage(deviceName: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(getStorageKey(deviceName, key)),
    setItem: async (key, value) => localStorage.setItem(getStorageKey(deviceName, key), value),
    removeItem: async (key) => localStorage.removeItem(getStorageKey(deviceName, key)),
  };
}

// expo-sqlite on the web works neither synchronously nor in a second tab.
async function openConnection(fileContent: Uint8Array | null): Promise<Database> {
  const sqlite = await initSqlJs({ locateFile: () => Asset.fromModule(sqliteAssetId).uri });
  return new sqlite.Database(fileContent);
}

/** Opens an in-memory database that is copied to localStorage after each write. */
export async function openPhoneDatabase(deviceName: string): Promise<SqliteDatabase> {
  const storageKey = getStorageKey(deviceName, 'database');
  const storedFile = localStorage.getItem(storageKey);
  const connection = await openConnection(storedFile === null ? null : base64.decode(storedFile));

  let hasUnsavedChanges = false;
  const saveChanges = (): void => {
    if (hasUnsavedChanges) {
      hasUnsavedChanges = false;
      localStorage.setItem(storageKey, base64.encode(connection.export()));
    }
  };
  const logQuery = (query: string): void => {
    if (!hasUnsavedChanges && !query.startsWith('select')) {
      hasUnsavedChanges = true;
      setTimeout(saveChanges, SAVE_DELAY_MS);
    }
  };
  addEventListener('pagehide', saveChanges);

  const database = drizzle(connection, { logger: { logQuery } });
  // The sql.js migrator reads the file system. This one takes bundled migrations and suits any synchronous driver.
  await migrate(database as unknown as ExpoSQLiteDatabase, migrations);
  return database;
}

export async function openGeodataDatabase(): Promise<SqliteDatabase> {
  const response = await fetch(Asset.fromModule(geodataAssetId).uri);
  return drizzle(await openConnection(new Uint8Array(await response.arrayBuffer())));
}
