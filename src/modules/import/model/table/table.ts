export interface CsvRow {
  /** One-based, as a spreadsheet shows it: a cell with line breaks stays in one row. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
  hasQuoteError: boolean;
}

/** A parsed CSV file. */
export interface Table {
  /** One per column. Empty strings when the file has no header row. */
  headers: string[];
  /** The rows above the header. */
  titleRows: CsvRow[];
  /** The rows below the header, including empty ones. */
  rows: CsvRow[];
}

/** Returns "" for a missing cell, and for columnIndex -1. */
export function getCell({ cells }: CsvRow, columnIndex: number): string {
  // A negative index is a slow property lookup.
  return columnIndex < 0 ? "" : (cells[columnIndex] ?? "");
}

export function listDistinctValues(
  rows: readonly CsvRow[],
  columnIndexes: readonly number[],
): string[] {
  const values = new Set<string>();
  for (const columnIndex of columnIndexes) {
    for (const row of rows) values.add(getCell(row, columnIndex));
  }
  values.delete("");
  return [...values];
}

export function listFilledCells({ cells }: CsvRow): string[] {
  return cells.filter((cell) => cell !== "");
}

export function hasContent({ cells }: CsvRow): boolean {
  return cells.some((cell) => cell !== "");
}
