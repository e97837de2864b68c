import { formatHours } from "@/lib/duration";
import { countDays, type DateRange, intersectRanges, listDates } from "@/lib/localDate";
import { formatCount } from "@/lib/numberFormat";
import type { Goal } from "@/modules/goals/model/goal";
import { type DayOff, findDayOff, isWithinYear } from "@/modules/schoolYears/model/dayOff";

/** Examples: "1,000 h overall", "180 school days", "2 goals". */
export function summarizeGoals(goals: readonly Goal[]): string {
  const positiveGoals = goals.filter(({ targetValue }) => targetValue > 0);
  if (positiveGoals.length === 0) return "None yet";

  const overallParts = positiveGoals
    .filter(({ studentId, typeId }) => studentId === null && typeId === null)
    .map(({ metric, targetValue }) =>
      metric === "schoolDays"
        ? formatCount(targetValue, "school day")
        : `${formatHours(targetValue)} overall`,
    );
  return overallParts.join(" · ") || formatCount(positiveGoals.length, "goal");
}

/** Counts each date of schoolYear once, however many of daysOff contain it. */
export function summarizeDaysOff(daysOff: readonly DayOff[], schoolYear: DateRange): string {
  const dateCount = listDates(schoolYear).filter((date) => findDayOff(daysOff, date)).length;
  return dateCount === 0 ? "Holidays, breaks and sick days" : formatCount(dateCount, "day");
}

/** A day off can lie outside schoolYear after the dates of schoolYear are edited. */
export function summarizeDayOffLength(dayOff: DayOff, schoolYear: DateRange): string {
  if (isWithinYear(dayOff, schoolYear)) return formatCount(countDays(dayOff), "day");
  return intersectRanges(dayOff, schoolYear) ? "Partly outside this year" : "Outside this year";
}
