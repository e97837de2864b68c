import { sortByStartDate } from "@/lib/dateOrder";
import {
  addDays,
  addMonths,
  type DateRange,
  intersectRanges,
  isInRange,
  type LocalDate,
} from "@/lib/localDate";
import {
  type SchoolYearInput,
  schoolYearInputSchema,
} from "@/modules/schoolYears/model/schoolYear";
import {
  suggestSchoolYear,
  suggestSchoolYearName,
} from "@/modules/schoolYears/model/suggestSchoolYear";

import { type GradePeriods, listGradesIn } from "./gradePeriods";

/** Grade changes closer together than this are siblings starting the same school year. */
const MINIMUM_YEAR_MONTHS = 8;

/** The first day of school moves a little from one year to the next. */
const START_TOLERANCE_DAYS = 14;

/**
 * Suggests years, newest first, for the dates that no existing year contains. A year stores one
 * grade per student, so when the usual dates would span two, years start where the grades change.
 */
export function planSchoolYears(
  uncoveredDates: readonly LocalDate[],
  existingYears: readonly DateRange[],
  gradePeriods: GradePeriods,
): SchoolYearInput[] {
  const dates = [...uncoveredDates].sort();
  const defaultYears = coverDates(dates, existingYears, []);
  const hasMixedGrades = defaultYears.some((year) =>
    [...gradePeriods.values()].some((periods) => listGradesIn(periods, year).length > 1),
  );
  if (!hasMixedGrades) return defaultYears;

  const gradeYears = splitAtGradeChanges(gradePeriods).filter(
    (year) =>
      isValidYear(year) &&
      dates.some((date) => isInRange(date, year)) &&
      !existingYears.some((existingYear) => intersectRanges(year, existingYear)),
  );
  return coverDates(dates, existingYears, gradeYears);
}

function coverDates(
  dates: readonly LocalDate[],
  existingYears: readonly DateRange[],
  initialYears: readonly SchoolYearInput[],
): SchoolYearInput[] {
  const years = [...initialYears];
  for (const date of dates) {
    if (years.some((year) => isInRange(date, year))) continue;
    const suggestion = suggestSchoolYear(date, [...existingYears, ...years]);
    if (isValidYear(suggestion)) years.push(suggestion);
  }
  return sortByStartDate(years).reverse();
}

function splitAtGradeChanges(gradePeriods: GradePeriods): SchoolYearInput[] {
  const changeDates = [...gradePeriods.values()].flatMap((periods) =>
    periods.slice(1).map(({ startDate }) => startDate),
  );
  const startDates: LocalDate[] = [];
  for (const date of changeDates.sort()) {
    const previousDate = startDates.at(-1);
    if (!previousDate) startDates.push(addDays(addMonths(date, -12), -START_TOLERANCE_DAYS), date);
    else if (date >= addMonths(previousDate, MINIMUM_YEAR_MONTHS)) startDates.push(date);
  }

  return startDates.map((startDate, index) => {
    const range = {
      startDate,
      endDate: addDays(startDates[index + 1] ?? addMonths(startDate, 12), -1),
    };
    return { name: suggestSchoolYearName(range), ...range };
  });
}

function isValidYear(year: SchoolYearInput): boolean {
  return schoolYearInputSchema.safeParse(year).success;
}
