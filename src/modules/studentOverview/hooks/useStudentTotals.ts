import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { listStudentTotals } from "../data/studentTotalRepository";
import type { StudentTotal } from "../model/studentTotal";

export function useStudentTotals(): UseQueryResult<StudentTotal[]> {
  return useDatabaseQuery(["studentTotals"], listStudentTotals);
}
