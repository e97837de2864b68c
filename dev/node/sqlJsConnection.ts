import initSqlJs from "sql.js";

import type { DatabaseConnection } from "@/database/connection";

export interface SqlJsConnection extends DatabaseConnection {
  /** Returns the database file. sql.js reopens the connection, which resets PRAGMA foreign_keys. */
  exportBytes: () => Uint8Array;
}

/** An in-memory SQLite database for tests and scripts, optionally loaded from fileBytes. */
export async function openSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  // expo-sqlite is compiled with this default on both platforms. sql.js would use emulated files.
  database.run("PRAGMA temp_store = MEMORY");

  return {
    async executeStatement(sql, parameters = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: unknown[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => database.close(),
    exportBytes: () => database.export(),
  };
}
