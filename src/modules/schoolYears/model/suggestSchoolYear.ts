import {
  addDays,
  addMonths,
  countDays,
  type DateRange,
  getEnclosingRange,
  isInRange,
  type LocalDate,
} from "@/lib/localDate";

import { findNextYear, findPreviousYear } from "./adjacentYears";
import type { SchoolYearInput } from "./schoolYear";

/** A template is a range whose months and days repeat annually. Its calendar year is arbitrary. */
const DEFAULT_TEMPLATE: DateRange = { startDate: "2000-08-01", endDate: "2001-06-30" };
const MINIMUM_FULL_YEAR_DAYS = 240;
const MAXIMUM_FULL_YEAR_DAYS = 366;

/**
 * Returns a year that contains date, or the year after the latest when one of existingYears already
 * contains date. It never overlaps existingYears, so a one-day gap between two of them gives a
 * one-day range, which schoolYearInputSchema rejects.
 */
export function suggestSchoolYear(
  date: LocalDate,
  existingYears: readonly DateRange[],
): SchoolYearInput {
  const isDateCovered = existingYears.some((year) => isInRange(date, year));
  if (isDateCovered) return suggestNextSchoolYear(date, existingYears);
  return addName(suggestRangeContaining(date, existingYears));
}

/** The year after the latest of existingYears, unless there is none or it would end before today. */
export function suggestNextSchoolYear(
  today: LocalDate,
  existingYears: readonly DateRange[],
): SchoolYearInput {
  const latestEndDate = getEnclosingRange(existingYears.map(({ endDate }) => endDate))?.endDate;
  if (latestEndDate) {
    const template = selectTemplate(latestEndDate, existingYears);
    const { nextRange } = repeatTemplateAround(template, latestEndDate);
    if (nextRange.endDate >= today) return addName(nextRange);
  }
  return addName(suggestRangeContaining(today, existingYears));
}

/** Examples: "2026-27" (also for only the spring of 2027), "Summer 2027", "2027". */
export function suggestSchoolYearName({ startDate, endDate }: DateRange): string {
  const startYear = Number(startDate.slice(0, 4));
  const endYearSuffix = endDate.slice(2, 4);
  if (endDate > `${startYear}-12-31`) return `${startYear}-${endYearSuffix}`;

  const isSummer = startDate >= `${startYear}-05-01` && endDate <= `${startYear}-09-30`;
  if (isSummer) return `Summer ${startYear}`;
  const isSpring = endDate <= `${startYear}-07-31`;
  return isSpring ? `${startYear - 1}-${endYearSuffix}` : String(startYear);
}

function addName(range: DateRange): SchoolYearInput {
  return { name: suggestSchoolYearName(range), ...range };
}

function suggestRangeContaining(date: LocalDate, existingYears: readonly DateRange[]): DateRange {
  const { range, nextRange } = repeatTemplateAround(selectTemplate(date, existingYears), date);
  if (date <= range.endDate) return clipToGap(range, date, existingYears);

  // date is in the break between two years. The break joins the later year, unless that one exists.
  const laterRange = { startDate: addDays(range.endDate, 1), endDate: nextRange.endDate };
  const earlierRange = { startDate: range.startDate, endDate: addDays(nextRange.startDate, -1) };
  const clippedRange = clipToGap(laterRange, date, existingYears);
  return isFullYear(clippedRange) ? clippedRange : clipToGap(earlierRange, date, existingYears);
}

/** Ignores partial years, such as a first year that began in January. */
function selectTemplate(date: LocalDate, existingYears: readonly DateRange[]): DateRange {
  const fullYears = existingYears.filter(isFullYear);
  return findPreviousYear(fullYears, date) ?? findNextYear(fullYears, date) ?? DEFAULT_TEMPLATE;
}

function isFullYear(range: DateRange): boolean {
  const dayCount = countDays(range);
  return dayCount >= MINIMUM_FULL_YEAR_DAYS && dayCount <= MAXIMUM_FULL_YEAR_DAYS;
}

/** Two consecutive repetitions of template, with range.startDate <= date < nextRange.startDate. */
function repeatTemplateAround(
  template: DateRange,
  date: LocalDate,
): { range: DateRange; nextRange: DateRange } {
  const yearDifference = Number(date.slice(0, 4)) - Number(template.startDate.slice(0, 4));
  const hasStarted = shiftRange(template, yearDifference).startDate <= date;
  const yearCount = hasStarted ? yearDifference : yearDifference - 1;
  return { range: shiftRange(template, yearCount), nextRange: shiftRange(template, yearCount + 1) };
}

function shiftRange({ startDate, endDate }: DateRange, yearCount: number): DateRange {
  const monthCount = 12 * yearCount;
  return { startDate: addMonths(startDate, monthCount), endDate: addMonths(endDate, monthCount) };
}

/** Shortens range to the dates between the two existing years on either side of date. */
function clipToGap(
  { startDate, endDate }: DateRange,
  date: LocalDate,
  existingYears: readonly DateRange[],
): DateRange {
  const previousYear = findPreviousYear(existingYears, date);
  const nextYear = findNextYear(existingYears, date);
  const isStartCovered = previousYear !== null && previousYear.endDate >= startDate;
  const isEndCovered = nextYear !== null && nextYear.startDate <= endDate;
  return {
    startDate: isStartCovered ? addDays(previousYear.endDate, 1) : startDate,
    endDate: isEndCovered ? addDays(nextYear.startDate, -1) : endDate,
  };
}
