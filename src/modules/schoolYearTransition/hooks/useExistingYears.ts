import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { type ExistingYears, loadExistingYears } from "../data/newSchoolYearRepository";

export function useExistingYears(): UseQueryResult<ExistingYears> {
  return useDatabaseQuery(["existingYears"], loadExistingYears);
}
