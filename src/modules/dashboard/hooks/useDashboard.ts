import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { useToday } from "@/hooks/TodayProvider";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";

import { loadDashboard } from "../data/dashboardRepository";
import type { Dashboard } from "../model/dashboard";

export function useDashboard(): UseQueryResult<Dashboard> {
  const options = { today: useToday(), weekStart: usePreference("weekStart") };
  return useDatabaseQuery(["dashboard", options], (reader) => loadDashboard(reader, options), {
    isPreviousDataKept: true,
  });
}
