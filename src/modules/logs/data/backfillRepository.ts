import type { Reader } from "@/database/database";
import type { DateRange, LocalDate } from "@/lib/localDate";
import { listScheduledWeekdays, type ScheduleItem } from "@/modules/schedules/model/scheduleItem";
import { type DayOff, filterDaysOffForStudent } from "@/modules/schoolYears/model/dayOff";

import { type BackfillPeriod, getBackfillRange, type UnloggedDay } from "../model/backfill";
import { listUnloggedDates } from "../model/unloggedDates";
import { listStudentLogDates } from "./loggedDateRepository";

interface UnloggedDaysInput {
  studentIds: readonly string[];
  /** The result of listActiveScheduleItems. */
  scheduleItems: readonly ScheduleItem[];
  daysOff: readonly DayOff[];
  /** The active year. */
  schoolYear: DateRange;
  today: LocalDate;
}

/** A date counts once, however many students have it unlogged. */
export async function countRecentUnloggedDates(
  reader: Reader,
  input: UnloggedDaysInput,
): Promise<number> {
  const unloggedDays = await listUnloggedDays(reader, input, "recent");
  return new Set(unloggedDays.map(({ date }) => date)).size;
}

async function listUnloggedDays(
  reader: Reader,
  { studentIds, scheduleItems, daysOff, schoolYear, today }: UnloggedDaysInput,
  period: BackfillPeriod,
): Promise<UnloggedDay[]> {
  const range = getBackfillRange(period, schoolYear, today);
  if (!range) return [];

  const studentLogDates = await listStudentLogDates(reader, studentIds, range);
  return studentLogDates.flatMap(({ studentId, firstLogDate, loggedDates }) =>
    listUnloggedDates({
      range,
      earliestDate: period === "recent" ? firstLogDate : range.startDate,
      today,
      scheduledWeekdays: listScheduledWeekdays(scheduleItems, studentId),
      studentDaysOff: filterDaysOffForStudent(daysOff, studentId),
      loggedDates,
    }).map((date) => ({ studentId, date })),
  );
}
