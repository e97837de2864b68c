import { router } from "expo-router";
import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { useAnnouncement } from "@/components/feedback/useAnnouncement";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { StackScreen } from "@/components/screens/StackScreen";
import { forwardDocument } from "@/services/forwardedDocument";
import type { PickedDocument } from "@/services/services";

import type { PickerState } from "../hooks/useSpreadsheetPicker";
import { FILE_ERRORS } from "../model/readSpreadsheet";
import { ReadingStep } from "./ReadingStep";

interface FilePickerStepProps {
  state: Exclude<PickerState, { status: "parsed" }>;
  isPicking: boolean;
  onPickFile: () => void;
}

export function FilePickerStep({
  state,
  isPicking,
  onPickFile,
}: FilePickerStepProps): ReactElement {
  useAnnouncement(state.status === "failed" ? FILE_ERRORS[state.errorCode].title : null);

  if (state.status === "reading") return <ReadingStep fileName={state.fileName} />;

  if (state.status === "failed") {
    const backupDocument = state.errorCode === "backup" ? state.document : undefined;
    const footer = (
      <>
        {backupDocument && (
          <Button label="Open in Restore" onPress={() => openRestore(backupDocument)} />
        )}
        <Button
          label="Choose another file"
          variant={backupDocument ? "text" : "primary"}
          isBusy={isPicking}
          onPress={onPickFile}
        />
      </>
    );
    return (
      <StackScreen title="Import" subtitle={state.fileName} footer={footer}>
        <EmptyState
          icon={backupDocument ? "shield-checkmark" : "alert-circle"}
          tone={backupDocument ? "primary" : "warning"}
          {...FILE_ERRORS[state.errorCode]}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Import"
      footer={<Button label="Choose a CSV file" isBusy={isPicking} onPress={onPickFile} />}
    >
      <SummaryCard
        icon="download"
        headline="Bring your hours"
        description="Add logs from a spreadsheet or a time tracker. You'll check everything before it's saved."
      />
      <RowGroup label="First, save your sheet as a CSV file">
        <Row
          icon="grid"
          title="Google Sheets"
          subtitle="File › Download › Comma-separated values"
        />
        <Row icon="document-text" title="Excel" subtitle="File › Save As › CSV UTF-8" />
        <Row icon="stats-chart" title="Numbers" subtitle="File › Export To › CSV" />
      </RowGroup>
    </StackScreen>
  );
}

function openRestore(backupDocument: PickedDocument): void {
  forwardDocument(backupDocument);
  router.replace("/backup/restore");
}
