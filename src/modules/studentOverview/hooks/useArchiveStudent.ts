import { showToast } from "@/components/feedback/toast";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import type { AsyncAction } from "@/hooks/useAsyncAction";
import { getSaveErrorMessage } from "@/lib/errors";
import { setStudentArchived } from "@/modules/students/data/studentRepository";

/** run(true) archives the student and run(false) restores. A toast reports the outcome. */
export function useArchiveStudent(studentId: string): AsyncAction<boolean> {
  return useDatabaseWrite(
    (transaction, isArchived: boolean) => setStudentArchived(transaction, studentId, isArchived),
    {
      onSuccess: (_result, isArchived) => showToast(isArchived ? "Archived" : "Restored"),
      onError: (error) => showToast(getSaveErrorMessage(error), { isError: true }),
    },
  );
}
