import type { ReactElement } from "react";

import { Notice } from "@/components/feedback/Notice";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { formatCount } from "@/lib/numberFormat";

import type { ReplacedRecords } from "../hooks/useReplacedRecords";
import { formatTimestamp } from "../model/formatTimestamp";
import { hasRecords } from "../model/recordSummary";
import type { RestoreSource } from "../model/restoreSource";
import { RecordSummaryRows } from "./RecordSummaryRows";

interface RestoreComparisonProps {
  source: RestoreSource;
  replaced: ReplacedRecords;
}

/** What the backup holds, above what it will replace. */
export function RestoreComparison({ source, replaced }: RestoreComparisonProps): ReactElement {
  return (
    <>
      <RowGroup>
        <Row
          icon="document-text"
          title={`Made ${formatTimestamp(source.backup.createdAt)}`}
          subtitle={source.kind === "savedCopy" ? "Copy saved before a restore" : source.fileName}
        />
      </RowGroup>
      {replaced.missingLogCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={`This phone has ${formatCount(replaced.missingLogCount, "log")} that this backup doesn't.`}
        />
      )}
      <RecordSummaryRows label="In this backup" summary={source.summary} />
      {hasRecords(replaced.summary) ? (
        <RecordSummaryRows label="It will replace" summary={replaced.summary} tone="neutral" />
      ) : (
        <Notice message="This phone has no records to replace." />
      )}
    </>
  );
}
