import { memoize } from "@/lib/memoize";

import { isNoActivity } from "../cells/durationCell";
import {
  type ColumnRole,
  getColumnName,
  isNamedTimeRole,
  listColumnIndexes,
} from "../table/columnRoles";
import { parseHeader } from "../table/headerNames";
import { type CsvRow, getCell } from "../table/table";
import type { DurationReader } from "./createDurationReader";
import { isRowError, type RowError } from "./skippedRow";

/** A text is null when the file has no column for it. */
export interface Activity {
  studentText: string | null;
  subjectText: string | null;
  durationMinutes: number | RowError;
}

/**
 * Returns a function that lists the activities of a row: one per filled subjectTime or studentTime
 * cell when the file has such columns, and otherwise exactly one.
 */
export function createActivityReader(
  headers: readonly string[],
  roles: readonly ColumnRole[],
  durationReader: DurationReader,
): (row: CsvRow) => Activity[] {
  const studentIndex = roles.indexOf("student");
  const subjectIndex = roles.indexOf("subject");
  const isEmptyCell = memoize(isNoActivity);
  const namedColumns = listColumnIndexes(roles, isNamedTimeRole).map((index) => ({
    index,
    name: getColumnName(parseHeader(headers[index] ?? "").name, index),
  }));

  function buildActivity(row: CsvRow, durationMinutes: number | RowError): Activity {
    return {
      studentText: studentIndex < 0 ? null : getCell(row, studentIndex),
      subjectText: subjectIndex < 0 ? null : getCell(row, subjectIndex),
      durationMinutes,
    };
  }

  if (namedColumns.length === 0) return (row) => [buildActivity(row, durationReader.readRow(row))];

  return (row) =>
    namedColumns
      .filter(({ index }) => !isEmptyCell(getCell(row, index)))
      .map(({ index, name }) => {
        const minutes = durationReader.readCell(row, index);
        const activity = buildActivity(
          row,
          isRowError(minutes) ? { ...minutes, message: `${name}: ${minutes.message}` } : minutes,
        );
        return roles[index] === "subjectTime"
          ? { ...activity, subjectText: name }
          : { ...activity, studentText: name };
      });
}
