import type { ScheduleItem } from "@/modules/schedules/model/scheduleItem";

import type { ActivityLog } from "./activityLog";

export type DayLog = Pick<ActivityLog, "studentId" | "subjectId" | "durationMinutes" | "source">;

export function hasSameStudentAndSubject(item: ScheduleItem, log: DayLog): boolean {
  return log.studentId === item.studentId && log.subjectId === item.subjectId;
}

function isExactMatch(item: ScheduleItem, log: DayLog): boolean {
  return hasSameStudentAndSubject(item, log) && log.durationMinutes === item.durationMinutes;
}

/**
 * The items of one date that are "Already logged". Each log with source "schedule" accounts for one
 * item. Equal durations match first, which tells apart two items of the same subject.
 */
export function findLoggedItemIds(
  items: readonly ScheduleItem[],
  logs: readonly DayLog[],
): Set<string> {
  const unmatchedLogs = logs.filter(({ source }) => source === "schedule");
  const loggedItemIds = new Set<string>();

  for (const isMatch of [isExactMatch, hasSameStudentAndSubject]) {
    for (const item of items.filter(({ id }) => !loggedItemIds.has(id))) {
      const logIndex = unmatchedLogs.findIndex((log) => isMatch(item, log));
      if (logIndex === -1) continue;
      unmatchedLogs.splice(logIndex, 1);
      loggedItemIds.add(item.id);
    }
  }
  return loggedItemIds;
}
