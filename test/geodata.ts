import { readFileSync } from 'node:fs';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import type { SqliteDatabase } from '../src/lib/db/SqliteDatabase';
import { Geodata } from '../src/lib/geo/Geodata';

const GEODATA_ASSET_PATH = path.join(__dirname, '../assets/geodata/geodata.db');

let databasePromise: Promise<SqliteDatabase> | undefined;

/** Opens the real asset once. It is read-only, so tests can share it. */
export function openGeodataDatabase(): Promise<SqliteDatabase> {
  databasePromise ??= initSqlJs().then(({ Database }) =>
    drizzle(new Database(readFileSync(GEODATA_ASSET_PATH))),
  );
  return databasePromise;
}

export async function openGeodata(): Promise<Geodata> {
  return new Geodata(await openGeodataDatabase());
}
