import { isLikelyDate } from "../cells/dateCell";
import { isCheckMark, isDurationText } from "../cells/durationCell";
import { parseTimeOfDay } from "../cells/timeCell";
import { isDateHeader, isKnownHeader } from "./headerNames";
import { type CsvRow, listFilledCells } from "./table";

interface HeaderMatch {
  headers: string[];
  titleRowCount: number;
  firstDataRowIndex: number;
  /** Higher for more known header names. Compares the results of different delimiters. */
  score: number;
}

/** The header is the last row above the data that names a date column, or else the last text row. */
export function findHeader(rows: readonly CsvRow[]): HeaderMatch | null {
  const dataRow = rows.find(isDataRow);
  const candidates = rows
    .slice(0, dataRow ? dataRow.rowNumber - 1 : rows.length)
    .filter((row) => listFilledCells(row).length >= 2 && !row.cells.some(isValueText))
    .reverse();
  const headerRow =
    candidates.find(({ cells }) => cells.some(isDateHeader)) ?? (dataRow && candidates[0]);

  if (headerRow) {
    return {
      headers: headerRow.cells,
      titleRowCount: headerRow.rowNumber - 1,
      firstDataRowIndex: headerRow.rowNumber,
      score: 1 + headerRow.cells.filter(isKnownHeader).length,
    };
  }
  if (!dataRow) return null;
  return { headers: dataRow.cells.map(() => ""), titleRowCount: 0, firstDataRowIndex: 0, score: 0 };
}

/** Excludes a title such as "Start date, 9/1/2026, Grade, 3". */
function isDataRow({ cells }: CsvRow): boolean {
  const dateIndex = cells.findIndex(isLikelyDate);
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && (isTimeText(cell) || isCheckMark(cell))) &&
    !cells.slice(0, dateIndex).some((cell) => isDateHeader(cell) || cell.endsWith(":"))
  );
}

function isTimeText(text: string): boolean {
  return isDurationText(text) || parseTimeOfDay(text) !== null;
}

function isValueText(text: string): boolean {
  return isLikelyDate(text) || isTimeText(text);
}
