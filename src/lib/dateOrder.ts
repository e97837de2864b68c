import type { DateRange } from "./localDate";

export const DATE_ORDER_ERROR_MESSAGE = "The end date can't be before the start date.";

/** True for a one-day range too. */
export function isRangeOrdered({ startDate, endDate }: DateRange): boolean {
  return startDate <= endDate;
}

/** Earliest first. */
export function sortByStartDate<T extends DateRange>(ranges: readonly T[]): T[] {
  return [...ranges].sort((first, second) => {
    if (first.startDate === second.startDate) return 0;
    return first.startDate < second.startDate ? -1 : 1;
  });
}
