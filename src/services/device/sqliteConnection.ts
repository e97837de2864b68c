import { openDatabaseAsync } from "expo-sqlite";

import type { DatabaseConnection } from "@/database/connection";
import { ignoreError } from "@/lib/errors";

export async function openSqliteConnection(databaseName: string): Promise<DatabaseConnection> {
  // Reopening a cached connection can crash on Android.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });

  return {
    async executeStatement(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        // finalizeAsync rejects again after a failed statement, which would replace the cause.
        await statement.finalizeAsync().catch(ignoreError);
      }
    },
    close: () => database.closeAsync(),
  };
}
