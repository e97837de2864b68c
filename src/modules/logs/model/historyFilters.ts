import { addDays, addMonths, type DateRange, getMonthRange, type LocalDate } from "@/lib/localDate";
import { getWeekRange, type Weekday } from "@/lib/weekday";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

import type { LogOptions } from "./logOptions";

/** The conditions combine with AND. Null and blank searchText match every log. */
export interface HistoryFilters {
  studentId: string | null;
  subjectId: string | null;
  typeId: string | null;
  dateRange: DateRange | null;
  searchText: string;
}

interface DatePreset {
  id: string;
  name: string;
  range: DateRange;
}

export const EMPTY_FILTERS: HistoryFilters = {
  studentId: null,
  subjectId: null,
  typeId: null,
  dateRange: null,
  searchText: "",
};

/** True when one of the four filters is set. searchText does not count. */
export function hasChosenFilter(filters: HistoryFilters): boolean {
  const { studentId, subjectId, typeId, dateRange } = filters;
  return [studentId, subjectId, typeId, dateRange].some((value) => value !== null);
}

/** Clears each filter whose student, subject or type no longer exists. */
export function clearMissingIds(filters: HistoryFilters, options: LogOptions): HistoryFilters {
  return {
    ...filters,
    studentId: findExistingId(options.students, filters.studentId),
    subjectId: findExistingId(options.subjects, filters.subjectId),
    typeId: findExistingId(options.subjectTypes, filters.typeId),
  };
}

export function listDatePresets(
  today: LocalDate,
  weekStart: Weekday,
  schoolYears: readonly SchoolYear[],
): DatePreset[] {
  return [
    { id: "thisWeek", name: "This week", range: getWeekRange(today, weekStart) },
    { id: "lastWeek", name: "Last week", range: getWeekRange(addDays(today, -7), weekStart) },
    { id: "thisMonth", name: "This month", range: getMonthRange(today) },
    { id: "lastMonth", name: "Last month", range: getMonthRange(addMonths(today, -1)) },
    ...schoolYears.map(({ id, name, startDate, endDate }) => ({
      id,
      name,
      range: { startDate, endDate },
    })),
  ];
}

function findExistingId(records: readonly { id: string }[], id: string | null): string | null {
  return records.some((record) => record.id === id) ? id : null;
}
