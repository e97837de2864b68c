import { and, between, eq, gte, notExists, type SQL } from "drizzle-orm";
import { type AnySQLiteColumn, getTableConfig } from "drizzle-orm/sqlite-core";

import { isInList } from "@/database/bulk";
import type { Reader, Transaction } from "@/database/database";
import {
  activityLogs,
  schoolYears,
  studentGrades,
  students,
  subjects,
  subjectTypes,
} from "@/database/schema";
import { TABLES } from "@/database/tables";
import { revertLogChange } from "@/modules/logs/data/logRepository";
import { deleteSchoolYear } from "@/modules/schoolYears/data/schoolYearRepository";

import type { ImportChange } from "../model/importChange";

/** Deletes what the import created, except records that data added since depends on. */
export async function undoImport(transaction: Transaction, change: ImportChange): Promise<void> {
  await revertLogChange(transaction, { addedLogIds: change.logIds, removedLogs: [] });

  for (const { studentId, schoolYearId, gradeLevel } of change.studentGrades) {
    await transaction
      .delete(studentGrades)
      .where(
        and(
          eq(studentGrades.studentId, studentId),
          eq(studentGrades.schoolYearId, schoolYearId),
          eq(studentGrades.gradeLevel, gradeLevel),
        ),
      );
  }
  await transaction
    .delete(students)
    .where(isUnreferenced(transaction, students.id, change.studentIds));
  await transaction
    .delete(subjects)
    .where(isUnreferenced(transaction, subjects.id, change.subjectIds));
  await transaction
    .delete(subjectTypes)
    .where(isUnreferenced(transaction, subjectTypes.id, change.subjectTypeIds));

  // A log belongs to a year by its date, not by a foreign key.
  const laterLogs = transaction
    .select()
    .from(activityLogs)
    .where(
      and(
        between(activityLogs.date, schoolYears.startDate, schoolYears.endDate),
        gte(activityLogs.createdAt, change.finishedAt),
      ),
    );
  const unusedYears = await transaction
    .select()
    .from(schoolYears)
    .where(
      and(isUnreferenced(transaction, schoolYears.id, change.schoolYearIds), notExists(laterLogs)),
    );
  for (const { id } of unusedYears) await deleteSchoolYear(transaction, id);
}

/** Matches the rows with one of ids that no foreign key in the schema points to. */
function isUnreferenced(
  reader: Reader,
  idColumn: AnySQLiteColumn,
  ids: readonly string[],
): SQL | undefined {
  const referencingColumns = Object.values(TABLES)
    .flatMap((table) =>
      getTableConfig(table).foreignKeys.map((foreignKey) => foreignKey.reference()),
    )
    .flatMap(({ columns, foreignColumns }) => (foreignColumns.includes(idColumn) ? columns : []));

  return and(
    isInList(idColumn, ids),
    ...referencingColumns.map((column) =>
      notExists(reader.select().from(column.table).where(eq(column, idColumn))),
    ),
  );
}
