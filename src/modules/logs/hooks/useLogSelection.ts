import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { BackHandler, Platform } from "react-native";

export interface LogSelection {
  /** Null outside selection mode. May hold ids of logs that the filters have since hidden. */
  selectedIds: ReadonlySet<string> | null;
  startSelection: () => void;
  endSelection: () => void;
  /** Deselects logIds when all are selected, and selects them otherwise. Starts selection mode. */
  toggleLogs: (logIds: readonly string[]) => void;
}

/** History's selection mode. It ends on Android Back and when the tab loses focus. */
export function useLogSelection(): LogSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const isFocused = useIsFocused();
  if (isSelecting && !isFocused) setSelectedIds(null);

  useEffect(() => {
    if (Platform.OS !== "android" || !isSelecting) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting]);

  return {
    selectedIds,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
    toggleLogs: (logIds) => setSelectedIds((currentIds) => toggleIds(currentIds, logIds)),
  };
}

function toggleIds(currentIds: ReadonlySet<string> | null, ids: readonly string[]): Set<string> {
  const nextIds = new Set(currentIds);
  const isEverySelected = ids.every((id) => nextIds.has(id));
  for (const id of ids) {
    if (isEverySelected) nextIds.delete(id);
    else nextIds.add(id);
  }
  return nextIds;
}
