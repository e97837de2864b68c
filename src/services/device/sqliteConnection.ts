import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import type { DatabaseConnection } from "@/database/connection";
import { ignoreError } from "@/lib/errors";

const MAXIMUM_CACHED_STATEMENT_COUNT = 200;
/** Excludes migrations, which run once, and PRAGMA, which can take effect while it is prepared. */
const CACHEABLE_STATEMENT_PATTERN = /^(select|insert|update|delete|BEGIN|COMMIT)\b/;

export async function openSqliteConnection(databaseName: string): Promise<DatabaseConnection> {
  // Reopening a cached connection can crash on Android.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  // Reusing a prepared statement saves two native calls. closeAsync finalizes these.
  const idleStatements = new Map<string, SQLiteStatement>();

  return {
    async executeStatement(sql, parameters = []) {
      const statement = idleStatements.get(sql) ?? (await database.prepareAsync(sql));
      idleStatements.delete(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        const rows = await result.getAllAsync();
        if (
          CACHEABLE_STATEMENT_PATTERN.test(sql) &&
          idleStatements.size < MAXIMUM_CACHED_STATEMENT_COUNT
        ) {
          idleStatements.set(sql, statement);
        }
        return rows;
      } finally {
        // finalizeAsync rejects again after a failed statement, which would replace the cause.
        if (!idleStatements.has(sql)) await statement.finalizeAsync().catch(ignoreError);
      }
    },
    close: () => database.closeAsync(),
  };
}
