type SqlValue = string | number | null;

/** Runs one statement. Rows are arrays, so a join keeps columns that share a name. */
export type ExecuteStatement = (sql: string, parameters?: SqlValue[]) => Promise<unknown[][]>;

/** One open SQLite connection. Calls must not overlap; Database serializes them. */
export interface DatabaseConnection {
  executeStatement: ExecuteStatement;
  close: () => Promise<void>;
}
