import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { Reader } from "./database";
import { type ReloadOptions, useRouteQueryOptions } from "./useRouteQueryOptions";

interface DatabaseQueryOptions extends ReloadOptions {
  /** Returns the result of the previous queryKey while the next one loads. */
  isPreviousDataKept?: boolean;
}

/**
 * Runs operation on one consistent snapshot, and again after every commit. queryKey must hold each
 * value that operation captures. A missing record resolves to null, since undefined is an error.
 */
export function useDatabaseQuery<T>(
  queryKey: QueryKey,
  operation: (reader: Reader) => Promise<T>,
  { isPreviousDataKept = false, ...reloadOptions }: DatabaseQueryOptions = {},
): UseQueryResult<T> {
  const { routeQueryKey, read } = useRouteQueryOptions(queryKey, reloadOptions);
  return useQuery({
    queryKey: routeQueryKey,
    queryFn: ({ signal }) => read(operation, signal),
    placeholderData: isPreviousDataKept ? keepPreviousData : undefined,
  });
}
