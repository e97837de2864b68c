import type { ReactElement } from "react";

import { showToast } from "@/components/feedback/toast";
import { Dialog } from "@/components/overlays/Dialog";
import type { Transaction } from "@/database/database";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { getSaveErrorMessage } from "@/lib/errors";

interface DeleteDialogProps {
  /** The name of the subject or type. */
  name: string;
  message: string;
  deleteRecord: (transaction: Transaction) => Promise<void>;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteDialog({
  name,
  message,
  deleteRecord,
  onDeleted,
  onCancel,
}: DeleteDialogProps): ReactElement {
  const deletion = useDatabaseWrite(deleteRecord, {
    onSuccess() {
      onDeleted();
      showToast(`${name} deleted`);
    },
  });
  const isBusy = deletion.status === "pending";

  return (
    <Dialog
      title={`Delete ${name}?`}
      message={message}
      actions={[{ label: "Delete", variant: "danger", isBusy, onPress: deletion.run }]}
      errorMessage={deletion.status === "error" ? getSaveErrorMessage(deletion.error) : undefined}
      onCancel={onCancel}
    />
  );
}
