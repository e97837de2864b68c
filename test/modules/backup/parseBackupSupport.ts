import type { TableName } from "@/database/tables";
import { ValidationError } from "@/lib/errors";
import { parseBackup } from "@/modules/backup/model/parseBackup";

import { buildBackupText, buildTables } from "./backupFixtures";

/** Returns null for a valid backup, and rethrows any error other than a ValidationError. */
export function getErrorMessage(text: string): string | null {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.userMessage;
    throw error;
  }
}

export function getTablesErrorMessage(
  overrides: Partial<Record<TableName, unknown>>,
): string | null {
  return getErrorMessage(buildBackupText({ tables: { ...buildTables(), ...overrides } }));
}

export function buildTextWithValue(
  tableName: TableName,
  columnName: string,
  value: unknown,
): string {
  const tables = buildTables();
  const row = { ...tables[tableName][0], [columnName]: value };
  return buildBackupText({ tables: { ...tables, [tableName]: [row] } });
}
