import { isInRange, type LocalDate } from "@/lib/localDate";

import { findNextYear } from "./adjacentYears";
import {
  canOfferPromotion,
  findActiveYear,
  findYearContaining,
  type SchoolYear,
} from "./schoolYear";

export interface SchoolYearNoticeValue {
  kind: "switchYear" | "yearEnded" | "promotionPending" | "yearNotStarted";
  /** The year to activate for switchYear, otherwise the active year. */
  schoolYear: SchoolYear;
}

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
  return isInRange(today, activeYear) ? null : { kind: "yearNotStarted", schoolYear: activeYear };
}
