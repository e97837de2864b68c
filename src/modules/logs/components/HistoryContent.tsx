import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/controls/Button";
import { SearchField } from "@/components/controls/SearchField";
import { QueryContent } from "@/components/feedback/QueryContent";
import { layoutStyles } from "@/components/screens/layoutStyles";
import { spacing } from "@/theme/tokens";

import { useHistoryLogs } from "../hooks/useHistoryLogs";
import { useLogSelection } from "../hooks/useLogSelection";
import { clearMissingIds, EMPTY_FILTERS, hasChosenFilter } from "../model/historyFilters";
import { buildHistoryItems, type HistoryItem } from "../model/historyItem";
import type { LogOptions } from "../model/logOptions";
import { useHistoryFilterStore } from "../store/historyFilterStore";
import { HistoryEmptyState } from "./HistoryEmptyState";
import { HistoryFilterBar } from "./HistoryFilterBar";
import { HistoryList } from "./HistoryList";
import { HistorySelectionBar } from "./HistorySelectionBar";

/** The search row and the filters, pinned above the list that they control. */
export function HistoryContent({ options }: { options: LogOptions }): ReactElement {
  const { filters: storedFilters, updateFilters } = useHistoryFilterStore();
  const filters = clearMissingIds(storedFilters, options);
  const logsQuery = useHistoryLogs(filters);
  const selection = useLogSelection();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [storedFilters]);

  const { data: logs = [], isPlaceholderData, fetchNextPage, refetch } = logsQuery;
  const { selectedIds } = selection;
  const items = buildHistoryItems(logs, options);
  const hasLogs = logs.length > 0;
  const isSearching = filters.searchText.trim() !== "";
  // Placeholder data belongs to the previous filters, so it cannot show that there are no logs.
  const isFiltered = isSearching || hasChosenFilter(filters) || isPlaceholderData;

  /** Joins the reload that the commit started, so the deleted rows never render unselected. */
  function endSelectionAfterReload(): void {
    void refetch({ cancelRefetch: false }).then(selection.endSelection);
  }

  const searchRow = (
    <View style={styles.searchRow}>
      <View style={layoutStyles.fill}>
        <SearchField
          label="Search notes"
          value={filters.searchText}
          onChangeText={(searchText) => updateFilters({ searchText })}
        />
      </View>
      <Button
        label="Select"
        variant="text"
        isDisabled={!hasLogs}
        onPress={selection.startSelection}
      />
    </View>
  );

  const results = hasLogs ? (
    <HistoryList
      ref={listRef}
      items={items}
      isSearching={isSearching}
      selection={selection}
      // Cancelling a reload that a commit started would leave stale pages on screen.
      onEndReached={() => void fetchNextPage({ cancelRefetch: false })}
    />
  ) : (
    <HistoryEmptyState
      isFiltered={isFiltered}
      onClearFilters={() => updateFilters(EMPTY_FILTERS)}
    />
  );

  return (
    <>
      {(hasLogs || isFiltered) && (
        <View style={[layoutStyles.column, styles.toolbar]}>
          {selectedIds ? (
            <HistorySelectionBar
              selectedLogs={logs.filter(({ id }) => selectedIds.has(id))}
              onDeleted={endSelectionAfterReload}
              onCancel={selection.endSelection}
            />
          ) : (
            searchRow
          )}
          <HistoryFilterBar filters={filters} options={options} onChange={updateFilters} />
        </View>
      )}
      <QueryContent query={logsQuery}>{() => results}</QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md, paddingVertical: spacing.xs },
  searchRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
