import { useState } from "react";

import type { QueryState } from "@/components/feedback/QueryContent";
import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { useToday } from "@/hooks/TodayProvider";

import { loadPendingPromotion } from "../data/promotionRepository";
import type { Promotion } from "../model/promotion";

/** Keeps the first promotion that loads, so the reload after a save cannot unmount the form. */
export function usePendingPromotion(): QueryState<Promotion | null> {
  const today = useToday();
  const { data, isError, refetch } = useDatabaseQuery(["pendingPromotion", today], (reader) =>
    loadPendingPromotion(reader, today),
  );
  const [initialPromotion, setInitialPromotion] = useState(data);
  if (data && !initialPromotion) setInitialPromotion(data);

  return { data: initialPromotion ?? data, isError, refetch };
}
