import type { ReactElement } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import type { AsyncActionState } from "@/hooks/useAsyncAction";
import { getSaveErrorMessage } from "@/lib/errors";

import type { CopyMode } from "../model/scheduleCopy";

interface CopyModeDialogProps {
  /** The name of a weekday or a student. */
  sourceName: string;
  /** Completes "anything already on …", such as "Friday" or "Ben's schedule". */
  targetName: string;
  copyState: AsyncActionState;
  onSelect: (mode: CopyMode) => void;
  onCancel: () => void;
}

export function CopyModeDialog({
  sourceName,
  targetName,
  copyState: { status, error },
  onSelect,
  onCancel,
}: CopyModeDialogProps): ReactElement {
  const isDisabled = status === "pending";

  return (
    <Dialog
      title="Replace or append?"
      message={`Replace removes anything already on ${targetName}. Append keeps it and adds ${sourceName}'s subjects at the end.`}
      actions={[
        { label: "Append", variant: "secondary", isDisabled, onPress: () => onSelect("append") },
        { label: "Replace", variant: "danger", isDisabled, onPress: () => onSelect("replace") },
      ]}
      errorMessage={status === "error" ? getSaveErrorMessage(error) : undefined}
      onCancel={onCancel}
    />
  );
}
