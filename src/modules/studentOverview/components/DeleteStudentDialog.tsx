import type { ReactElement } from "react";

import { showToast } from "@/components/feedback/toast";
import { goBack } from "@/components/navigation/goBack";
import { DeleteDialog } from "@/components/overlays/DeleteDialog";
import { formatCount } from "@/lib/numberFormat";
import { deleteStudent } from "@/modules/students/data/studentRepository";
import type { Student } from "@/modules/students/model/student";

interface DeleteStudentDialogProps {
  student: Student;
  /** Null while the count is loading, or when it failed to load. */
  logCount: number | null;
  onArchive: () => void;
  onCancel: () => void;
}

export function DeleteStudentDialog({
  student,
  logCount,
  onArchive,
  onCancel,
}: DeleteStudentDialogProps): ReactElement {
  return (
    <DeleteDialog
      title={`Delete ${student.name}?`}
      message={`This student's ${formatLogsPrefix(logCount)}schedule and goals will be deleted too. This can't be undone.`}
      alternativeAction={
        student.isArchived ? undefined : { label: "Archive instead", onPress: onArchive }
      }
      deleteRecord={(transaction) => deleteStudent(transaction, student.id)}
      onDeleted={leaveDeletedStudent}
      onCancel={onCancel}
    />
  );
}

function formatLogsPrefix(logCount: number | null): string {
  if (logCount === null) return "logs, ";
  return logCount > 0 ? `${formatCount(logCount, "log")}, ` : "";
}

function leaveDeletedStudent(): void {
  goBack();
  showToast("Student deleted");
}
