import type { ReactElement } from "react";

import { Dialog } from "./Dialog";

interface DiscardChangesDialogProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactElement {
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      actions={[{ label: "Discard", variant: "danger", onPress: onDiscard }]}
      cancelLabel="Keep editing"
      onCancel={onCancel}
    />
  );
}
