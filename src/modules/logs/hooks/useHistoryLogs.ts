import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useDatabase } from "@/database/DatabaseProvider";
import type { LocalDate } from "@/lib/localDate";

import { loadHistoryPage, type HistoryPage } from "../data/historyRepository";
import type { ActivityLog } from "../model/activityLog";
import type { HistoryFilters } from "../model/historyFilters";

/** The logs of every page loaded so far. Keeps the previous logs while changed filters load. */
export function useHistoryLogs(filters: HistoryFilters): UseInfiniteQueryResult<ActivityLog[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ["historyLogs", filters],
    queryFn: ({ pageParam }) =>
      database.read((reader) => loadHistoryPage(reader, filters, pageParam)),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: (lastPage) => lastPage.nextBeforeDate,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
}

function flattenPages({ pages }: InfiniteData<HistoryPage>): ActivityLog[] {
  return pages.flatMap((page) => page.logs);
}
