import type { ReactElement } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { sumBy } from "@/lib/collections";
import { formatDuration } from "@/lib/duration";
import { getSaveErrorMessage } from "@/lib/errors";
import { formatCount } from "@/lib/numberFormat";

import { deleteLogs, revertLogChange } from "../data/logRepository";
import { useUndoToast } from "../hooks/useUndoToast";
import type { ActivityLog } from "../model/activityLog";

interface DeleteLogsDialogProps {
  logs: readonly Pick<ActivityLog, "id" | "durationMinutes">[];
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
  const deletion = useDatabaseWrite(deleteLogs, {
    onSuccess(change) {
      onDeleted();
      showUndoToast(`Deleted ${formatCount(change.removedLogs.length, "log")}`, (transaction) =>
        revertLogChange(transaction, change),
      );
    },
  });
  const totalMinutes = sumBy(logs, (log) => log.durationMinutes);

  return (
    <Dialog
      title={logs.length === 1 ? "Delete this log?" : `Delete ${formatCount(logs.length, "log")}?`}
      message={`This removes ${formatDuration(totalMinutes)} from your records.`}
      actions={[
        {
          label: "Delete",
          variant: "danger",
          isBusy: deletion.status === "pending",
          onPress: () => deletion.run(logs.map(({ id }) => id)),
        },
      ]}
      errorMessage={deletion.status === "error" ? getSaveErrorMessage(deletion.error) : undefined}
      onCancel={onCancel}
    />
  );
}
