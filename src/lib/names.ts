import { z } from "zod";

import { ValidationError } from "./errors";

export const MAXIMUM_NAME_LENGTH = 60;

export const nameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name.")
  .max(MAXIMUM_NAME_LENGTH, `Use ${MAXIMUM_NAME_LENGTH} characters or fewer.`)
  // SQLite drivers truncate text at U+0000.
  .refine((name) => !name.includes("\0"), "This name has a character that can't be saved.");

const collator = new Intl.Collator("en", { numeric: true });

/** Two names are duplicates when their keys are equal. Upper-casing first folds "ß" to "ss". */
export function getNameKey(name: string): string {
  return name.trim().normalize("NFKC").toUpperCase().toLowerCase();
}

export function findByName<T extends { name: string }>(
  records: readonly T[],
  name: string,
): T | undefined {
  const nameKey = getNameKey(name);
  return records.find((record) => getNameKey(record.name) === nameKey);
}

/** Throws a ValidationError for the field "name" when one of records has the same name key. */
export function assertUniqueName(
  records: readonly { id: string; name: string }[],
  name: string,
  userMessage: string,
): void {
  const duplicate = findByName(records, name);
  if (duplicate) {
    throw new ValidationError(`name duplicates the name of record ${duplicate.id}`, {
      userMessage,
      fieldName: "name",
    });
  }
}

export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

export function sortByName<T extends { name: string }>(records: readonly T[]): T[] {
  return [...records].sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the first code point, so a surrogate pair is not split. */
export function getInitial(name: string): string {
  const [initial = ""] = name;
  return initial.toUpperCase();
}
