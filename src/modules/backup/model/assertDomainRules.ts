import { MAXIMUM_DAILY_MINUTES } from "@/database/schema";
import type { Dataset } from "@/database/tables";
import { groupBy } from "@/lib/collections";
import { formatDate } from "@/lib/dateFormat";
import { isRangeOrdered, sortByStartDate } from "@/lib/dateOrder";
import { intersectRanges, type LocalDate } from "@/lib/localDate";
import { schoolYearInputSchema } from "@/modules/schoolYears/model/schoolYear";

import { createCorruptBackupError, RECORD_LABELS } from "./backup";

/**
 * Checks the rules that span columns or rows. Days off may lie outside their school year,
 * because the year's dates can be edited after they are stored.
 */
export function assertDomainRules(tables: Dataset): void {
  assertSingleActiveYear(tables.schoolYears);
  assertYearRanges(tables.schoolYears);
  assertDateOrder(tables, "quarters");
  assertDateOrder(tables, "daysOff");
  assertHomeGoalTypes(tables.goals);
  assertDailyTotals(tables);
}

function assertSingleActiveYear(schoolYears: Dataset["schoolYears"]): void {
  const activeCount = schoolYears.filter(({ isActive }) => isActive).length;
  if (schoolYears.length === 0 || activeCount === 1) return;
  throw createCorruptBackupError(
    `tables.schoolYears has ${activeCount} active rows; expected 1`,
    activeCount === 0 ? "no school year is active" : "more than one school year is active",
  );
}

function assertYearRanges(schoolYears: Dataset["schoolYears"]): void {
  const sortedYears = sortByStartDate(schoolYears);
  for (const [index, year] of sortedYears.entries()) {
    if (year.endDate <= year.startDate) {
      throw createCorruptBackupError(
        `School year ${year.id} has endDate ${year.endDate} <= startDate ${year.startDate}`,
        `the school year ${year.name} doesn't end after it starts`,
      );
    }
    if (!schoolYearInputSchema.safeParse(year).success) {
      throw createCorruptBackupError(
        `School year ${year.id} with range ${year.startDate}..${year.endDate} fails schoolYearInputSchema`,
        `the school year ${year.name} has a name or dates that aren't allowed`,
      );
    }
    const previousYear = sortedYears[index - 1];
    if (previousYear && intersectRanges(previousYear, year)) {
      throw createCorruptBackupError(
        `School year ${year.id} overlaps school year ${previousYear.id}`,
        `the school years ${previousYear.name} and ${year.name} overlap`,
      );
    }
  }
}

function assertDateOrder(tables: Dataset, tableName: "quarters" | "daysOff"): void {
  const rowIndex = tables[tableName].findIndex((range) => !isRangeOrdered(range));
  if (rowIndex === -1) return;
  throw createCorruptBackupError(
    `tables.${tableName}[${rowIndex}] has endDate < startDate`,
    `a ${RECORD_LABELS[tableName]} ends before it starts`,
  );
}

function assertHomeGoalTypes(goals: Dataset["goals"]): void {
  const invalidGoal = goals.find(({ isHomeOnly, typeId }) => isHomeOnly && typeId === null);
  if (!invalidGoal) return;
  throw createCorruptBackupError(
    `Goal ${invalidGoal.id} has isHomeOnly = true and typeId = null`,
    "a goal for hours at home has no subject type",
  );
}

function assertDailyTotals({ students, activityLogs }: Dataset): void {
  const logsByStudentId = groupBy(activityLogs, ({ studentId }) => studentId);

  for (const student of students) {
    const minutesByDate = new Map<LocalDate, number>();
    for (const { date, durationMinutes } of logsByStudentId.get(student.id) ?? []) {
      const totalMinutes = (minutesByDate.get(date) ?? 0) + durationMinutes;
      if (totalMinutes > MAXIMUM_DAILY_MINUTES) {
        throw createCorruptBackupError(
          `Total of student ${student.id} on ${date} exceeds ${MAXIMUM_DAILY_MINUTES} minutes`,
          `${student.name} has more than 24 hours on ${formatDate(date)}`,
        );
      }
      minutesByDate.set(date, totalMinutes);
    }
  }
}
