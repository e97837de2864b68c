import { formatDateRange } from "./dateFormat";
import type { DateRange } from "./localDate";

const NO_BREAK_SPACE = "\u00A0";

export function preventWrapping(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE);
}

/** Example: "3 logs · 2 h 15 min". A line can wrap only after a separator. */
export function joinQuantities(quantities: readonly string[]): string {
  return quantities.map(preventWrapping).join(`${NO_BREAK_SPACE}· `);
}

/** Like formatDateRange, but a line can wrap only at the dash. */
export function formatWrappingRange(range: DateRange): string {
  return formatDateRange(range).split(" – ").map(preventWrapping).join(" – ");
}
