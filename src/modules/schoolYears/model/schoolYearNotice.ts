import { type DateRange, isInRange, type LocalDate } from "@/lib/localDate";

import { findNextYear } from "./adjacentYears";
import {
  canOfferPromotion,
  findActiveYear,
  findYearContaining,
  type SchoolYear,
} from "./schoolYear";
import { suggestSchoolYear } from "./suggestSchoolYear";

/** schoolYear is the year to activate for switchYear, and otherwise the active year. */
export type SchoolYearNoticeValue =
  | { kind: "switchYear" | "yearEnded" | "promotionPending"; schoolYear: SchoolYear }
  | { kind: "yearNotStarted"; schoolYear: SchoolYear; suggestedRange: DateRange };

export function getSchoolYearNotice(
  schoolYears: readonly SchoolYear[],
  today: LocalDate,
): SchoolYearNoticeValue | null {
  const activeYear = findActiveYear(schoolYears);
  if (!activeYear) return null;

  const currentYear = findYearContaining(schoolYears, today);
  if (currentYear && !currentYear.isActive) return { kind: "switchYear", schoolYear: currentYear };

  if (today > activeYear.endDate) {
    const nextYear = findNextYear(schoolYears, today);
    return nextYear
      ? { kind: "switchYear", schoolYear: nextYear }
      : { kind: "yearEnded", schoolYear: activeYear };
  }
  if (canOfferPromotion(activeYear, today)) {
    return { kind: "promotionPending", schoolYear: activeYear };
  }
  if (isInRange(today, activeYear)) return null;

  const { startDate, endDate } = suggestSchoolYear(today, schoolYears);
  return { kind: "yearNotStarted", schoolYear: activeYear, suggestedRange: { startDate, endDate } };
}
