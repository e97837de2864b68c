import { ignoreError } from "@/lib/errors";

import type { DatabaseConnection } from "./connection";
import { createDatabase, type Database } from "./database";
import { applyMigrations, MIGRATIONS } from "./migrate";

/** Holds ten years of logs with their indexes. At the default of 2 MB, an import spills pages. */
const PAGE_CACHE_KIBIBYTES = 32_000;

/** Migrates to the current schema. On failure it closes the connection and never resets the file. */
export async function openDatabase(
  connection: DatabaseConnection,
  generateId: () => string,
): Promise<Database> {
  try {
    await connection.executeStatement("PRAGMA foreign_keys = OFF");
    await applyMigrations(connection, MIGRATIONS);
    await connection.executeStatement("PRAGMA foreign_keys = ON");
    await connection.executeStatement(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
  } catch (error) {
    await connection.close().catch(ignoreError);
    throw error;
  }
  return createDatabase(connection, generateId);
}
