import type { ReactElement } from "react";

import type { ButtonProps } from "@/components/controls/Button";
import { showToast } from "@/components/feedback/toast";
import { goBack } from "@/components/navigation/goBack";
import { Dialog } from "@/components/overlays/Dialog";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { getSaveErrorMessage } from "@/lib/errors";
import { formatCount } from "@/lib/numberFormat";
import { deleteStudent } from "@/modules/students/data/studentRepository";
import type { Student } from "@/modules/students/model/student";

interface DeleteStudentDialogProps {
  student: Student;
  logCount: number;
  onArchive: () => void;
  onCancel: () => void;
}

export function DeleteStudentDialog({
  student,
  logCount,
  onArchive,
  onCancel,
}: DeleteStudentDialogProps): ReactElement {
  const deletion = useDatabaseWrite((transaction) => deleteStudent(transaction, student.id), {
    onSuccess() {
      goBack();
      showToast("Student deleted");
    },
  });
  const deleteAction: ButtonProps = {
    label: "Delete",
    variant: "danger",
    isBusy: deletion.status === "pending" || deletion.status === "success",
    onPress: deletion.run,
  };
  const archiveAction: ButtonProps = {
    label: "Archive instead",
    variant: "secondary",
    isDisabled: deleteAction.isBusy,
    onPress: onArchive,
  };
  const logs = logCount > 0 ? `${formatCount(logCount, "log")}, ` : "";

  return (
    <Dialog
      title={`Delete ${student.name}?`}
      message={`This student's ${logs}schedule and goals will be deleted too. This can't be undone.`}
      actions={student.isArchived ? [deleteAction] : [archiveAction, deleteAction]}
      errorMessage={deletion.status === "error" ? getSaveErrorMessage(deletion.error) : undefined}
      onCancel={onCancel}
    />
  );
}
