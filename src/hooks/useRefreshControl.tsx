import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useDatabase } from "@/database/DatabaseProvider";
import { useTheme } from "@/theme/ThemeProvider";

import { useRefreshToday } from "./TodayProvider";
import { useAsyncAction } from "./useAsyncAction";

/** Returns a refreshControl element that reloads today's date and every active query. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const refreshToday = useRefreshToday();
  const refresh = useAsyncAction(async () => {
    refreshToday();
    database.clearCache();
    await queryClient.invalidateQueries();
  });

  return (
    <RefreshControl
      refreshing={refresh.status === "pending"}
      onRefresh={refresh.run}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
