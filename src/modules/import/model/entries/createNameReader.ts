import { memoize } from "@/lib/memoize";
import { getNameKey, MAXIMUM_NAME_LENGTH, nameSchema } from "@/lib/names";

import { quoteCell, type RowError } from "./skippedRow";

type NameReader = (text: string) => string | RowError;

/**
 * Returns a function that validates a name and returns its first spelling, or the spelling of one
 * of existingRecords. Typed names also match across periods and spaces: "P.E." is "PE".
 */
export function createNameReader(
  reason: "student" | "subject",
  existingRecords: readonly { name: string }[],
  isAppExport: boolean,
): NameReader {
  function getSpellingKey(name: string): string {
    return isAppExport ? getNameKey(name) : getNameKey(name).replace(/[.\s]/g, "");
  }
  const existingNames = new Map(existingRecords.map(({ name }) => [getNameKey(name), name]));
  const spellings = new Map(existingRecords.map(({ name }) => [getSpellingKey(name), name]));

  return memoize((text: string): string | RowError => {
    if (text === "") return { reason, message: `The ${reason} is missing.` };
    if (!nameSchema.safeParse(text).success) {
      return {
        reason,
        message: `${quoteCell(text)} can't be a name. Use up to ${MAXIMUM_NAME_LENGTH} ordinary characters.`,
      };
    }
    const key = getSpellingKey(text);
    if (!spellings.has(key)) spellings.set(key, text);
    return existingNames.get(getNameKey(text)) ?? spellings.get(key) ?? text;
  });
}
