import type { ReactElement } from "react";

import { ProgressBar } from "@/components/content/ProgressBar";
import { SummaryCard } from "@/components/content/SummaryCard";
import { StackScreen } from "@/components/screens/StackScreen";

export function ProgressStep({
  fileName,
  percent,
}: {
  fileName: string;
  percent: number;
}): ReactElement {
  return (
    <StackScreen title="Import" subtitle={fileName}>
      <SummaryCard
        icon="download"
        headline="Importing…"
        description="Keep Hoursprout open for a moment."
      >
        <ProgressBar label="Import progress" percent={percent} />
      </SummaryCard>
    </StackScreen>
  );
}
