import { type Dataset, TABLE_NAMES, type TableName } from "@/database/tables";
import { getNameKey } from "@/lib/names";

import { createCorruptBackupError, RECORD_LABELS } from "./backup";
import { COLUMN_RULES } from "./columnRules";

/** A column with one of these names is a foreign key, in whichever table it occurs. */
const FOREIGN_KEYS = [
  { columnName: "studentId", parentName: "students" },
  { columnName: "typeId", parentName: "subjectTypes" },
  { columnName: "subjectId", parentName: "subjects" },
  { columnName: "schoolYearId", parentName: "schoolYears" },
] as const;

/** The primary keys and unique indexes of several columns, except those that involve a name. */
const COMPOSITE_KEYS = [
  { tableName: "quarters", columnNames: ["schoolYearId", "quarterNumber"] },
  { tableName: "studentGrades", columnNames: ["studentId", "schoolYearId"] },
  { tableName: "goals", columnNames: ["schoolYearId", "studentId", "typeId", "isHomeOnly"] },
  { tableName: "schoolDayGoals", columnNames: ["schoolYearId", "studentId"] },
] as const;

type Row = Record<string, unknown>;

/** Checks unique keys, unique names and foreign keys. */
export function assertTableKeys(tables: Dataset): void {
  for (const tableName of listTablesWithColumn("id")) {
    assertUniqueKey(tableName, tables[tableName], (row) => row.id);
  }
  for (const { tableName, columnNames } of COMPOSITE_KEYS) {
    assertUniqueKey(tableName, tables[tableName], (row) =>
      columnNames.map((name) => row[name]).join("\0"),
    );
  }
  assertUniqueNames("students", tables.students);
  assertUniqueNames("subjectTypes", tables.subjectTypes);
  assertUniqueNames("subjects", tables.subjects);
  assertForeignKeys(tables);
}

function listTablesWithColumn(columnName: string): TableName[] {
  return TABLE_NAMES.filter((tableName) => columnName in COLUMN_RULES[tableName]);
}

function assertUniqueKey(
  tableName: TableName,
  rows: readonly Row[],
  getKey: (row: Row) => unknown,
): void {
  const duplicate = findDuplicate(rows, getKey);
  if (duplicate) {
    throw createCorruptBackupError(
      `tables.${tableName}[${rows.indexOf(duplicate)}] repeats the key ${JSON.stringify(getKey(duplicate))}`,
      `the same ${RECORD_LABELS[tableName]} is in it twice`,
    );
  }
}

/** A name is unique within its typeId, for rows that have one. */
function assertUniqueNames(
  tableName: TableName,
  rows: readonly { id: string; name: string; typeId?: string }[],
): void {
  const duplicate = findDuplicate(rows, ({ typeId, name }) => `${typeId}\0${getNameKey(name)}`);
  if (duplicate) {
    throw createCorruptBackupError(
      `tables.${tableName} has a duplicate name in row ${duplicate.id}`,
      `two ${RECORD_LABELS[tableName]}s are named ${duplicate.name}`,
    );
  }
}

function assertForeignKeys(tables: Dataset): void {
  for (const { columnName, parentName } of FOREIGN_KEYS) {
    const validValues = new Set<unknown>([null, ...tables[parentName].map(({ id }) => id)]);

    for (const tableName of listTablesWithColumn(columnName)) {
      const rows: readonly Row[] = tables[tableName];
      const rowIndex = rows.findIndex((row) => !validValues.has(row[columnName]));
      if (rowIndex === -1) continue;
      throw createCorruptBackupError(
        `tables.${tableName}[${rowIndex}].${columnName} references no row of ${parentName}`,
        `a ${RECORD_LABELS[tableName]} belongs to a ${RECORD_LABELS[parentName]} that isn't in it`,
      );
    }
  }
}

function findDuplicate<T>(items: readonly T[], getKey: (item: T) => unknown): T | undefined {
  const keys = new Set<unknown>();
  return items.find((item) => {
    const key = getKey(item);
    if (keys.has(key)) return true;
    keys.add(key);
    return false;
  });
}
