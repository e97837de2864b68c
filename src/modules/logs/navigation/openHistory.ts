import { router } from "expo-router";

import type { LocalDate } from "@/lib/localDate";

import { EMPTY_FILTERS } from "../model/historyFilters";
import { useHistoryFilterStore } from "../store/historyFilterStore";

interface OpenHistoryOptions {
  date: LocalDate;
  /** Null shows every student. */
  studentId: string | null;
}

/** Shows the History tab with the logs of one date, replacing any earlier filters. */
export function openHistory({ date, studentId }: OpenHistoryOptions): void {
  const dateRange = { startDate: date, endDate: date };
  useHistoryFilterStore.getState().updateFilters({ ...EMPTY_FILTERS, studentId, dateRange });

  // From a pushed screen, navigate alone pushes a second copy of the tabs. From a tab, dismissTo
  // does nothing. canDismiss cannot select between them, because it is false after a deep link.
  router.dismissTo("/history");
  router.navigate("/history");
}
