import type { ReactElement } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { formatCount } from "@/lib/numberFormat";
import { useServices } from "@/services/ServicesContext";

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
  const { files } = useServices();
  const deletion = useAsyncAction(() => files.deleteFile(fileName), { onSuccess: onDeleted });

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
