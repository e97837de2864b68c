import { formatDateRange } from "@/lib/dateFormat";
import type { DateRange } from "@/lib/localDate";

/** formatDateRange with no-break spaces, so that a line can wrap only at the dash. */
export function formatWrappingRange(range: DateRange): string {
  return formatDateRange(range).replaceAll(" ", "\u00A0").replace("\u00A0–\u00A0", " – ");
}
