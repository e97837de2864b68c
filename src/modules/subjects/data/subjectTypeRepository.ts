import type { Reader, Transaction } from "@/database/database";
import { subjectTypes } from "@/database/schema";
import { assertUniqueName } from "@/lib/names";

import { type SubjectType, type SubjectTypeInput, subjectTypeInputSchema } from "../model/subject";

export function listSubjectTypes(reader: Reader): Promise<SubjectType[]> {
  return reader.select().from(subjectTypes).orderBy(subjectTypes.sortOrder);
}

export async function createSubjectType(
  transaction: Transaction,
  input: SubjectTypeInput,
): Promise<SubjectType> {
  const { name } = subjectTypeInputSchema.parse(input);
  const otherTypes = await listSubjectTypes(transaction);
  assertUniqueName(otherTypes, name, "You already have a type with this name.");

  const sortOrder = (otherTypes.at(-1)?.sortOrder ?? -1) + 1;
  const subjectType = { id: transaction.generateId(), name, sortOrder };
  await transaction.insert(subjectTypes).values(subjectType);
  return subjectType;
}
