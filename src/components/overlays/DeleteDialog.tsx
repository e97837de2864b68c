import type { ReactElement } from "react";

import type { Transaction } from "@/database/database";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { getSaveErrorMessage } from "@/lib/errors";

import type { ButtonProps } from "../controls/Button";
import { Dialog } from "./Dialog";

interface DeleteDialogProps<Result> {
  title: string;
  /** Names the consequence. */
  message: string;
  /** Shown above Delete, such as "Archive instead". */
  alternativeAction?: Pick<ButtonProps, "label" | "onPress">;
  deleteRecord: (transaction: Transaction) => Promise<Result>;
  /** Must unmount the dialog. */
  onDeleted: (result: Result) => void;
  onCancel: () => void;
}

/** Asks, then runs deleteRecord in one transaction. After a failure it stays open for a retry. */
export function DeleteDialog<Result>({
  alternativeAction,
  deleteRecord,
  onDeleted,
  ...dialogProps
}: DeleteDialogProps<Result>): ReactElement {
  const deletion = useDatabaseWrite(deleteRecord, { onSuccess: (result) => onDeleted(result) });
  const isBusy = deletion.status === "pending" || deletion.status === "success";
  const otherActions: ButtonProps[] = alternativeAction
    ? [{ ...alternativeAction, variant: "secondary", isDisabled: isBusy }]
    : [];

  return (
    <Dialog
      {...dialogProps}
      actions={[
        ...otherActions,
        {
          label: "Delete",
          variant: "danger",
          isBusy,
          isSpinnerDelayed: true,
          onPress: deletion.run,
        },
      ]}
      errorMessage={deletion.status === "error" ? getSaveErrorMessage(deletion.error) : undefined}
    />
  );
}
