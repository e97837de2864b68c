import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { type DayOffFormData, loadDayOffFormData } from "../data/dayOffFormRepository";

export function useDayOffFormData(
  schoolYearId: string,
  dayOffId: string | null,
): UseQueryResult<DayOffFormData | null> {
  return useDatabaseQuery(["dayOffForm", schoolYearId, dayOffId], (reader) =>
    loadDayOffFormData(reader, schoolYearId, dayOffId),
  );
}
