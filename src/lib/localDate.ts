import dayjs from "dayjs";
import { z } from "zod";

/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is chronological order. */
export type LocalDate = string;

/** Includes both startDate and endDate. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export const localDateSchema = z.string().date();

export function isLocalDate(text: string): boolean {
  return localDateSchema.safeParse(text).success;
}

/** Avoids dayjs's format, whose validity check builds a full date string on every call. */
export function toLocalDate(instant: Date | dayjs.Dayjs): LocalDate {
  const date = dayjs(instant);
  return `${padNumber(date.year(), 4)}-${padNumber(date.month() + 1, 2)}-${padNumber(date.date(), 2)}`;
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, "0");
}

export function getToday(): LocalDate {
  return toLocalDate(dayjs());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(dayCount, "day"));
}

/** Clamps to the last day of a shorter month: January 31 plus one month is February 28 or 29. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(dayjs(date).add(monthCount, "month"));
}

/** Returns 0 when endDate precedes startDate. */
export function countDays({ startDate, endDate }: DateRange): number {
  return Math.max(0, Math.round(dayjs(endDate).diff(startDate, "day", true)) + 1);
}

/** The calendar months that range touches, each clipped to range. */
export function splitIntoMonths(range: DateRange): DateRange[] {
  const months: DateRange[] = [];
  let startDate = range.startDate;
  while (startDate <= range.endDate) {
    const endDate = toLocalDate(dayjs(startDate).endOf("month"));
    if (endDate >= range.endDate) return [...months, { startDate, endDate: range.endDate }];
    months.push({ startDate, endDate });
    startDate = addDays(endDate, 1);
  }
  return months;
}

/** Counts day numbers within each month, which is far faster than date arithmetic per day. */
export function listDates(range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (const { startDate, endDate } of splitIntoMonths(range)) {
    const monthPrefix = startDate.slice(0, 8);
    for (let day = Number(startDate.slice(8)); day <= Number(endDate.slice(8)); day += 1) {
      dates.push(monthPrefix + padNumber(day, 2));
    }
  }
  return dates;
}

/** The shortest range that holds every date. Returns null for an empty array. */
export function getEnclosingRange(dates: readonly LocalDate[]): DateRange | null {
  if (dates.length === 0) return null;
  return {
    startDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    endDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function isInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns null when the ranges share no date. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const startDate = first.startDate > second.startDate ? first.startDate : second.startDate;
  const endDate = first.endDate < second.endDate ? first.endDate : second.endDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

export function getMonthRange(date: LocalDate): DateRange {
  return {
    startDate: toLocalDate(dayjs(date).startOf("month")),
    endDate: toLocalDate(dayjs(date).endOf("month")),
  };
}
