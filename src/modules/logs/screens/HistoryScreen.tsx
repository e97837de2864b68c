import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { QueryContent } from "@/components/feedback/QueryContent";
import { TabScreen } from "@/components/screens/TabScreen";

import { HistoryContent } from "../components/HistoryContent";
import { useLogOptions } from "../hooks/useLogOptions";

export function HistoryScreen(): ReactElement {
  const optionsQuery = useLogOptions();
  const exportButton = (
    <IconButton icon="share-outline" label="Export" onPress={() => router.navigate("/export")} />
  );

  return (
    <TabScreen title="History" headerActions={exportButton} isScrollable={false}>
      <QueryContent query={optionsQuery}>
        {(options) => <HistoryContent options={options} />}
      </QueryContent>
    </TabScreen>
  );
}
