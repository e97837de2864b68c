import { showSaveErrorToast } from "@/components/feedback/showSaveErrorToast";
import { useUndoToast } from "@/components/feedback/useUndoToast";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import type { AsyncAction } from "@/hooks/useAsyncAction";
import { createDaysOff, deleteDaysOff } from "@/modules/schoolYears/data/dayOffRepository";
import type { DayOff } from "@/modules/schoolYears/model/dayOff";

/** Deletes without confirmation, and offers Undo in a toast. */
export function useDeleteDayOff(): AsyncAction<DayOff> {
  const showUndoToast = useUndoToast();

  return useDatabaseWrite((transaction, { id }: DayOff) => deleteDaysOff(transaction, [id]), {
    onSuccess(_, dayOff) {
      showUndoToast("Deleted", (transaction) => createDaysOff(transaction, [dayOff]));
    },
    onError: showSaveErrorToast,
  });
}
