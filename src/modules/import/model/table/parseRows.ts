import Papa from "papaparse";

import { unescapeFormula } from "@/lib/csv";
import { memoize } from "@/lib/memoize";

import type { CsvRow } from "./table";

/** Splits text into rows. An unmatched quotation mark affects only its own row. */
export function parseRows(text: string, delimiter: string): CsvRow[] {
  const rows: CsvRow[] = [];
  // Equal cells share one string, which keeps a large file small in memory.
  const cleanCell = memoize((cell: string) =>
    unescapeFormula(cell.replaceAll("\0", "").trim()).trim(),
  );
  // LF also ends a CRLF row, whose CR is trimmed, so one file can mix the two.
  const newline = /\r\n?|\n/.exec(text)?.[0] === "\r" ? "\r" : "\n";

  function appendRow(cells: readonly string[], hasQuoteError: boolean): void {
    rows.push({ rowNumber: rows.length + 1, cells: cells.map(cleanCell), hasQuoteError });
  }

  function appendEachLine(rowText: string): void {
    for (const line of rowText.replace(/[\r\n]$/, "").split(newline)) {
      const { data, errors } = Papa.parse<string[]>(line + newline, { delimiter, newline });
      appendRow(data[0] ?? [], errors.length > 0);
    }
  }

  let rowOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline,
    step({ data, errors, meta }) {
      // After an unclosed quote, papaparse returns the following lines as part of one cell.
      if (errors.length > 0) appendEachLine(text.slice(rowOffset, meta.cursor));
      else appendRow(data, false);
      rowOffset = meta.cursor;
    },
  });
  return rows;
}
