/** No date, time or keyword is longer. The limit also bounds regular expression backtracking. */
const MAXIMUM_VALUE_LENGTH = 80;

/** Folds case, full-width characters and runs of whitespace. Truncates long text. */
export function normalizeValue(text: string): string {
  return text
    .slice(0, MAXIMUM_VALUE_LENGTH)
    // Without the space, NFKC turns "1½" into "11⁄2".
    .replace(/[¼½¾⅓⅔]/g, " $&")
    .normalize("NFKC")
    .replaceAll("⁄", "/")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}
