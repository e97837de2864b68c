import type { FieldRole } from "./headerNames";

/** A subjectTime or studentTime column holds durations for the name in its header. */
export type ColumnRole = FieldRole | "subjectTime" | "studentTime" | "ignored";

/** In the order that the column picker lists them. */
export const COLUMN_ROLE_LABELS: Record<ColumnRole, string> = {
  date: "Date",
  student: "Student",
  subject: "Subject",
  duration: "Time spent",
  minutes: "Minutes",
  hours: "Hours",
  startTime: "Start time",
  endTime: "End time",
  endDate: "End date",
  note: "Note",
  grade: "Grade",
  subjectType: "Subject type",
  source: "Source",
  subjectTime: "Subject's time",
  studentTime: "Student's time",
  ignored: "Not imported",
};

export function isNamedTimeRole(role: ColumnRole): boolean {
  return role === "subjectTime" || role === "studentTime";
}

export function listColumnIndexes(
  roles: readonly ColumnRole[],
  isMatch: (role: ColumnRole) => boolean,
): number[] {
  return roles.flatMap((role, index) => (isMatch(role) ? [index] : []));
}

/** A FieldRole belongs to one column, so the column that had it becomes ignored. */
export function assignColumnRole(
  roles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role && !isNamedTimeRole(role) ? "ignored" : currentRole;
  });
}

export function isDurationRole(role: ColumnRole): boolean {
  return role === "minutes" || role === "hours" || role === "duration" || isNamedTimeRole(role);
}

export function hasTimeColumn(roles: readonly ColumnRole[]): boolean {
  return roles.some(isDurationRole) || (roles.includes("startTime") && roles.includes("endTime"));
}

/** Falls back to the start column, which can hold a date and a time. Returns -1 with neither. */
export function getDateColumnIndex(roles: readonly ColumnRole[]): number {
  return roles.indexOf(roles.includes("date") ? "date" : "startTime");
}

/** The header, or "Column C" for an empty one. */
export function getColumnName(header: string, columnIndex: number): string {
  const letter = columnIndex < 26 ? String.fromCharCode(65 + columnIndex) : columnIndex + 1;
  return header || `Column ${letter}`;
}
