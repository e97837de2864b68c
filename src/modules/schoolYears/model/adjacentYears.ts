import { sortByStartDate } from "@/lib/dateOrder";
import type { DateRange, LocalDate } from "@/lib/localDate";

/** The latest of years that starts before date. */
export function findPreviousYear<Year extends DateRange>(
  years: readonly Year[],
  date: LocalDate,
): Year | null {
  return sortByStartDate(years.filter(({ startDate }) => startDate < date)).at(-1) ?? null;
}

/** The earliest of years that starts after date. */
export function findNextYear<Year extends DateRange>(
  years: readonly Year[],
  date: LocalDate,
): Year | null {
  return sortByStartDate(years).find(({ startDate }) => startDate > date) ?? null;
}
