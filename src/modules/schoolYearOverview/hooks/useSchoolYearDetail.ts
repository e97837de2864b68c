import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadSchoolYearDetail } from "../data/schoolYearDetailRepository";
import type { SchoolYearDetail } from "../model/schoolYearDetail";

export function useSchoolYearDetail(schoolYearId: string): UseQueryResult<SchoolYearDetail | null> {
  return useDatabaseQuery(["schoolYearDetail", schoolYearId], (reader) =>
    loadSchoolYearDetail(reader, schoolYearId),
  );
}
