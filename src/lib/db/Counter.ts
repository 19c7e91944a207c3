import { eq } from 'drizzle-orm';
import type { ErrorReporter } from '../system/ErrorReporter';
import { ObservableValue } from '../system/ObservableValue';
import { counters } from './schema';
import type { SqliteDatabase } from './SqliteDatabase';

/** A total that survives restarts and "Clear history". */
export class Counter extends ObservableValue<number> {
  constructor(
    private readonly name: typeof counters.$inferSelect.name,
    private readonly database: SqliteDatabase,
    private readonly errors: ErrorReporter,
  ) {
    super(database.select().from(counters).where(eq(counters.name, name)).get()?.count ?? 0);
  }

  incrementCount(): void {
    const count = this.getValue() + 1;
    this.setValue(count);
    this.errors.attemptWrite(`save counter ${this.name}`, () => {
      this.database
        .insert(counters)
        .values({ name: this.name, count })
        .onConflictDoUpdate({ target: counters.name, set: { count } })
        .run();
    });
  }
}
