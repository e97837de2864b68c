import { isInRange, type LocalDate } from "@/lib/localDate";
import { getWeekday, type Weekday } from "@/lib/weekday";
import { type DayOff, findDayOff } from "@/modules/schoolYears/model/dayOff";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import { listPlannedWeekdays } from "./plannedDays";
import { type DailyTotal, isSchoolDay } from "./totals";

/** One student's dates in one school year. */
export interface Attendance {
  schoolYear: SchoolYear;
  dailyTotals: DailyTotal[];
  unloggedDates: LocalDate[];
  scheduledWeekdays: Weekday[];
  studentDaysOff: DayOff[];
}

export type AttendanceStatus =
  | "schoolDay"
  | "belowMinimum"
  | "unlogged"
  | "dayOff"
  | "empty"
  | "outsideYear";

export interface AttendanceDay {
  date: LocalDate;
  status: AttendanceStatus;
  totalMinutes: number;
}

export function getAttendanceDay(attendance: Attendance, date: LocalDate): AttendanceDay {
  const totalMinutes =
    attendance.dailyTotals.find((total) => total.date === date)?.totalMinutes ?? 0;
  return { date, status: getAttendanceStatus(attendance, date, totalMinutes), totalMinutes };
}

/** A log takes precedence over a day off. Only a planned weekday can be a day off. */
function getAttendanceStatus(
  { schoolYear, unloggedDates, scheduledWeekdays, studentDaysOff }: Attendance,
  date: LocalDate,
  totalMinutes: number,
): AttendanceStatus {
  if (!isInRange(date, schoolYear)) return "outsideYear";
  if (isSchoolDay(totalMinutes, schoolYear.minimumDayMinutes)) return "schoolDay";
  if (totalMinutes > 0) return "belowMinimum";
  if (unloggedDates.includes(date)) return "unlogged";

  const isPlannedWeekday = listPlannedWeekdays(scheduledWeekdays).includes(getWeekday(date));
  return isPlannedWeekday && findDayOff(studentDaysOff, date) ? "dayOff" : "empty";
}
