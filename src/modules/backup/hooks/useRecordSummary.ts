import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadRecordSummary } from "../data/summaryRepository";
import type { RecordSummary } from "../model/recordSummary";

export function useRecordSummary(): UseQueryResult<RecordSummary> {
  return useDatabaseQuery(["recordSummary"], loadRecordSummary);
}
