import { addDays, type DateRange, intersectRanges, type LocalDate } from "@/lib/localDate";
import type { Weekday } from "@/lib/weekday";
import { listPlannedDates } from "@/modules/schedules/model/plannedDates";
import type { DayOff } from "@/modules/schoolYears/model/dayOff";

interface UnloggedDatesInput {
  /** Lies within the active school year. */
  range: DateRange;
  /** Normally the date of the student's first log. Null yields no dates. */
  earliestDate: LocalDate | null;
  today: LocalDate;
  scheduledWeekdays: readonly Weekday[];
  studentDaysOff: readonly DayOff[];
  loggedDates: ReadonlySet<LocalDate>;
}

/** One student's past dates that have schedule items, have no log and are not days off. */
export function listUnloggedDates({
  range,
  earliestDate,
  today,
  scheduledWeekdays,
  studentDaysOff,
  loggedDates,
}: UnloggedDatesInput): LocalDate[] {
  if (earliestDate === null) return [];
  const pastRange = intersectRanges(range, {
    startDate: earliestDate,
    endDate: addDays(today, -1),
  });
  if (!pastRange) return [];
  return listPlannedDates(pastRange, scheduledWeekdays, studentDaysOff).filter(
    (date) => !loggedDates.has(date),
  );
}
