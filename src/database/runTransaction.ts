import { ignoreError } from "@/lib/errors";

import type { DatabaseConnection } from "./connection";

export async function runTransaction<T>(
  connection: DatabaseConnection,
  operation: () => Promise<T>,
): Promise<T> {
  try {
    await connection.executeStatement("BEGIN IMMEDIATE");
    const result = await operation();
    await connection.executeStatement("COMMIT");
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, for example on SQLITE_FULL.
    await connection.executeStatement("ROLLBACK").catch(ignoreError);
    throw error;
  }
}
