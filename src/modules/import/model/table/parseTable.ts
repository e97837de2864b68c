import { findHeader } from "./findHeader";
import { parseRows } from "./parseRows";
import type { Table } from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 20_000;

/** Excel does not show this line, so it has no row number. */
const SEPARATOR_LINE_PATTERN = /^sep=.(\r\n?|\n)/i;

/** Returns null when text has neither a header nor a row with a date. */
export function parseTable(fileText: string): Table | null {
  const text = fileText.replace(SEPARATOR_LINE_PATTERN, "");

  // papaparse guesses from cell counts, which titles and decimal commas mislead.
  const [header] = DELIMITERS.flatMap((delimiter) => {
    const match = findHeader(parseRows(text.slice(0, SAMPLE_LENGTH), delimiter));
    return match ? [{ ...match, delimiter }] : [];
  }).sort((first, second) => second.score - first.score);
  if (!header) return null;

  const rows = parseRows(text, header.delimiter);
  return {
    headers: header.headers,
    titleRows: rows.slice(0, header.titleRowCount),
    rows: rows.slice(header.firstDataRowIndex),
  };
}
