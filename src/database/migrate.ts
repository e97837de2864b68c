import type { DatabaseConnection } from "./connection";
import initialMigration from "./migrations/0000_initial.sql";
import { runTransaction } from "./runTransaction";

/** Never edit a released one. Applying the migration at index N sets user_version to N + 1. */
export const MIGRATIONS: readonly string[] = [initialMigration];
export const SCHEMA_VERSION = MIGRATIONS.length;

const STATEMENT_SEPARATOR = "--> statement-breakpoint";

export class UnsupportedSchemaVersionError extends Error {
  constructor(userVersion: number, maximumVersion: number) {
    super(`Unsupported database user_version ${userVersion}; maximum is ${maximumVersion}`);
    this.name = "UnsupportedSchemaVersionError";
  }
}

/** Requires foreign_keys = OFF: a migration that rebuilds a table must not cascade its DROP. */
export async function applyMigrations(
  connection: DatabaseConnection,
  migrations: readonly string[],
): Promise<void> {
  const [versionRow] = await connection.executeStatement("PRAGMA user_version");
  const userVersion = Number(versionRow?.[0]);
  if (userVersion > migrations.length) {
    throw new UnsupportedSchemaVersionError(userVersion, migrations.length);
  }

  for (const [index, migration] of migrations.entries()) {
    if (index >= userVersion) await applyMigration(connection, migration, index + 1);
  }
}

function applyMigration(
  connection: DatabaseConnection,
  migration: string,
  targetVersion: number,
): Promise<void> {
  return runTransaction(connection, async () => {
    for (const statement of migration.split(STATEMENT_SEPARATOR)) {
      await connection.executeStatement(statement);
    }
    const violations = await connection.executeStatement("PRAGMA foreign_key_check");
    if (violations.length > 0) {
      throw new Error(
        `Migration to user_version ${targetVersion} left ${violations.length} foreign key violations`,
      );
    }
    await connection.executeStatement(`PRAGMA user_version = ${targetVersion}`);
  });
}
