import type { DateRange, LocalDate } from "@/lib/localDate";
import { MONDAY_TO_FRIDAY, type Weekday } from "@/lib/weekday";
import { listPlannedDates } from "@/modules/schedules/model/plannedDates";
import type { DayOff } from "@/modules/schoolYears/model/dayOff";

/** One student's planned days in one school year, as of today. */
export interface PlannedDays {
  yearStatus: "notStarted" | "inProgress" | "ended";
  totalCount: number;
  /** The planned days before today. */
  elapsedCount: number;
  countPerWeek: number;
}

export function listPlannedWeekdays(scheduledWeekdays: readonly Weekday[]): readonly Weekday[] {
  return scheduledWeekdays.length > 0 ? scheduledWeekdays : MONDAY_TO_FRIDAY;
}

export function countPlannedDays(
  schoolYear: DateRange,
  scheduledWeekdays: readonly Weekday[],
  studentDaysOff: readonly DayOff[],
  today: LocalDate,
): PlannedDays {
  const weekdays = listPlannedWeekdays(scheduledWeekdays);
  const dates = listPlannedDates(schoolYear, weekdays, studentDaysOff);
  return {
    yearStatus: getYearStatus(schoolYear, today),
    totalCount: dates.length,
    elapsedCount: dates.filter((date) => date < today).length,
    countPerWeek: weekdays.length,
  };
}

function getYearStatus(schoolYear: DateRange, today: LocalDate): PlannedDays["yearStatus"] {
  if (today < schoolYear.startDate) return "notStarted";
  return today > schoolYear.endDate ? "ended" : "inProgress";
}
