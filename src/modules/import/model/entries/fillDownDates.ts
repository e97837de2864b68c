import { memoize } from "@/lib/memoize";

import { isWeekdayName } from "../cells/dateCell";
import { type ColumnRole, getDateColumnIndex } from "../table/columnRoles";
import { type CsvRow, getCell } from "../table/table";
import type { Questionnaire } from "./question";

/**
 * Handles a date that is written once for several rows, as a merged cell is saved. Such a row also
 * takes the student above it when it names none.
 */
export function fillDownDates(
  rows: readonly CsvRow[],
  roles: readonly ColumnRole[],
  { askQuestion }: Questionnaire,
): readonly CsvRow[] {
  const dateIndex = getDateColumnIndex(roles);
  const studentIndex = roles.indexOf("student");
  const identityIndexes = [studentIndex, roles.indexOf("subject"), roles.indexOf("startTime")];
  const isWeekdayCell = memoize(isWeekdayName);

  /** A row of numbers alone may be an unlabeled total, and another weekday is another date. */
  function isContinuation(row: CsvRow, previousRow: CsvRow): boolean {
    return (
      getCell(row, dateIndex) === "" &&
      getCell(previousRow, dateIndex) !== "" &&
      row.rowNumber === previousRow.rowNumber + 1 &&
      identityIndexes.some((index) => getCell(row, index) !== "") &&
      row.cells.every((cell, index) => !isWeekdayCell(cell) || cell === getCell(previousRow, index))
    );
  }

  const filledRows: CsvRow[] = [];
  for (const row of rows) {
    const previousRow = filledRows.at(-1);
    if (previousRow && isContinuation(row, previousRow)) {
      const cells = roles.map((_role, index) => {
        const isInherited = index === dateIndex || index === studentIndex;
        return getCell(row, index) || (isInherited ? getCell(previousRow, index) : "");
      });
      filledRows.push({ ...row, cells });
    } else {
      filledRows.push(row);
    }
  }

  const example = filledRows.find((row, index) => row !== rows[index]);
  if (!example) return rows;
  const isDateFilledDown = askQuestion("isDateFilledDown", {
    prompt: `What about rows with no date, like row ${example.rowNumber}?`,
    values: [true, false],
    // A parent who repeats dates elsewhere left this one out by accident.
    defaultValue: !hasRepeatedDate(rows.map((row) => getCell(row, dateIndex))),
    getLabel: (isFilled) => (isFilled ? "Use the date above" : "Leave them out"),
  });
  return isDateFilledDown ? filledRows : rows;
}

function hasRepeatedDate(dateTexts: readonly string[]): boolean {
  return dateTexts.some((text, index) => text !== "" && text === dateTexts[index + 1]);
}
