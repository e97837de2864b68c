import { showSaveErrorToast } from "@/components/feedback/showSaveErrorToast";
import { useUndoToast } from "@/components/feedback/useUndoToast";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import type { AsyncAction } from "@/hooks/useAsyncAction";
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
      onError: showSaveErrorToast,
    },
  );
}
