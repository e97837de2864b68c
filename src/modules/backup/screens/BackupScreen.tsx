import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button } from "@/components/controls/Button";
import { FileShareNotice } from "@/components/feedback/FileShareNotice";
import { Notice } from "@/components/feedback/Notice";
import { QueryContent } from "@/components/feedback/QueryContent";
import { Dialog } from "@/components/overlays/Dialog";
import { Row } from "@/components/rows/Row";
import { RowGroup } from "@/components/rows/RowGroup";
import { StackScreen } from "@/components/screens/StackScreen";
import { getSaveErrorMessage } from "@/lib/errors";

import { BackupOverview } from "../components/BackupOverview";
import { useBackupShare } from "../hooks/useBackupShare";
import { useRecordSummary } from "../hooks/useRecordSummary";
import { hasRecords } from "../model/recordSummary";

export function BackupScreen(): ReactElement {
  const summaryQuery = useRecordSummary();
  const backup = useBackupShare();
  const { fileShare, sizeErrorMessage, confirmation } = backup;
  // A corrupt index fails the summary but not a backup, which reads only the tables.
  const isEmpty = summaryQuery.isSuccess && !hasRecords(summaryQuery.data);

  const footer = (
    <>
      {sizeErrorMessage ? (
        <Notice tone="danger" message={sizeErrorMessage} />
      ) : (
        <FileShareNotice fileShare={fileShare} />
      )}
      <Button
        label="Back up now"
        isBusy={fileShare.isPending}
        isDisabled={isEmpty}
        onPress={backup.shareBackup}
      />
    </>
  );

  return (
    <StackScreen title="Backup & Restore" footer={footer}>
      <QueryContent query={summaryQuery}>
        {(summary) => <BackupOverview summary={summary} />}
      </QueryContent>
      {!summaryQuery.isPending && (
        <RowGroup label="Restore">
          <Row
            icon="refresh"
            title="Restore from a backup"
            subtitle="Get records back or switch phones"
            onPress={() => router.navigate("/backup/restore")}
          />
        </RowGroup>
      )}
      {backup.isAwaitingConfirmation && (
        <Dialog
          title="Did you save the backup?"
          message="Hoursprout can't see where the file went. It counts as a backup once it's saved somewhere other than this phone."
          actions={[{ label: "Mark as saved", onPress: () => confirmation.run() }]}
          cancelLabel="Not yet"
          errorMessage={
            confirmation.status === "error" ? getSaveErrorMessage(confirmation.error) : undefined
          }
          onCancel={backup.cancelConfirmation}
        />
      )}
    </StackScreen>
  );
}
