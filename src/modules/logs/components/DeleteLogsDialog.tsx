import type { ReactElement } from "react";

import { useUndoToast } from "@/components/feedback/useUndoToast";
import { DeleteDialog } from "@/components/overlays/DeleteDialog";
import { sumBy } from "@/lib/collections";
import { formatDuration } from "@/lib/duration";
import { formatCount } from "@/lib/numberFormat";

import { deleteLogs, revertLogChange } from "../data/logRepository";
import type { ActivityLog, LogChange } from "../model/activityLog";

interface DeleteLogsDialogProps {
  logs: readonly ActivityLog[];
  /** Must unmount the dialog. */
  onDeleted: () => void;
  onCancel: () => void;
}

/** Asks for confirmation, deletes logs in one transaction and offers Undo. */
export function DeleteLogsDialog({
  logs,
  onDeleted,
  onCancel,
}: DeleteLogsDialogProps): ReactElement {
  const showUndoToast = useUndoToast();
  const logIds = logs.map(({ id }) => id);
  const totalMinutes = sumBy(logs, (log) => log.durationMinutes);

  function finishDeletion(change: LogChange): void {
    onDeleted();
    showUndoToast(`Deleted ${formatCount(change.removedLogs.length, "log")}`, (transaction) =>
      revertLogChange(transaction, change),
    );
  }

  return (
    <DeleteDialog
      title={logs.length === 1 ? "Delete this log?" : `Delete ${formatCount(logs.length, "log")}?`}
      message={`This removes ${formatDuration(totalMinutes)} from your records.`}
      deleteRecord={(transaction) => deleteLogs(transaction, logIds)}
      onDeleted={finishDeletion}
      onCancel={onCancel}
    />
  );
}
