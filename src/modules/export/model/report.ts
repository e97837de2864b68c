import { groupBy, sumBy } from "@/lib/collections";
import { type DateRange, isInRange, type LocalDate, splitIntoMonths } from "@/lib/localDate";
import type { GoalProgress } from "@/modules/progress/model/goalProgress";
import { type DailyTotal, isSchoolDay, type SubjectTotal } from "@/modules/progress/model/totals";
import { findYearContaining, type SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { SubjectType } from "@/modules/subjects/model/subject";

import type { ExportLog, ExportSelection, RankedSubject } from "./exportLog";
import { getMonthKey } from "./monthKey";

/** In print order. */
export const REPORT_SECTIONS = ["summary", "attendance", "material", "dailyLog"] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export const DEFAULT_REPORT_SECTIONS: readonly ReportSection[] = ["summary", "attendance"];

/** The number of month columns that fit across the attendance page. */
export const MAXIMUM_MONTHS_PER_PAGE = 14;

/** An empty string leaves the name out. */
export interface ReportNames {
  schoolName: string;
  parentName: string;
}

export interface ReportRequest extends ExportSelection, ReportNames {
  quarterNumber: number | null;
  sections: readonly ReportSection[];
  preparedDate: LocalDate;
}

export interface ReportContext extends ReportRequest {
  /** The years that share a date with range, oldest first. */
  schoolYears: SchoolYear[];
  /** The year that holds the whole range. Without one there are no goals and no year to date. */
  enclosingYear: SchoolYear | null;
  subjectTypes: SubjectType[];
  subjects: RankedSubject[];
}

export interface Report extends ReportContext {
  /** One for each selected student who has a log in range, in name order. */
  studentReports: StudentReport[];
}

export interface ReportDay extends DailyTotal {
  isSchoolDay: boolean;
}

export interface AttendanceTotals {
  totalMinutes: number;
  schoolDayCount: number;
}

/** The figures of one student over range. */
export interface RangeTotals extends AttendanceTotals {
  range: DateRange;
  days: ReportDay[];
  subjectTotals: SubjectTotal[];
}

export interface StudentReport {
  studentName: string;
  gradeText: string;
  period: RangeTotals;
  /** Null unless the period is a proper part of enclosingYear. */
  yearToDate: RangeTotals | null;
  months: RangeTotals[];
  /** Measured from the start of enclosingYear to the end of the period. */
  goals: GoalProgress[];
  /** Empty unless a requested section prints notes. */
  logs: ExportLog[];
}

export function findEnclosingYear(
  schoolYears: readonly SchoolYear[],
  range: DateRange,
): SchoolYear | null {
  const schoolYear = findYearContaining(schoolYears, range.startDate);
  return schoolYear && isInRange(range.endDate, schoolYear) ? schoolYear : null;
}

/** Returns null when range is the whole of enclosingYear. */
export function getYearToDateRange(enclosingYear: SchoolYear, range: DateRange): DateRange | null {
  const isWholeYear =
    range.startDate === enclosingYear.startDate && range.endDate === enclosingYear.endDate;
  return isWholeYear ? null : { startDate: enclosingYear.startDate, endDate: range.endDate };
}

/** Applies the minimum of the year that holds each date. A date outside every year has none. */
export function markSchoolDays(
  dailyTotals: readonly DailyTotal[],
  schoolYears: readonly SchoolYear[],
): ReportDay[] {
  return dailyTotals.map((day) => {
    const minimumDayMinutes = findYearContaining(schoolYears, day.date)?.minimumDayMinutes ?? null;
    return { ...day, isSchoolDay: isSchoolDay(day.totalMinutes, minimumDayMinutes) };
  });
}

export function sumAttendance(days: readonly ReportDay[]): AttendanceTotals {
  return {
    totalMinutes: sumBy(days, (day) => day.totalMinutes),
    schoolDayCount: days.filter((day) => day.isSchoolDay).length,
  };
}

/** Every month of range with its days. Omits empty months when they would not fit one page. */
export function groupDaysByMonth(
  range: DateRange,
  days: readonly ReportDay[],
): Pick<RangeTotals, "range" | "days">[] {
  const daysByMonth = groupBy(days, ({ date }) => getMonthKey(date));
  const months = splitIntoMonths(range).map((month) => ({
    range: month,
    days: daysByMonth.get(getMonthKey(month.startDate)) ?? [],
  }));
  if (months.length <= MAXIMUM_MONTHS_PER_PAGE) return months;
  return months.filter((month) => month.days.length > 0);
}
