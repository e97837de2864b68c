import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { useToday } from "@/hooks/TodayProvider";

import { loadDashboard } from "../data/dashboardRepository";
import type { Dashboard } from "../model/dashboard";

export function useDashboard(): UseQueryResult<Dashboard> {
  const today = useToday();
  return useDatabaseQuery(["dashboard", today], (reader) => loadDashboard(reader, today), {
    isPreviousDataKept: true,
  });
}
