import type { ReactElement } from "react";

import { Dialog } from "@/components/overlays/Dialog";
import type { Transaction } from "@/database/database";
import { getSaveErrorMessage } from "@/lib/errors";

import { useScheduleChange } from "../hooks/useScheduleChange";
import type { CopyMode } from "../model/scheduleCopy";
import type { ScheduleChange } from "../model/scheduleItem";

interface CopyModeDialogProps {
  /** The name of a weekday or a student. */
  sourceName: string;
  /** Completes "anything already on …", such as "Friday" or "Ben's schedule". */
  targetName: string;
  toastMessage: string;
  copyItems: (transaction: Transaction, mode: CopyMode) => Promise<ScheduleChange>;
  /** Must unmount the dialog. */
  onCopied: () => void;
  onCancel: () => void;
}

/** Asks for the mode, then runs copyItems. After a failure it stays open for a retry. */
export function CopyModeDialog({
  sourceName,
  targetName,
  toastMessage,
  copyItems,
  onCopied,
  onCancel,
}: CopyModeDialogProps): ReactElement {
  const { status, error, run } = useScheduleChange(copyItems, toastMessage, onCopied);
  const isDisabled = status === "pending";

  return (
    <Dialog
      title="Replace or append?"
      message={`Replace removes anything already on ${targetName}. Append keeps it and adds ${sourceName}'s subjects at the end.`}
      actions={[
        { label: "Append", variant: "secondary", isDisabled, onPress: () => run("append") },
        { label: "Replace", variant: "danger", isDisabled, onPress: () => run("replace") },
      ]}
      errorMessage={status === "error" ? getSaveErrorMessage(error) : undefined}
      onCancel={onCancel}
    />
  );
}
