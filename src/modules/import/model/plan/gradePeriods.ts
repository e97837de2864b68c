import { sortByStartDate } from "@/lib/dateOrder";
import type { GradeLevel } from "@/lib/gradeLevel";
import { countDays, type DateRange, intersectRanges } from "@/lib/localDate";

import type { PlannedStudent } from "./matchStudents";
import type { PlannedLog } from "./selectNewLogs";

/** From the first to the last date on which the file gives a student one grade. */
interface GradePeriod extends DateRange {
  gradeLevel: GradeLevel;
}

/** Each student's periods, earliest first. Omits students without a grade in the file. */
export type GradePeriods = Map<PlannedStudent, GradePeriod[]>;

export function collectGradePeriods(logs: readonly PlannedLog[]): GradePeriods {
  const periodsByStudent: GradePeriods = new Map();
  for (const { entry, student } of logs) {
    const { date, gradeLevel } = entry;
    if (gradeLevel === null) continue;
    const periods = periodsByStudent.get(student) ?? [];
    const period = periods.find((candidate) => candidate.gradeLevel === gradeLevel);
    if (!period)
      periodsByStudent.set(student, [...periods, { gradeLevel, startDate: date, endDate: date }]);
    else if (date < period.startDate) period.startDate = date;
    else if (date > period.endDate) period.endDate = date;
  }
  return new Map(
    [...periodsByStudent].map(([student, periods]) => [student, sortByStartDate(periods)]),
  );
}

/** Longest overlap with range first. */
export function listGradesIn(periods: readonly GradePeriod[], range: DateRange): GradeLevel[] {
  return periods
    .flatMap((period) => {
      const overlap = intersectRanges(period, range);
      return overlap ? [{ gradeLevel: period.gradeLevel, dayCount: countDays(overlap) }] : [];
    })
    .sort((first, second) => second.dayCount - first.dayCount)
    .map(({ gradeLevel }) => gradeLevel);
}
