import { eq } from "drizzle-orm";

import type { Reader, Transaction } from "@/database/database";
import { goals, subjectTypes } from "@/database/schema";
import { ValidationError } from "@/lib/errors";
import { assertUniqueName } from "@/lib/names";

import { type SubjectType, type SubjectTypeInput, subjectTypeInputSchema } from "../model/subject";
import { canDeleteType, describeTypeDeletion, type SubjectTypeUsage } from "../model/usage";
import { listSubjectsOfType } from "./subjectRepository";

const DUPLICATE_NAME_MESSAGE = "You already have a type with this name.";

export function listSubjectTypes(reader: Reader): Promise<SubjectType[]> {
  return reader.select().from(subjectTypes).orderBy(subjectTypes.sortOrder);
}

export async function loadSubjectTypeUsage(
  reader: Reader,
  typeId: string,
): Promise<SubjectTypeUsage> {
  const subjects = await listSubjectsOfType(reader, typeId);
  return {
    subjectCount: subjects.length,
    archivedSubjectCount: subjects.filter(({ isArchived }) => isArchived).length,
    goalCount: await reader.$count(goals, eq(goals.typeId, typeId)),
  };
}

export async function createSubjectType(
  transaction: Transaction,
  input: SubjectTypeInput,
): Promise<SubjectType> {
  const { name } = subjectTypeInputSchema.parse(input);
  const otherTypes = await listSubjectTypes(transaction);
  assertUniqueName(otherTypes, name, DUPLICATE_NAME_MESSAGE);

  const sortOrder = (otherTypes.at(-1)?.sortOrder ?? -1) + 1;
  const subjectType = { id: transaction.generateId(), name, sortOrder };
  await transaction.insert(subjectTypes).values(subjectType);
  return subjectType;
}

export async function updateSubjectType(
  transaction: Transaction,
  typeId: string,
  input: SubjectTypeInput,
): Promise<SubjectType> {
  const { name } = subjectTypeInputSchema.parse(input);
  const otherTypes = (await listSubjectTypes(transaction)).filter(({ id }) => id !== typeId);
  assertUniqueName(otherTypes, name, DUPLICATE_NAME_MESSAGE);

  const [subjectType] = await transaction
    .update(subjectTypes)
    .set({ name })
    .where(eq(subjectTypes.id, typeId))
    .returning();
  if (!subjectType) throw new Error(`No subject type has id ${typeId}`);
  return subjectType;
}

/** Rejects a type that has subjects, archived or not. Cascades to its goals. */
export async function deleteSubjectType(transaction: Transaction, typeId: string): Promise<void> {
  const usage = await loadSubjectTypeUsage(transaction, typeId);
  if (!canDeleteType(usage)) {
    throw new ValidationError(`Type ${typeId} is referenced by ${usage.subjectCount} subjects`, {
      userMessage: describeTypeDeletion(usage),
    });
  }
  await transaction.delete(subjectTypes).where(eq(subjectTypes.id, typeId));
}
