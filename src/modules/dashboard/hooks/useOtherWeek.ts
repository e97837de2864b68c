import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { useToday } from "@/hooks/TodayProvider";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";

import { loadWeek } from "../data/weekRepository";
import type { Week } from "../model/week";
import { useWeekOffsetStore } from "../store/weekOffsetStore";

/** Separate from useDashboard, so a week step does not reload the year's progress. */
export function useWeek(): UseQueryResult<Week> {
  const today = useToday();
  const weekStart = usePreference("weekStart");
  const weekOffset = useWeekOffsetStore((state) => state.weekOffset);
  const options = { today, weekStart, weekOffset };

  return useDatabaseQuery(["week", options], (reader) => loadWeek(reader, options), {
    isPreviousDataKept: true,
  });
}
