import { router } from "expo-router";
import type { ReactElement } from "react";

import { SummaryCard } from "@/components/content/SummaryCard";
import { Text } from "@/components/content/Text";
import { Button } from "@/components/controls/Button";
import { useAnnouncement } from "@/components/feedback/useAnnouncement";
import { Dialog } from "@/components/overlays/Dialog";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { StackScreen } from "@/components/screens/StackScreen";
import { forwardDocument } from "@/services/forwardedDocument";
import type { PickedDocument } from "@/services/services";

import type { FileSelectionState } from "../hooks/useFileSelection";
import { DeleteCopyButton } from "./DeleteCopyButton";
import { SavedCopyList } from "./SavedCopyList";

export function FileSelectionStep({
  selection,
  isLoading,
  errorMessage,
  unreadableCopy,
  pickFile,
  selectSavedCopy,
  clearSelection,
}: FileSelectionState): ReactElement {
  useAnnouncement(errorMessage);

  function openImport(csvDocument: PickedDocument): void {
    clearSelection();
    forwardDocument(csvDocument);
    router.replace("/import");
  }

  const buttonLabel = errorMessage ? "Choose another file" : "Choose backup file";
  return (
    <StackScreen
      title="Restore"
      footer={<Button label={buttonLabel} isBusy={isLoading} onPress={pickFile} />}
    >
      {errorMessage ? (
        <SummaryCard
          icon="alert-circle"
          tone="warning"
          headline={unreadableCopy ? "Can't use this copy" : "Can't use this file"}
          description={errorMessage}
        >
          <Text variant="secondary" isCentered>
            Nothing on this phone was changed.
          </Text>
          {unreadableCopy && (
            <DeleteCopyButton savedCopy={unreadableCopy} onDeleted={clearSelection} />
          )}
        </SummaryCard>
      ) : (
        <SummaryCard
          icon="folder-open"
          headline="Find your backup"
          description="Its name starts with “hoursprout-backup”. You'll see what's in it before anything changes."
        />
      )}
      <SavedCopyList isDisabled={isLoading} onSelect={selectSavedCopy} />
      <RowGroup label="Moving to a new phone?">
        <Row
          icon="share"
          title="On the old phone"
          subtitle="Settings › Backup & Restore › Back up now"
        />
        <Row
          icon="download"
          title="On the new phone"
          subtitle="Download that file, then choose it here"
        />
      </RowGroup>
      {selection?.kind === "csv" && (
        <Dialog
          title="This looks like a spreadsheet"
          message="It isn't a backup, but Import can add its rows to your records."
          actions={[{ label: "Open in Import", onPress: () => openImport(selection.document) }]}
          onCancel={clearSelection}
        />
      )}
    </StackScreen>
  );
}
