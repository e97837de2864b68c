import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { useToday } from "@/hooks/TodayProvider";

import { loadBackfill } from "../data/backfillRepository";
import type { Backfill, BackfillFilter } from "../model/backfill";

export function useBackfill(filter: BackfillFilter): UseQueryResult<Backfill | null> {
  const today = useToday();
  return useDatabaseQuery(
    ["backfill", filter, today],
    (reader) => loadBackfill(reader, filter, today),
    { isPreviousDataKept: true },
  );
}
