type SqlValue = string | number | null;

/** One open SQLite connection. Calls must not overlap; Database serializes them. */
export interface DatabaseConnection {
  /** Runs one statement. Rows are arrays, so a join keeps columns that share a name. */
  executeStatement: (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}
