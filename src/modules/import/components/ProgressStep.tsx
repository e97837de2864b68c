import type { ReactElement } from "react";

import { ProgressCard } from "@/components/feedback/ProgressCard";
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
      <ProgressCard
        icon="download"
        headline="Importing…"
        label="Import progress"
        percent={percent}
      />
    </StackScreen>
  );
}
