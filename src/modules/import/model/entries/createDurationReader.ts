import { memoize } from "@/lib/memoize";

import {
  type DurationUnit,
  isCheckMark,
  parseBareNumber,
  parseDuration,
} from "../cells/durationCell";
import { type ColumnRole, isDurationRole, listColumnIndexes } from "../table/columnRoles";
import { parseHeader } from "../table/headerNames";
import { type CsvRow, getCell, listDistinctValues } from "../table/table";
import { createTimeSpanReader } from "./createTimeSpanReader";
import {
  decideCheckMarkMinutes,
  decideColonUnit,
  decideIsFractionMinutes,
  decideIsHoursColumnAdded,
  decideNumberUnit,
  isFractionalHours,
} from "./decideDurationFormat";
import type { Questionnaire } from "./question";
import { isRowError, quoteCell, type RowError } from "./skippedRow";

export interface DurationReader {
  /** Minutes in one cell of a duration column. */
  readCell: (row: CsvRow, columnIndex: number) => number | RowError;
  /** Minutes from the first filled of: minutes, duration, hours, and start and end times. */
  readRow: (row: CsvRow) => number | RowError;
}

/** Decides the duration format from all of rows. */
export function createDurationReader(
  rows: readonly CsvRow[],
  headers: readonly string[],
  roles: readonly ColumnRole[],
  questionnaire: Questionnaire,
): DurationReader {
  const columnUnits = roles.map((role, index): DurationUnit | null =>
    role === "minutes" || role === "hours" ? role : parseHeader(headers[index] ?? "").unit,
  );
  const durationIndexes = listColumnIndexes(roles, isDurationRole);
  const minutesIndex = roles.indexOf("minutes");
  const hoursIndex = roles.indexOf("hours");
  const rankedIndexes = [minutesIndex, roles.indexOf("duration"), hoursIndex];

  const texts = listDistinctValues(rows, durationIndexes);
  const unitlessTexts = listDistinctValues(
    rows,
    durationIndexes.filter((index) => !columnUnits[index]),
  );
  const numberUnit = decideNumberUnit(unitlessTexts, questionnaire);
  const colonUnit = decideColonUnit(texts, questionnaire);
  const hourIndexes = durationIndexes.filter(
    (index) => (columnUnits[index] ?? numberUnit) === "hours",
  );
  const isFractionMinutes =
    minutesIndex < 0 &&
    decideIsFractionMinutes(listDistinctValues(rows, hourIndexes), questionnaire);
  const checkMarkMinutes = decideCheckMarkMinutes(texts, questionnaire);
  const isHoursColumnAdded = decideIsHoursColumnAdded(
    rows,
    { hoursIndex, minutesIndex },
    questionnaire,
  );
  const readTimeSpan = createTimeSpanReader(roles);

  function parseCell(text: string, columnUnit: DurationUnit | null): number | RowError {
    if (isCheckMark(text))
      return checkMarkMinutes || buildError(text, "doesn't say how long it took.");
    const amount = parseBareNumber(text);
    if (!columnUnit && numberUnit === "minutes" && amount !== null && isFractionalHours(amount))
      return buildError(
        text,
        `looks like hours among minutes. Write “${amount} h” or “${amount} min”.`,
      );
    const unit = columnUnit ?? numberUnit;
    const durationText =
      isFractionMinutes && unit === "hours" && amount !== null
        ? `${amount.toFixed(2).replace(".", ":")} h`
        : text;
    return (
      parseDuration(durationText, { numberUnit: unit, colonUnit }) ??
      buildError(text, "isn't a length of time.")
    );
  }

  const getColumnParser = memoize((columnIndex: number) =>
    memoize((text: string) => parseCell(text || "0", columnUnits[columnIndex] ?? null)),
  );

  function readCell(row: CsvRow, columnIndex: number): number | RowError {
    return getColumnParser(columnIndex)(getCell(row, columnIndex));
  }

  function readRow(row: CsvRow): number | RowError {
    const columnIndex = rankedIndexes.find((index) => getCell(row, index) !== "");
    if (columnIndex === undefined) return readTimeSpan(row);

    const minutes = readCell(row, columnIndex);
    if (!isHoursColumnAdded || columnIndex !== minutesIndex || isRowError(minutes)) return minutes;
    const addedMinutes = readCell(row, hoursIndex);
    return isRowError(addedMinutes) ? addedMinutes : minutes + addedMinutes;
  }

  return { readCell, readRow };
}

function buildError(text: string, explanation: string): RowError {
  return { reason: "durationMinutes", message: `${quoteCell(text)} ${explanation}` };
}
