import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { useTabBarLayout } from "@/components/navigation/useTabBarLayout";
import { ScrollContent } from "@/components/screens/ScrollContent";
import { useRefreshControl } from "@/hooks/useRefreshControl";

interface HistoryEmptyStateProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function HistoryEmptyState({
  isFiltered,
  onClearFilters,
}: HistoryEmptyStateProps): ReactElement {
  const { contentInset } = useTabBarLayout();
  const refreshControl = useRefreshControl();

  return (
    <ScrollContent paddingBottom={contentInset} refreshControl={refreshControl}>
      {isFiltered ? (
        // The wrapper keeps the message at the top, clear of the search field's keyboard.
        <View>
          <EmptyState
            icon="search"
            title="No logs match"
            message="Try other filters or different words."
            action={{ label: "Clear filters", onPress: onClearFilters }}
          />
        </View>
      ) : (
        <EmptyState
          icon="time"
          title="No activities logged yet."
          message="Everything you log will be listed here by date."
          action={{ label: "Log an activity", onPress: () => router.navigate("/logs/new") }}
        />
      )}
    </ScrollContent>
  );
}
