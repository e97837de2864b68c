import type { Reader, Transaction } from "@/database/database";
import { ValidationError } from "@/lib/errors";
import type { DateRange, LocalDate } from "@/lib/localDate";
import { omitArchived } from "@/lib/omitArchived";
import { listActiveScheduleItems } from "@/modules/schedules/data/scheduleRepository";
import { listScheduledWeekdays, type ScheduleItem } from "@/modules/schedules/model/scheduleItem";
import { createDaysOff, listDaysOff } from "@/modules/schoolYears/data/dayOffRepository";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { type DayOff, filterDaysOffForStudent } from "@/modules/schoolYears/model/dayOff";
import { findActiveYear, type SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import { listStudents } from "@/modules/students/data/studentRepository";

import type { LogChange } from "../model/activityLog";
import {
  type Backfill,
  type BackfillFilter,
  type BackfillPeriod,
  buildDayLogInputs,
  getBackfillRange,
  groupStudentsByDate,
  sumScheduledMinutes,
  type UnloggedDay,
} from "../model/backfill";
import { buildDayOffRanges } from "../model/backfillDaysOff";
import { listUnloggedDates } from "../model/unloggedDates";
import { hasAnyLog, listStudentLogDates } from "./loggedDateRepository";
import { createLogs } from "./logRepository";

interface UnloggedDaysInput {
  studentIds: readonly string[];
  /** The result of listActiveScheduleItems. */
  scheduleItems: readonly ScheduleItem[];
  daysOff: readonly DayOff[];
  /** The active year. */
  schoolYear: DateRange;
  today: LocalDate;
}

/** The arguments of a call to loadBackfill, and the dates chosen from its result. */
export interface BackfillSelection {
  filter: BackfillFilter;
  today: LocalDate;
  dates: readonly LocalDate[];
}

/** A date counts once, however many students have it unlogged. */
export async function countRecentUnloggedDates(
  reader: Reader,
  input: UnloggedDaysInput,
): Promise<number> {
  return (await listUnloggedDays(reader, input, "recent")).length;
}

/** Resolves to null when filter.studentId is unknown or archived. */
export async function loadBackfill(
  reader: Reader,
  { period, studentId }: BackfillFilter,
  today: LocalDate,
): Promise<Backfill | null> {
  const students = omitArchived(await listStudents(reader));
  const studentIds = students
    .map(({ id }) => id)
    .filter((id) => studentId === null || id === studentId);
  if (studentId !== null && studentIds.length === 0) return null;

  const scheduleItems = (await listActiveScheduleItems(reader)).filter((item) =>
    studentIds.includes(item.studentId),
  );
  const schoolYear = findActiveYear(await listSchoolYears(reader));
  const hasLogs = await hasAnyLog(reader, studentIds);
  if (!schoolYear) return { schoolYear, students, scheduleItems, hasLogs, days: [] };

  const daysOff = await listDaysOff(reader, schoolYear.id);
  const input = { studentIds, scheduleItems, daysOff, schoolYear, today };
  const days = (await listUnloggedDays(reader, input, period)).map((day) => ({
    ...day,
    scheduledMinutes: sumScheduledMinutes(day, scheduleItems),
  }));
  return { schoolYear, students, scheduleItems, hasLogs, days };
}

/** Logs the schedule on each selected date, for the students who have that date unlogged. */
export async function createBackfillLogs(
  transaction: Transaction,
  selection: BackfillSelection,
): Promise<LogChange> {
  const { days, scheduleItems } = await loadSelectedDays(transaction, selection);
  return createLogs(
    transaction,
    days.flatMap((day) => buildDayLogInputs(day, scheduleItems)),
  );
}

/** Marks each selected date as a day off, for the students who have that date unlogged. */
export async function createBackfillDaysOff(
  transaction: Transaction,
  selection: BackfillSelection,
): Promise<DayOff[]> {
  const { days, students, schoolYear } = await loadSelectedDays(transaction, selection);
  const ranges = buildDayOffRanges(days, students.length);
  return createDaysOff(
    transaction,
    ranges.map((range) => ({ ...range, schoolYearId: schoolYear.id, name: null })),
  );
}

/** Reads the days again inside the transaction, so a stale selection cannot log a day twice. */
async function loadSelectedDays(
  transaction: Transaction,
  { filter, today, dates }: BackfillSelection,
): Promise<Backfill & { schoolYear: SchoolYear }> {
  const backfill = await loadBackfill(transaction, filter, today);
  const days = backfill?.days.filter(({ date }) => dates.includes(date)) ?? [];
  if (!backfill?.schoolYear || days.length === 0) {
    throw new ValidationError(`None of the ${dates.length} selected dates is unlogged`, {
      userMessage: "These days are already taken care of.",
    });
  }
  return { ...backfill, schoolYear: backfill.schoolYear, days };
}

async function listUnloggedDays(
  reader: Reader,
  { studentIds, scheduleItems, daysOff, schoolYear, today }: UnloggedDaysInput,
  period: BackfillPeriod,
): Promise<UnloggedDay[]> {
  const range = getBackfillRange(period, schoolYear, today);
  if (!range) return [];

  const studentLogDates = await listStudentLogDates(reader, studentIds, range);
  const studentDates = studentLogDates.flatMap(({ studentId, firstLogDate, loggedDates }) =>
    listUnloggedDates({
      range,
      earliestDate: period === "schoolYear" ? range.startDate : firstLogDate,
      today,
      scheduledWeekdays: listScheduledWeekdays(scheduleItems, studentId),
      studentDaysOff: filterDaysOffForStudent(daysOff, studentId),
      loggedDates,
    }).map((date) => ({ studentId, date })),
  );
  return groupStudentsByDate(studentDates);
}
