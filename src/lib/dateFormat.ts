import dayjs from "dayjs";

import { addDays, type DateRange, type LocalDate } from "./localDate";

function isSameYear(first: LocalDate, second: LocalDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Example: "Jan 7, 2027". */
export function formatDate(date: LocalDate): string {
  return dayjs(date).format("MMM D, YYYY");
}

/** Example: "Jan 7". Appends the year when it differs from the year of today. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return isSameYear(date, today) ? dayjs(date).format("MMM D") : formatDate(date);
}

/** Example: "Thursday, January 7". Appends the year when it differs from the year of today. */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return dayjs(date).format(isSameYear(date, today) ? "dddd, MMMM D" : "dddd, MMM D, YYYY");
}

/** Returns "Today", "Yesterday" or "Tomorrow", and null for any other date. */
export function getRelativeDayName(date: LocalDate, today: LocalDate): string | null {
  if (date === today) return "Today";
  if (date === addDays(today, -1)) return "Yesterday";
  if (date === addDays(today, 1)) return "Tomorrow";
  return null;
}

/** Example: "Aug 1, 2026 – Jun 30, 2027". A one-day range is a single date. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate);
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
