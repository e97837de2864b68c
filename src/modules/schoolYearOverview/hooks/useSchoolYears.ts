import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import type { SchoolYear } from "@/modules/schoolYears/model/schoolYear";

export function useSchoolYears(): UseQueryResult<SchoolYear[]> {
  return useDatabaseQuery(["schoolYears"], listSchoolYears);
}
