import { eq, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { unfinalizedStatements } from '../../../test/native/sqlite';
import { createDrizzleDatabase } from './createDrizzleDatabase';

const towns = sqliteTable('towns', { id: integer('id').primaryKey(), name: text('name').notNull() });

async function createDatabase() {
  // The library must load after its fake.
  const connection = await jest.requireActual('expo-sqlite').openDatabaseAsync(':memory:');
  await connection.execAsync(`
    CREATE TABLE towns (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
    INSERT INTO towns VALUES (1, 'Lisbon'), (2, 'Porto');
  `);
  return createDrizzleDatabase(connection);
}

it('returns all rows, the first row and the count of changes', async () => {
  const database = await createDatabase();

  expect(database.select({ name: towns.name }).from(towns).all()).toEqual([
    { name: 'Lisbon' },
    { name: 'Porto' },
  ]);
  expect(database.get(sql`SELECT name FROM towns`)).toEqual({ name: 'Lisbon' });
  expect(database.delete(towns).run()).toMatchObject({ changes: 2 });
});

it('runs a prepared query more than once', async () => {
  const database = await createDatabase();
  const findTown = database
    .select()
    .from(towns)
    .where(eq(towns.id, sql.placeholder('id')))
    .prepare();

  expect([findTown.get({ id: 2 })?.name, findTown.get({ id: 1 })?.name]).toEqual(['Porto', 'Lisbon']);
});

it('finalizes every statement of a transaction', async () => {
  const database = await createDatabase();

  database.transaction((transaction) => {
    transaction.insert(towns).values({ id: 3, name: 'Faro' }).returning().run();
    transaction.select().from(towns).get();
  });

  expect(unfinalizedStatements.size).toBe(0);
});

it('finalizes a statement that fails', async () => {
  const database = await createDatabase();

  expect(() => database.insert(towns).values({ id: 1, name: 'Faro' }).run()).toThrow('UNIQUE');

  expect(unfinalizedStatements.size).toBe(0);
});
