/** In the order that the preview lists them. An unusable row is one that the parent can correct. */
export const SKIP_REASONS = {
  date: { label: "Problem with the date", isUnusable: true },
  durationMinutes: { label: "Problem with the time", isUnusable: true },
  student: { label: "Problem with the student", isUnusable: true },
  subject: { label: "Problem with the subject", isUnusable: true },
  note: { label: "Note too long", isUnusable: true },
  dailyLimit: { label: "Over 24 hours in a day", isUnusable: true },
  structure: { label: "Columns don't line up", isUnusable: true },
  duplicate: { label: "Already in Hoursprout", isUnusable: false },
  noActivity: { label: "Titles, totals and empty days", isUnusable: false },
};

export type SkipReason = keyof typeof SKIP_REASONS;

export interface RowError {
  reason: SkipReason;
  /** Shown to the parent. */
  message: string;
}

/** A row, or one activity of a row, that is not imported. */
export interface SkippedRow extends RowError {
  rowNumber: number;
}

export type RowMessage = Omit<SkippedRow, "reason">;

const MAXIMUM_QUOTE_LENGTH = 40;

export function isRowError(value: unknown): value is RowError {
  return typeof value === "object" && value !== null && "reason" in value;
}

/** Quotes a cell for a message, truncating long text. */
export function quoteCell(text: string): string {
  const isTruncated = text.length > MAXIMUM_QUOTE_LENGTH;
  return `“${isTruncated ? `${text.slice(0, MAXIMUM_QUOTE_LENGTH)}…` : text}”`;
}

/** Joins the distinct messages of each row. skippedRows must be in file order. */
export function mergeByRowNumber(skippedRows: readonly SkippedRow[]): RowMessage[] {
  const mergedRows: RowMessage[] = [];
  for (const { rowNumber, message } of skippedRows) {
    const previousRow = mergedRows.at(-1);
    if (previousRow?.rowNumber !== rowNumber) mergedRows.push({ rowNumber, message });
    else if (!previousRow.message.includes(message)) previousRow.message += `\n${message}`;
  }
  return mergedRows;
}
