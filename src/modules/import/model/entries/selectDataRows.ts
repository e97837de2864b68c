import { memoize } from "@/lib/memoize";

import { isDateText } from "../cells/dateCell";
import { isNoActivity } from "../cells/durationCell";
import { normalizeValue } from "../cells/normalizeValue";
import { type ColumnRole, getDateColumnIndex } from "../table/columnRoles";
import { isDateHeader } from "../table/headerNames";
import { type CsvRow, getCell, hasContent, listFilledCells, type Table } from "../table/table";
import { quoteCell, type RowError, type SkippedRow } from "./skippedRow";

interface DataRowSelection {
  dataRows: CsvRow[];
  skippedRows: SkippedRow[];
  hasRepeatedHeader: boolean;
}

const TOTAL_WORD_PATTERN = /\b((sub-?)?totals?|sum|average)\b/;

/** Matches "Week 3 total" and "Total hours", but not the subject "Total Language Plus". */
const TOTAL_LABEL_PATTERN =
  /(^| )(sub-?)?totals?( (hours|hrs|minutes|time|(for|this|week|month)\b.*))?:?$|^(sum|average):?$/;

/** A date followed by more text, or two separators: a row that the delimiter did not split. */
const UNSPLIT_ROW_PATTERN = /^\d+[-/.]\d+\S*[,;| ]|[,;|].*[,;|]/;

const UNSPLIT_ROW_ERROR: RowError = {
  reason: "structure",
  message: "This whole row is in one cell.",
};
const QUOTE_ERROR: RowError = {
  reason: "structure",
  message: "A quotation mark in this row isn't closed.",
};
const EXTRA_CELL_ERROR: RowError = {
  reason: "structure",
  message: "This row has more cells than there are headings. Look for a stray comma.",
};

/** Separates activity rows from titles, totals, repeated headers and malformed rows. */
export function selectDataRows(
  table: Table,
  roles: readonly ColumnRole[],
  isAppExport: boolean,
): DataRowSelection {
  const dateIndex = getDateColumnIndex(roles);
  const nameIndexes = [roles.indexOf("student"), roles.indexOf("subject")];
  const headerSignature = getSignature(table.headers);
  const isDate = memoize(isDateText);
  const isHeaderCell = memoize(isDateHeader);
  const isEmptyCell = memoize(isNoActivity);
  const isTotalLabel = memoize((text: string) => TOTAL_LABEL_PATTERN.test(normalizeValue(text)));
  let hasRepeatedHeader = false;
  let changedHeaderError: RowError | null = null;

  function isHeaderRow(row: CsvRow): boolean {
    if (getSignature(row.cells) === headerSignature) return true;
    return (
      listFilledCells(row).length >= 2 &&
      row.cells.some(isHeaderCell) &&
      !row.cells.some((cell) => /^\d/.test(cell))
    );
  }

  function isTotalRow(row: CsvRow, hasDate: boolean): boolean {
    if (hasDate)
      return !isAppExport && nameIndexes.some((index) => isTotalLabel(getCell(row, index)));
    const dateText = getCell(row, dateIndex);
    const names = nameIndexes.map((index) => getCell(row, index));
    const labels = names.join("") === "" ? listFilledCells(row).slice(0, 2) : names;
    return TOTAL_WORD_PATTERN.test(normalizeValue(dateText)) || labels.some(isTotalLabel);
  }

  /** The text of a row's only cell, when that is in the date column or an ignored one. */
  function findOnlyLabel(row: CsvRow): string | null {
    const labelIndex = row.cells.findIndex((cell) => !isEmptyCell(cell));
    if (labelIndex !== dateIndex && (roles[labelIndex] ?? "ignored") !== "ignored") return null;
    const isOnlyCell = row.cells.every((cell, index) => index === labelIndex || isEmptyCell(cell));
    return isOnlyCell ? getCell(row, labelIndex) : null;
  }

  function classifyRow(row: CsvRow): RowError | null {
    if (row.hasQuoteError) return QUOTE_ERROR;
    const hasDate = isDate(getCell(row, dateIndex));
    if (!hasDate && isHeaderRow(row)) {
      const isRepeat = getSignature(row.cells) === headerSignature;
      hasRepeatedHeader ||= isRepeat;
      changedHeaderError = isRepeat ? null : buildChangedHeaderError(row);
      return describeRow("Headings", row);
    }
    if (isTotalRow(row, hasDate)) return describeRow("Total", row);
    const labelText = findOnlyLabel(row);
    if (labelText !== null) {
      if (hasDate) return describeRow("No activity", row);
      const isUnsplit = UNSPLIT_ROW_PATTERN.test(normalizeValue(labelText));
      return isUnsplit ? UNSPLIT_ROW_ERROR : describeRow("Title", row);
    }
    const hasExtraCell =
      row.cells.length > roles.length && row.cells.slice(roles.length).join("") !== "";
    return changedHeaderError ?? (hasExtraCell ? EXTRA_CELL_ERROR : null);
  }

  const dataRows: CsvRow[] = [];
  const skippedRows = table.titleRows
    .filter(hasContent)
    .map((row) => ({ rowNumber: row.rowNumber, ...describeRow("Title", row) }));
  for (const row of table.rows.filter(hasContent)) {
    const error = classifyRow(row);
    if (error) skippedRows.push({ rowNumber: row.rowNumber, ...error });
    else dataRows.push(row);
  }
  return { dataRows, skippedRows, hasRepeatedHeader };
}

function getSignature(cells: readonly string[]): string {
  return cells.map(normalizeValue).join("\n").trimEnd();
}

function describeRow(label: string, row: CsvRow): RowError {
  return {
    reason: "noActivity",
    message: `${label}: ${quoteCell(listFilledCells(row).join(", "))}`,
  };
}

function buildChangedHeaderError({ rowNumber }: CsvRow): RowError {
  return {
    reason: "structure",
    message: `The headings change in row ${rowNumber}. Save that table as a file of its own.`,
  };
}
