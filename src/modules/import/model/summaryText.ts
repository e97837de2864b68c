import { formatDuration } from "@/lib/duration";
import { getNameKey } from "@/lib/names";
import { formatCount } from "@/lib/numberFormat";
import { formatWrappingRange } from "@/lib/wrapping";

import { SKIP_REASONS } from "./entries/skippedRow";
import type { ImportChange } from "./importChange";
import type { ImportPreview } from "./importPreview";
import { COLUMN_ROLE_LABELS, isNamedTimeRole } from "./table/columnRoles";

/** The total duration and the dates, or the reason that there are no logs. */
export function formatTotals({ totalMinutes, range, skippedGroups }: ImportPreview): string {
  if (range) return `${formatDuration(totalMinutes)}\n${formatWrappingRange(range)}`;
  const reasons = skippedGroups.map(({ reason }) => reason);
  if (reasons.some((reason) => SKIP_REASONS[reason].isUnusable))
    return "See below for what stands in the way.";
  return reasons.includes("duplicate")
    ? "Everything in this file is already in Hoursprout."
    : "No row in this file has an activity.";
}

/** Example: "Also added: 2 students, 1 subject". Null when the import created only logs. */
export function formatCreatedRecords(change: ImportChange): string | null {
  const counts = Object.entries({
    student: change.studentIds,
    subject: change.subjectIds,
    "subject type": change.subjectTypeIds,
    "school year": change.schoolYearIds,
  }).flatMap(([recordName, ids]) => (ids.length > 0 ? formatCount(ids.length, recordName) : []));
  return counts.length > 0 ? `Also added: ${counts.join(", ")}` : null;
}

/** Example: "Date · Child as Student · Math", followed by a line with the ignored columns. */
export function formatColumnSummary({ columns, roles }: ImportPreview): string {
  const usedNames: string[] = [];
  const ignoredNames: string[] = [];
  for (const { index, name } of columns) {
    const role = roles[index] ?? "ignored";
    const label = COLUMN_ROLE_LABELS[role];
    if (role === "ignored") ignoredNames.push(name);
    else if (isNamedTimeRole(role) || hasSamePrefix(name, label)) usedNames.push(name);
    else usedNames.push(`${name} as ${label}`);
  }
  const ignoredLine = ignoredNames.length > 0 ? `Not imported: ${ignoredNames.join(", ")}` : "";
  return `${usedNames.join(" · ")}\n${ignoredLine}`.trim();
}

/** True for "Notes" and "Note", and for "Time" and "Time spent". */
function hasSamePrefix(first: string, second: string): boolean {
  const length = Math.min(first.length, second.length);
  return getNameKey(first.slice(0, length)) === getNameKey(second.slice(0, length));
}
