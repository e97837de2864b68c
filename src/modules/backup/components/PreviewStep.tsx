import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Notice } from "@/components/feedback/Notice";
import { QueryContent } from "@/components/feedback/QueryContent";
import { StackScreen } from "@/components/screens/StackScreen";

import { useReplacedRecords } from "../hooks/useReplacedRecords";
import type { RestoreSource } from "../model/restoreSource";
import { DeleteCopyDialog } from "./DeleteCopyDialog";
import { RestoreComparison } from "./RestoreComparison";
import { RestoreDialog } from "./RestoreDialog";

interface PreviewStepProps {
  source: RestoreSource;
  /** The failure of the previous attempt. */
  errorMessage: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function PreviewStep({
  source,
  errorMessage,
  onConfirm,
  onCancel,
}: PreviewStepProps): ReactElement {
  const replacedQuery = useReplacedRecords(source.backup.tables);
  const [openDialog, setOpenDialog] = useState<"restore" | "delete" | null>(null);

  const deleteButton = source.kind === "savedCopy" && (
    <IconButton
      icon="trash-outline"
      label="Delete this copy"
      color="danger"
      onPress={() => setOpenDialog("delete")}
    />
  );
  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        label="Restore this backup"
        isDisabled={!replacedQuery.isSuccess}
        onPress={() => setOpenDialog("restore")}
      />
    </>
  );

  return (
    <StackScreen title="Restore" headerAction={deleteButton} footer={footer}>
      <QueryContent query={replacedQuery}>
        {(replaced) => <RestoreComparison source={source} replaced={replaced} />}
      </QueryContent>
      <Button label="Use a different backup" variant="text" onPress={onCancel} />
      {openDialog === "restore" && replacedQuery.data && (
        <RestoreDialog
          backupSummary={source.summary}
          currentSummary={replacedQuery.data.summary}
          onConfirm={onConfirm}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {openDialog === "delete" && (
        <DeleteCopyDialog
          fileName={source.fileName}
          logCount={source.summary.logCount}
          onDeleted={onCancel}
          onCancel={() => setOpenDialog(null)}
        />
      )}
    </StackScreen>
  );
}
