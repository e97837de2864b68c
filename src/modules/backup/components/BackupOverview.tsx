import { router } from "expo-router";
import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";

import { hasRecords, type RecordSummary } from "../model/recordSummary";
import { BackupStatusCard } from "./BackupStatusCard";
import { RecordSummaryRows } from "./RecordSummaryRows";

export function BackupOverview({ summary }: { summary: RecordSummary }): ReactElement {
  return (
    <>
      {hasRecords(summary) ? (
        <>
          <BackupStatusCard />
          <RecordSummaryRows label="A new backup will hold" summary={summary} />
        </>
      ) : (
        <SummaryCard
          icon="shield-outline"
          headline="Nothing to back up"
          description="Once you add your records, you can save them all in one file."
        />
      )}
      <RowGroup label="Restore">
        <Row
          icon="refresh"
          title="Restore from a backup"
          subtitle="Get records back or switch phones"
          onPress={() => router.navigate("/backup/restore")}
        />
      </RowGroup>
    </>
  );
}
