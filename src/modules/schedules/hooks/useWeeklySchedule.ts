import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { usePreference } from "@/modules/preferences/hooks/usePreferences";

import { loadWeeklySchedule } from "../data/weeklyScheduleRepository";
import type { WeeklySchedule } from "../model/weeklySchedule";

export function useWeeklySchedule(studentId: string): UseQueryResult<WeeklySchedule | null> {
  const weekStart = usePreference("weekStart");
  return useDatabaseQuery(["weeklySchedule", studentId, weekStart], (reader) =>
    loadWeeklySchedule(reader, studentId, weekStart),
  );
}
