import type { ReactElement } from "react";

import { showToast } from "@/components/feedback/toast";
import { goBack } from "@/components/navigation/goBack";
import { DeleteDialog } from "@/components/overlays/DeleteDialog";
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
  const logs = logCount > 0 ? `${formatCount(logCount, "log")}, ` : "";

  return (
    <DeleteDialog
      title={`Delete ${student.name}?`}
      message={`This student's ${logs}schedule and goals will be deleted too. This can't be undone.`}
      alternativeAction={
        student.isArchived ? undefined : { label: "Archive instead", onPress: onArchive }
      }
      deleteRecord={(transaction) => deleteStudent(transaction, student.id)}
      onDeleted={leaveDeletedStudent}
      onCancel={onCancel}
    />
  );
}

function leaveDeletedStudent(): void {
  goBack();
  showToast("Student deleted");
}
