import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** Drizzle over expo-sqlite on a phone, and over sql.js in tests and the browser preview. */
export type SqliteDatabase = BaseSQLiteDatabase<'sync', unknown>;
