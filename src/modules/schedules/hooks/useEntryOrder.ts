import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { showSaveErrorToast } from "@/components/feedback/showSaveErrorToast";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";

import { reorderScheduleItems } from "../data/scheduleRepository";
import { type ScheduleEntry, swapWithNeighbor } from "../model/weeklySchedule";

export interface EntryOrder {
  entries: ScheduleEntry[];
  setOrder: (orderedEntries: ScheduleEntry[]) => void;
  moveEntry: (entryId: string, offset: -1 | 1) => void;
}

interface OptimisticOrder {
  /** The query result that entries overrides. A newer result takes precedence. */
  storedEntries: ScheduleEntry[];
  entries: ScheduleEntry[];
}

/**
 * The order of one day's entries. A change applies before its write commits, because the draggable
 * list needs the new order synchronously on drop. A failed write restores storedEntries.
 */
export function useEntryOrder(storedEntries: ScheduleEntry[]): EntryOrder {
  const [optimisticOrder, setOptimisticOrder] = useState<OptimisticOrder | null>(null);
  const entries =
    optimisticOrder?.storedEntries === storedEntries ? optimisticOrder.entries : storedEntries;

  const reordering = useDatabaseWrite(reorderScheduleItems, {
    onError(error) {
      setOptimisticOrder(null);
      showSaveErrorToast(error);
    },
  });

  function setOrder(orderedEntries: ScheduleEntry[]): void {
    setOptimisticOrder({ storedEntries, entries: orderedEntries });
    reordering.run(orderedEntries.map(({ id }) => id));
  }

  function moveEntry(entryId: string, offset: -1 | 1): void {
    setOrder(swapWithNeighbor(entries, entryId, offset));
    AccessibilityInfo.announceForAccessibility(offset < 0 ? "Moved up" : "Moved down");
  }

  return { entries, setOrder, moveEntry };
}
