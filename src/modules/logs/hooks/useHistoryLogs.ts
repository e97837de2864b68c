import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useRouteQueryOptions } from "@/database/useRouteQueryOptions";
import type { LocalDate } from "@/lib/localDate";

import { loadHistoryPage, type HistoryPage } from "../data/historyRepository";
import type { ActivityLog } from "../model/activityLog";
import type { HistoryFilters } from "../model/historyFilters";

/** The logs of every page loaded so far. Keeps the previous logs while changed filters load. */
export function useHistoryLogs(filters: HistoryFilters): UseInfiniteQueryResult<ActivityLog[]> {
  const { routeQueryKey, read } = useRouteQueryOptions(["historyLogs", filters]);
  return useInfiniteQuery({
    queryKey: routeQueryKey,
    queryFn: ({ pageParam, signal }) =>
      read((reader) => loadHistoryPage(reader, filters, pageParam), signal),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: (lastPage) => lastPage.nextBeforeDate,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
}

function flattenPages({ pages }: InfiniteData<HistoryPage>): ActivityLog[] {
  return pages.flatMap((page) => page.logs);
}
