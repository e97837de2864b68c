import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";

import { hasRecords, type RecordSummary } from "../model/recordSummary";
import { BackupStatusCard } from "./BackupStatusCard";
import { RecordSummaryRows } from "./RecordSummaryRows";

export function BackupOverview({ summary }: { summary: RecordSummary }): ReactElement {
  if (!hasRecords(summary)) {
    return (
      <SummaryCard
        icon="shield-outline"
        headline="Nothing to back up"
        description="Once you add your records, you can save them all in one file."
      />
    );
  }

  return (
    <>
      <BackupStatusCard />
      <RecordSummaryRows label="A new backup will hold" summary={summary} />
    </>
  );
}
