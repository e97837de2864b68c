import type { ReactElement } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import { formatCount } from "@/lib/numberFormat";

import { useDeleteSavedCopy } from "../hooks/useDeleteSavedCopy";

interface DeleteCopyDialogProps {
  fileName: string;
  logCount: number;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteCopyDialog({
  fileName,
  logCount,
  onDeleted,
  onCancel,
}: DeleteCopyDialogProps): ReactElement {
  const deletion = useDeleteSavedCopy(fileName, onDeleted);

  return (
    <Dialog
      title="Delete this copy?"
      message={`It holds ${formatCount(logCount, "log")} and may be the only copy of those records. This can't be undone.`}
      actions={[{ label: "Delete", variant: "danger", onPress: () => deletion.run() }]}
      errorMessage={deletion.status === "error" ? "Couldn't delete — try again" : undefined}
      onCancel={onCancel}
    />
  );
}
