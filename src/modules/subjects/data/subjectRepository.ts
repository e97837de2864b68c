import { eq, getTableColumns } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { activityLogs, scheduleItems, subjects, subjectTypes } from "@/database/schema";
import type { TableRow } from "@/database/tables";
import { ValidationError } from "@/lib/errors";
import { sortByName } from "@/lib/names";

import {
  addDisplayNames,
  assertUniqueSubjectName,
  type Subject,
  type SubjectInput,
  subjectInputSchema,
} from "../model/subject";
import { canDeleteSubject, describeSubjectDeletion, type SubjectUsage } from "../model/usage";

/** Sorted by name. Includes archived subjects. */
export async function listSubjects(reader: Reader): Promise<Subject[]> {
  const rows = await reader
    .select({ ...getTableColumns(subjects), typeName: subjectTypes.name })
    .from(subjects)
    .innerJoin(subjectTypes, eq(subjects.typeId, subjectTypes.id))
    .orderBy(subjectTypes.sortOrder);
  return sortByName(addDisplayNames(rows));
}

export async function loadSubjectUsage(reader: Reader, subjectId: string): Promise<SubjectUsage> {
  const logCount = await reader.$count(activityLogs, eq(activityLogs.subjectId, subjectId));
  const scheduledStudents = await reader
    .selectDistinct({ studentId: scheduleItems.studentId })
    .from(scheduleItems)
    .where(eq(scheduleItems.subjectId, subjectId));
  return { logCount, scheduleCount: scheduledStudents.length };
}

export async function createSubject(
  transaction: Transaction,
  input: SubjectInput,
): Promise<TableRow<"subjects">> {
  const values = subjectInputSchema.parse(input);
  assertUniqueSubjectName(await listSubjectsOfType(transaction, values.typeId), values.name);

  const subject = { ...values, id: transaction.generateId(), isArchived: false };
  await transaction.insert(subjects).values(subject);
  return subject;
}

export async function updateSubject(
  transaction: Transaction,
  subjectId: string,
  input: SubjectInput,
): Promise<void> {
  const values = subjectInputSchema.parse(input);
  const subjectsOfType = await listSubjectsOfType(transaction, values.typeId);
  const otherSubjects = subjectsOfType.filter(({ id }) => id !== subjectId);
  assertUniqueSubjectName(otherSubjects, values.name);

  const updatedRows = await transaction
    .update(subjects)
    .set(values)
    .where(eq(subjects.id, subjectId))
    .returning();
  if (updatedRows.length === 0) throw new Error(`No subject has id ${subjectId}`);
}

export async function setSubjectArchived(
  transaction: Transaction,
  subjectId: string,
  isArchived: boolean,
): Promise<void> {
  await transaction.update(subjects).set({ isArchived }).where(eq(subjects.id, subjectId));
}

/** Rejects a subject that has logs. Cascades to its schedule items. */
export async function deleteSubject(transaction: Transaction, subjectId: string): Promise<void> {
  const usage = await loadSubjectUsage(transaction, subjectId);
  if (!canDeleteSubject(usage)) {
    throw new ValidationError(`Subject ${subjectId} is referenced by ${usage.logCount} logs`, {
      userMessage: describeSubjectDeletion(usage),
    });
  }
  await transaction.delete(subjects).where(eq(subjects.id, subjectId));
}

/** Includes archived subjects. */
export function listSubjectsOfType(
  reader: Reader,
  typeId: string,
): Promise<TableRow<"subjects">[]> {
  return reader.select().from(subjects).where(eq(subjects.typeId, typeId));
}
