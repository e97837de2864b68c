import { type Dataset, TABLE_NAMES, type TableName } from "@/database/tables";
import { formatNumber } from "@/lib/numberFormat";

import { createCorruptBackupError, RECORD_LABELS } from "./backup";
import { COLUMN_RULES, type ColumnRule } from "./columnRules";

/** Any JSON value: a property of a number, string or boolean reads as undefined. */
type UncheckedRow = Record<string, unknown> | null;

/** Checks that every table exists and that every column of every row has a valid value. */
export function assertTableShapes(tables: Record<string, unknown>): asserts tables is Dataset {
  for (const tableName of TABLE_NAMES) {
    const rows = tables[tableName];
    if (!Array.isArray(rows)) {
      throw createCorruptBackupError(
        `tables.${tableName} is not an array`,
        `its ${RECORD_LABELS[tableName]}s are missing`,
      );
    }
    assertColumnValues(tableName, rows);
  }
}

function assertColumnValues(tableName: TableName, rows: readonly UncheckedRow[]): void {
  for (const [columnName, rule] of Object.entries<ColumnRule>(COLUMN_RULES[tableName])) {
    const rowIndex = findInvalidRowIndex(rows, columnName, rule);
    if (rowIndex === -1) continue;
    throw createCorruptBackupError(
      `tables.${tableName}[${rowIndex}].${columnName} is invalid`,
      `${RECORD_LABELS[tableName]} number ${formatNumber(rowIndex + 1)} has an invalid ${rule.label}`,
    );
  }
}

/** Consecutive logs share most of their values, so a repeated value is checked once. */
function findInvalidRowIndex(
  rows: readonly UncheckedRow[],
  columnName: string,
  { isValid }: ColumnRule,
): number {
  let previousValue: unknown;
  return rows.findIndex((row, index) => {
    const value = row?.[columnName];
    if (index > 0 && value === previousValue) return false;
    previousValue = value;
    return !isValid(value);
  });
}
