import { findByName } from "@/lib/names";

import { isLikelyDate } from "../cells/dateCell";
import { isCheckMark, isDurationText } from "../cells/durationCell";
import { parseGradeLevel } from "../cells/gradeCell";
import { type ColumnRole, hasTimeColumn, isDurationRole, isNamedTimeRole } from "./columnRoles";
import { canNameSubject, type FieldRole, HEADER_KEYS, parseHeader } from "./headerNames";
import { listDistinctValues, type Table } from "./table";

const SAMPLE_ROW_COUNT = 200;
const TRACKER_KEYS = ["client", "customer", "billable", "email", "user"];

/** One role per column, from its header and, where the header does not decide, its values. */
export function detectColumnRoles(
  table: Table,
  students: readonly { name: string }[],
): ColumnRole[] {
  const roles = matchHeaders(table);

  if (!roles.includes("date") && !hasDates(table, roles.indexOf("startTime"))) {
    const dateIndex = roles.findIndex(
      (role, index) => role === "ignored" && hasDates(table, index),
    );
    if (dateIndex >= 0) roles[dateIndex] = "date";
  }

  if (roles.includes("subject") && hasTimeColumn(roles)) return roles;
  const wideRoles = roles.map((role, index) =>
    role === "ignored" ? detectNamedTimeRole(table, index, roles, students) : role,
  );
  const namedColumnCount = wideRoles.filter(isNamedTimeRole).length;
  if (namedColumnCount === 0) return roles;
  if (namedColumnCount === 1 && !canHaveSingleSubjectColumn(table, roles, wideRoles)) return roles;
  // Beside subject columns, "Hours" is their total.
  return wideRoles.map((role) =>
    isDurationRole(role) && !isNamedTimeRole(role) ? "ignored" : role,
  );
}

/**
 * One unknown column of numbers is a count when the file has a duration, and may itself be the
 * duration when an unknown column of text could hold the subjects.
 */
function canHaveSingleSubjectColumn(
  table: Table,
  roles: readonly ColumnRole[],
  wideRoles: readonly ColumnRole[],
): boolean {
  const headers = table.headers.map(parseHeader);
  if (headers.some(({ key }) => key === "total")) return true;
  const hasUnknownTextColumn = headers.some(
    (header, index) =>
      wideRoles[index] === "ignored" &&
      canNameSubject(header) &&
      listDistinctValues(table.rows, [index]).length > 0,
  );
  return !hasTimeColumn(roles) && !hasUnknownTextColumn;
}

function matchHeaders(table: Table): ColumnRole[] {
  const keys = table.headers.map(getMatchKey);
  const roles = keys.map((): ColumnRole => "ignored");
  const isTrackerExport = TRACKER_KEYS.some((key) => keys.includes(key));

  function canAssignRole(role: FieldRole, columnIndex: number): boolean {
    if (roles[columnIndex] !== "ignored") return false;
    const key = keys[columnIndex];
    // "Day" often holds a weekday or a day count, and "Grade" a score.
    if (role === "date") return key === "date" || hasDates(table, columnIndex);
    if (role === "grade")
      return isMajority(table, columnIndex, (text) => parseGradeLevel(text) !== null);
    // The person named in a time tracker's export is the parent.
    if (role === "student") return !isTrackerExport || (key !== "name" && key !== "first name");
    // Beside Minutes or Hours, "Time" is a time of day and "Total" a running total.
    if (role === "duration") return !hasTimeColumn(roles);
    return (
      !canNameSubject(parseHeader(table.headers[columnIndex] ?? "")) ||
      !isMajority(table, columnIndex, isDurationText)
    );
  }

  for (const role of Object.keys(HEADER_KEYS) as FieldRole[]) {
    const columnIndex = HEADER_KEYS[role]
      .map((key) => keys.indexOf(key))
      .find((index) => canAssignRole(role, index));
    if (columnIndex !== undefined) roles[columnIndex] = role;
  }
  return roles;
}

/** "Time (min)" matches as "Minutes". */
function getMatchKey(header: string): string {
  const { key, unit } = parseHeader(header);
  if (key === "total" || !HEADER_KEYS.duration.includes(key)) return key;
  if (unit === "minutes") return "minute";
  return unit === "hours" ? "hour" : key;
}

function detectNamedTimeRole(
  table: Table,
  columnIndex: number,
  roles: readonly ColumnRole[],
  students: readonly { name: string }[],
): ColumnRole {
  const header = parseHeader(table.headers[columnIndex] ?? "");
  if (!canNameSubject(header)) return "ignored";

  const values = listDistinctValues(table.rows, [columnIndex]);
  if (!values.some((text) => isDurationText(text) || isCheckMark(text))) return "ignored";
  if (!roles.includes("student") && findByName(students, header.name)) return "studentTime";
  return roles.includes("subject") ? "ignored" : "subjectTime";
}

function hasDates(table: Table, columnIndex: number): boolean {
  return isMajority(table, columnIndex, isLikelyDate);
}

/** True when at least half of the column's distinct sample values match. */
function isMajority(
  table: Table,
  columnIndex: number,
  isMatch: (text: string) => boolean,
): boolean {
  const values = listDistinctValues(table.rows.slice(0, SAMPLE_ROW_COUNT), [columnIndex]);
  return values.length > 0 && values.filter(isMatch).length * 2 >= values.length;
}
