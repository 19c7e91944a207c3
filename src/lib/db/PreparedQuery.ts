/** Drizzle takes longer to build a statement than SQLite takes to run it, so frequent ones are prepared once. */
export interface PreparedQuery<Row> {
  all(placeholderValues?: Record<string, unknown>): Row[];
}

export interface PreparedWrite {
  run(placeholderValues: Record<string, unknown>): unknown;
}
