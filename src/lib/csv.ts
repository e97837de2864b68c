export const CSV_HEADER_NAMES = [
  "Date",
  "Student",
  "Grade",
  "Subject",
  "Subject Type",
  "Minutes",
  "Hours",
  "Note",
  "Source",
] as const;

/**
 * Text that a spreadsheet would evaluate, which export prefixes with an apostrophe. It also matches
 * when apostrophes already precede the trigger character, so unescapeFormula is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Removes the apostrophe that export adds to text matching FORMULA_PATTERN. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
