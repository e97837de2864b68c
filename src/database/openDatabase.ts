import { ignoreError } from "@/lib/errors";

import type { DatabaseConnection } from "./connection";
import { createDatabase, type Database } from "./database";
import { applyMigrations, MIGRATIONS } from "./migrate";

/** Migrates to the current schema. On failure it closes the connection and never resets the file. */
export async function openDatabase(
  connection: DatabaseConnection,
  generateId: () => string,
): Promise<Database> {
  try {
    await connection.executeStatement("PRAGMA foreign_keys = OFF");
    await applyMigrations(connection, MIGRATIONS);
    await connection.executeStatement("PRAGMA foreign_keys = ON");
  } catch (error) {
    await connection.close().catch(ignoreError);
    throw error;
  }
  return createDatabase(connection, generateId);
}
