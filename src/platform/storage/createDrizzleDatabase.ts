import { drizzle } from 'drizzle-orm/expo-sqlite';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import type { SQLiteBindParams, SQLiteDatabase, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';

/** The part of a result that Drizzle reads. */
type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/**
 * Drizzle prepares a statement for each query and never finalizes it, and expo-sqlite does not do so on garbage
 * collection. That leaks native memory in a process that runs for days, and an unread cursor keeps its lock.
 * See https://github.com/drizzle-team/drizzle-orm/issues/4519.
 */
export function createDrizzleDatabase(connection: SQLiteDatabase): ExpoSQLiteDatabase {
  const finalizingClient = {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        runQuery(connection, source, (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        runQuery(connection, source, (statement) => statement.executeForRawResultSync(parameters)),
    }),
  };
  // Drizzle's synchronous driver calls no other method of its client.
  return drizzle(finalizingClient as SQLiteDatabase);
}

function runQuery(
  connection: SQLiteDatabase,
  source: string,
  execute: (statement: SQLiteStatement) => QueryResult,
): QueryResult {
  const statement = connection.prepareSync(source);
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}
