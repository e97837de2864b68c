import type { LocalDate } from "@/lib/localDate";

/** Example: "2027-01". */
export function getMonthKey(date: LocalDate): string {
  return date.slice(0, 7);
}
