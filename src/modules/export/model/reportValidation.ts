import { nameSchema } from "@/lib/names";
import { formatNumber } from "@/lib/numberFormat";

import type { ReportSection } from "./report";

/** About 500 pages. The phone's web view lays out the whole document in memory. */
const MAXIMUM_DAILY_LOG_COUNT = 20_000;

export function getSectionsErrorMessage(
  sections: readonly ReportSection[],
  logCount: number,
): string | undefined {
  if (sections.length === 0) return "Choose at least one section.";
  if (sections.includes("dailyLog") && logCount > MAXIMUM_DAILY_LOG_COUNT) {
    return `A daily log can hold up to ${formatNumber(MAXIMUM_DAILY_LOG_COUNT)} entries. Choose fewer dates or students, or export a spreadsheet.`;
  }
  return undefined;
}

/** A blank name is valid. */
export function getOptionalNameErrorMessage(name: string): string | undefined {
  return name.trim() === "" ? undefined : nameSchema.safeParse(name).error?.issues[0]?.message;
}
