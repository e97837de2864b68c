import { eq, getTableColumns } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { subjects, subjectTypes } from "@/database/schema";
import type { TableRow } from "@/database/tables";
import { assertUniqueName, sortByName } from "@/lib/names";

import {
  addDisplayNames,
  type Subject,
  type SubjectInput,
  subjectInputSchema,
} from "../model/subject";

/** Sorted by name. Includes archived subjects. */
export async function listSubjects(reader: Reader): Promise<Subject[]> {
  const rows = await reader
    .select({ ...getTableColumns(subjects), typeName: subjectTypes.name })
    .from(subjects)
    .innerJoin(subjectTypes, eq(subjects.typeId, subjectTypes.id))
    .orderBy(subjectTypes.sortOrder);
  return sortByName(addDisplayNames(rows));
}

export async function createSubject(
  transaction: Transaction,
  input: SubjectInput,
): Promise<TableRow<"subjects">> {
  const values = subjectInputSchema.parse(input);
  const subjectsOfType = await transaction
    .select()
    .from(subjects)
    .where(eq(subjects.typeId, values.typeId));
  assertUniqueName(subjectsOfType, values.name, "This type already has a subject with this name.");

  const subject = { ...values, id: transaction.generateId(), isArchived: false };
  await transaction.insert(subjects).values(subject);
  return subject;
}
