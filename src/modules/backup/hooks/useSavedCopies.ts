import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesContext";

import { listSavedCopies } from "../data/savedCopyRepository";
import type { SavedCopy } from "../model/savedCopy";

export const SAVED_COPIES_QUERY_KEY = ["savedCopies"];

export function useSavedCopies(): UseQueryResult<SavedCopy[]> {
  const { files } = useServices();
  // Files can change without a commit, so the result is not cached after unmounting.
  return useQuery({
    queryKey: SAVED_COPIES_QUERY_KEY,
    queryFn: () => listSavedCopies(files),
    gcTime: 0,
  });
}
