import { memoize } from "@/lib/memoize";

import { parseDateParts } from "../cells/dateCell";
import { calculateElapsedMinutes, parseTimeOfDay } from "../cells/timeCell";
import { type ColumnRole, getDateColumnIndex } from "../table/columnRoles";
import { type CsvRow, getCell } from "../table/table";
import { quoteCell, type RowError } from "./skippedRow";

/** Returns a function that reads the minutes between a row's start and end times. */
export function createTimeSpanReader(
  roles: readonly ColumnRole[],
): (row: CsvRow) => number | RowError {
  const startIndex = roles.indexOf("startTime");
  const endIndex = roles.indexOf("endTime");
  const startDateIndex = getDateColumnIndex(roles);
  const endDateIndex = roles.includes("endDate") ? roles.indexOf("endDate") : endIndex;
  const parseTime = memoize(parseTimeOfDay);
  // Two dates of one file are equal in both orders or in neither.
  const getDateKey = memoize((text: string) => {
    const parts = parseDateParts(text, "monthFirst") ?? parseDateParts(text, "dayFirst");
    return parts?.year ? `${parts.month}-${parts.day}` : null;
  });

  return function readTimeSpan(row) {
    const startText = getCell(row, startIndex);
    const endText = getCell(row, endIndex);
    if (startText === "" && endText === "") return buildError("The time spent is missing.");
    if (startText === "" || endText === "")
      return buildError("It needs both a start and an end time.");

    const start = parseTime(startText);
    const end = parseTime(endText);
    if (!start || !end)
      return buildError(`${quoteCell(start ? endText : startText)} isn't a time of day.`);

    const endDateKey = getDateKey(getCell(row, endDateIndex));
    const isMultiDay =
      endDateKey !== null && endDateKey !== getDateKey(getCell(row, startDateIndex));
    if (isMultiDay && end.minutesSinceMidnight >= start.minutesSinceMidnight)
      return buildError("It starts and ends on different days.");

    return (
      calculateElapsedMinutes(start, end) ??
      buildError(`It ends at ${quoteCell(endText)}, before it starts at ${quoteCell(startText)}.`)
    );
  };
}

function buildError(message: string): RowError {
  return { reason: "durationMinutes", message };
}
