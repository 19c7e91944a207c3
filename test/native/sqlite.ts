// expo-sqlite's native classes over sql.js, with one empty in-memory database per connection.
import initSqlJs from 'sql.js';
import type { Database, SqlJsStatic, SqlValue, Statement } from 'sql.js';
import { installExpoModule } from './installExpoModule';

export const openedDatabasePaths: string[] = [];
export const unfinalizedStatements = new Set<NativeStatement>();

let sqlJs: SqlJsStatic;

type BoundValues = Record<number, SqlValue>;

class NativeDatabase {
  database!: Database;

  constructor(databasePath: string) {
    openedDatabasePaths.push(databasePath);
  }

  async initAsync() {
    this.database = new sqlJs.Database();
  }

  async execAsync(source: string) {
    this.database.exec(source);
  }

  prepareSync(nativeStatement: NativeStatement, source: string) {
    nativeStatement.statement = this.database.prepare(source);
    unfinalizedStatements.add(nativeStatement);
  }
}

class NativeStatement {
  statement!: Statement;

  /** Executes one step only, like the native method. */
  runSync({ database }: NativeDatabase, primitiveValues: BoundValues, blobValues: BoundValues) {
    this.statement.bind(Object.values({ ...primitiveValues, ...blobValues }));
    const firstRowValues = this.statement.step() ? this.statement.get() : [];
    const changes = database.getRowsModified();
    const lastInsertRowId = database.exec('SELECT last_insert_rowid()')[0].values[0][0];
    return { changes, lastInsertRowId, firstRowValues };
  }

  getAllSync() {
    const rows = [];
    while (this.statement.step()) {
      rows.push(this.statement.get());
    }
    return rows;
  }

  getColumnNamesSync() {
    return this.statement.getColumnNames();
  }

  finalizeSync() {
    this.statement.free();
    unfinalizedStatements.delete(this);
  }
}

installExpoModule('ExpoSQLite', {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/documents/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
});

// In development, the library connects each database to the developer tools of a Metro server.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

// Loading WebAssembly takes real time, which a test on fake timers cannot wait for.
beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(() => {
  openedDatabasePaths.length = 0;
  unfinalizedStatements.clear();
});
