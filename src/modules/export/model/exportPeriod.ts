import type { DateRange, LocalDate } from "@/lib/localDate";
import { findActiveYear, type SchoolYear } from "@/modules/schoolYears/model/schoolYear";
import type { Student } from "@/modules/students/model/student";

import { listQuarters, type Quarter } from "./quarter";

export type ExportFormat = "csv" | "report";

/** The records that the Export screen offers as choices. */
export interface ExportOptions {
  students: Student[];
  schoolYears: SchoolYear[];
  storedQuarters: Quarter[];
  /** From the first log to the last. Null when there is no log. */
  loggedRange: DateRange | null;
}

export type PeriodChoice =
  | { kind: "schoolYear"; schoolYearId: string; quarterNumber: number | null }
  | { kind: "allDates" }
  | { kind: "customRange"; range: DateRange };

export interface ExportPeriod {
  range: DateRange;
  /** Null unless the period was chosen as a school year or as one of its quarters. */
  schoolYear: SchoolYear | null;
  quarterNumber: number | null;
}

export function getDefaultPeriodChoice(schoolYears: readonly SchoolYear[]): PeriodChoice {
  const activeYear = findActiveYear(schoolYears);
  return activeYear
    ? { kind: "schoolYear", schoolYearId: activeYear.id, quarterNumber: null }
    : { kind: "allDates" };
}

/** Only the report format has quarters; for a CSV, a chosen quarter resolves to its whole year. */
export function resolvePeriod(
  choice: PeriodChoice,
  format: ExportFormat,
  { schoolYears, storedQuarters, loggedRange }: ExportOptions,
  today: LocalDate,
): ExportPeriod {
  if (choice.kind === "customRange") return buildRangePeriod(choice.range);

  const schoolYear =
    choice.kind === "schoolYear" && schoolYears.find(({ id }) => id === choice.schoolYearId);
  if (!schoolYear) return buildRangePeriod(loggedRange ?? { startDate: today, endDate: today });

  const quarters = format === "report" ? listQuarters(schoolYear, storedQuarters) : [];
  const quarter = quarters.find(({ quarterNumber }) => quarterNumber === choice.quarterNumber);
  const { startDate, endDate } = quarter ?? schoolYear;
  return {
    range: { startDate, endDate },
    schoolYear,
    quarterNumber: quarter?.quarterNumber ?? null,
  };
}

function buildRangePeriod(range: DateRange): ExportPeriod {
  return { range, schoolYear: null, quarterNumber: null };
}
