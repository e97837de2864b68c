import { showToast } from "@/components/feedback/toast";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import type { AsyncAction } from "@/hooks/useAsyncAction";
import { getSaveErrorMessage } from "@/lib/errors";
import { useUndoToast } from "@/modules/logs/hooks/useUndoToast";
import { setStudentArchived } from "@/modules/students/data/studentRepository";

/** run(true) archives the student and run(false) restores. A toast reports the outcome. */
export function useArchiveStudent(studentId: string): AsyncAction<boolean> {
  const showUndoToast = useUndoToast();

  return useDatabaseWrite(
    (transaction, isArchived: boolean) => setStudentArchived(transaction, studentId, isArchived),
    {
      onSuccess: (_result, isArchived) =>
        showUndoToast(isArchived ? "Student archived" : "Student restored", (transaction) =>
          setStudentArchived(transaction, studentId, !isArchived),
        ),
      onError: (error) => showToast(getSaveErrorMessage(error), { isError: true }),
    },
  );
}
