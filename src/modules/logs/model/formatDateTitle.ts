import { formatLongDate } from "@/lib/dateFormat";
import type { LocalDate } from "@/lib/localDate";

/** formatLongDate with a no-break space after the month, so the day number never wraps alone. */
export function formatDateTitle(date: LocalDate, today: LocalDate): string {
  return formatLongDate(date, today).replace(/ (?=\d)/, "\u00A0");
}
