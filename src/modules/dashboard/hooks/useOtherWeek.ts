import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { useToday } from "@/hooks/TodayProvider";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";
import { listStudents } from "@/modules/students/data/studentRepository";

import { loadWeek } from "../data/weekRepository";
import type { Week } from "../model/week";
import { useWeekOffsetStore } from "../store/weekOffsetStore";

/**
 * The week that the chart's arrows select, or null for the current week, which useDashboard loads.
 * It is a separate query, so a week step does not reload the year's progress.
 */
export function useOtherWeek(): UseQueryResult<Week | null> {
  const options = { today: useToday(), weekStart: usePreference("weekStart") };
  const weekOffset = useWeekOffsetStore((state) => state.weekOffset);

  return useDatabaseQuery(
    ["otherWeek", options, weekOffset],
    async (reader) =>
      weekOffset === 0 ? null : loadWeek(reader, await listStudents(reader), options, weekOffset),
    { isPreviousDataKept: true },
  );
}
