import { router } from "expo-router";
import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { useAnnouncement } from "@/components/feedback/useAnnouncement";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { StackScreen } from "@/components/screens/StackScreen";
import type { AsyncAction } from "@/hooks/useAsyncAction";
import { getSaveErrorMessage } from "@/lib/errors";
import { formatCount } from "@/lib/numberFormat";

import type { ImportChange } from "../model/importChange";
import type { ImportPreview } from "../model/importPreview";
import { formatCreatedRecords, formatTotals } from "../model/summaryText";
import { SkippedGroupList } from "./SkippedGroupList";

interface ResultStepProps {
  fileName: string;
  preview: ImportPreview;
  change: ImportChange;
  undo: AsyncAction<ImportChange>;
  onPickFile: () => void;
}

export function ResultStep({
  fileName,
  preview,
  change,
  undo,
  onPickFile,
}: ResultStepProps): ReactElement {
  const headline = `${formatCount(change.logIds.length, "log")} imported`;
  const createdRecords = formatCreatedRecords(change);
  const isUndoing = undo.status === "pending";
  useAnnouncement(headline);

  const footer = (
    <Button label="Go to Dashboard" isDisabled={isUndoing} onPress={() => router.dismissTo("/")} />
  );

  return (
    <StackScreen title="Import" subtitle={fileName} footer={footer}>
      <SummaryCard icon="checkmark-circle" headline={headline} description={formatTotals(preview)}>
        {createdRecords ? (
          <Text variant="secondary" isCentered>
            {createdRecords}
          </Text>
        ) : null}
        <Button
          label="Undo import"
          variant="secondary"
          icon="arrow-undo"
          isSmall
          isBusy={isUndoing}
          onPress={() => undo.run(change)}
        />
        {undo.status === "error" && (
          <Notice tone="danger" message={getSaveErrorMessage(undo.error)} />
        )}
      </SummaryCard>
      <SkippedGroupList label="Not imported" groups={preview.skippedGroups} />
      <RowGroup>
        <Row
          icon="folder-open"
          title="Import another file"
          isDisabled={isUndoing}
          onPress={onPickFile}
        />
      </RowGroup>
    </StackScreen>
  );
}
