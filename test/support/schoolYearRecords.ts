import { buildSchoolYear } from "./seeds";

// Three consecutive years. The default date of a test, 2027-01-07, is in CURRENT_YEAR.

export const PREVIOUS_YEAR = buildSchoolYear({
  id: "previous",
  name: "2025-26",
  startDate: "2025-08-01",
  endDate: "2026-06-30",
  isActive: false,
});

export const CURRENT_YEAR = buildSchoolYear({
  id: "current",
  name: "2026-27",
  startDate: "2026-08-01",
  endDate: "2027-06-30",
});

export const NEXT_YEAR = buildSchoolYear({
  id: "next",
  name: "2027-28",
  startDate: "2027-08-01",
  endDate: "2028-06-30",
  isActive: false,
  isPromotionPending: true,
});
