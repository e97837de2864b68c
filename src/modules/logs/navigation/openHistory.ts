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

  // From a pushed screen, navigate would push a second copy of the tabs.
  if (router.canDismiss()) router.dismissTo("/history");
  else router.navigate("/history");
}
