import type { UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";

import type { Dataset } from "@/database/tables";
import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { countLogsMissingFrom, loadRecordSummary } from "../data/summaryRepository";
import type { RecordSummary } from "../model/recordSummary";

export interface ReplacedRecords {
  summary: RecordSummary;
  /** Stored logs that the backup does not hold. */
  missingLogCount: number;
}

/** tables must not change while mounted: it is too large for a query key, so an id stands for it. */
export function useReplacedRecords(tables: Dataset): UseQueryResult<ReplacedRecords> {
  const instanceId = useId();
  return useDatabaseQuery(["replacedRecords", instanceId], async (reader) => ({
    summary: await loadRecordSummary(reader),
    missingLogCount: await countLogsMissingFrom(reader, tables),
  }));
}
