import path from 'node:path';
import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';
import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';
import type { SqliteDatabase } from '../../src/lib/db/SqliteDatabase';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../src/lib/db/migrations');

/** A real SQLite database in memory that outlives the simulated processes of one phone. */
export class TestDatabase {
  /** Runs before each writing statement of the engine, `commit` included. */
  beforeWrite: () => void = () => undefined;
  private client: Database | null = null;

  /** `isProcessAlive` cuts a killed process off. Its open transaction, if any, rolls back. */
  async openDatabase(isProcessAlive: () => boolean = () => true): Promise<SqliteDatabase> {
    this.client ??= new (await initSqlJs()).Database();
    migrate(drizzle(this.client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    const logQuery = (sql: string): void => {
      if (sql === 'rollback' || sql.startsWith('select')) {
        return;
      }
      this.beforeWrite();
      if (!isProcessAlive()) {
        throw new Error('the process was killed');
      }
    };
    return drizzle(this.client, { logger: { logQuery } });
  }

  /** Makes every write fail, as on a full disk. */
  setReadOnly(isReadOnly: boolean): void {
    this.client?.run(`pragma query_only = ${isReadOnly}`);
  }

  close(): void {
    this.client?.close();
  }
}
