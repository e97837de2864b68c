import { type DateRange, listDates, type LocalDate } from "@/lib/localDate";
import { getWeekday, listWeekdays, type Weekday } from "@/lib/weekday";
import { type DayOff, findDayOff } from "@/modules/schoolYears/model/dayOff";

/** The dates in range that fall on one of weekdays and in none of studentDaysOff. */
export function listPlannedDates(
  range: DateRange,
  weekdays: readonly Weekday[],
  studentDaysOff: readonly DayOff[],
): LocalDate[] {
  const isPlannedByDayOffset = listWeekdays(getWeekday(range.startDate)).map((weekday) =>
    weekdays.includes(weekday),
  );
  return listDates(range).filter(
    (date, index) => isPlannedByDayOffset[index % 7] && !findDayOff(studentDaysOff, date),
  );
}
