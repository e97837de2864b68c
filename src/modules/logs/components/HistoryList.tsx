import { FlashList, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";
import { View } from "react-native";

import { useTabBarLayout } from "@/components/navigation/useTabBarLayout";
import { layoutStyles } from "@/components/screens/layoutStyles";
import { useRefreshControl } from "@/hooks/useRefreshControl";

import type { LogSelection } from "../hooks/useLogSelection";
import type { HistoryItem } from "../model/historyItem";
import { HistoryDateHeader } from "./HistoryDateHeader";
import { HistoryLogRow } from "./HistoryLogRow";

/** Rows within this distance of the viewport are rendered, and so add to the cost of each tap. */
const DRAW_DISTANCE = 250;

interface HistoryListProps {
  ref: Ref<FlashListRef<HistoryItem>>;
  items: readonly HistoryItem[];
  /** Shows more of each note, since a match may lie beyond the first line. */
  isSearching: boolean;
  selection: LogSelection;
  onEndReached: () => void;
}

export function HistoryList({
  ref,
  items,
  isSearching,
  selection: { selectedIds, toggleLogs },
  onEndReached,
}: HistoryListProps): ReactElement {
  const { contentInset } = useTabBarLayout();
  const refreshControl = useRefreshControl();

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    const logIds = item.kind === "date" ? item.logIds : [item.log.id];
    const selectionProps = {
      isSelecting: selectedIds !== null,
      isSelected: logIds.every((logId) => selectedIds?.has(logId)),
      onToggle: toggleLogs,
    };

    return (
      <View style={layoutStyles.column}>
        {item.kind === "date" ? (
          <HistoryDateHeader item={item} {...selectionProps} />
        ) : (
          <HistoryLogRow item={item} isNoteExpanded={isSearching} {...selectionProps} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={ref}
      testID="historyList"
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      // The default keeps the visible rows in position, which hides a log added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: contentInset }}
    />
  );
}
