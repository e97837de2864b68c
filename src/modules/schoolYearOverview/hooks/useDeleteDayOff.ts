import { showToast } from "@/components/feedback/toast";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import type { AsyncAction } from "@/hooks/useAsyncAction";
import { getSaveErrorMessage } from "@/lib/errors";
import { createDaysOff, deleteDaysOff } from "@/modules/schoolYears/data/dayOffRepository";
import type { DayOff } from "@/modules/schoolYears/model/dayOff";

/** Deletes without confirmation, and offers Undo in a toast. */
export function useDeleteDayOff(): AsyncAction<DayOff> {
  const undo = useDatabaseWrite(createDaysOff, { onError: showErrorToast });

  return useDatabaseWrite((transaction, { id }: DayOff) => deleteDaysOff(transaction, [id]), {
    onSuccess(_, dayOff) {
      showToast("Deleted", { action: { label: "Undo", onPress: () => undo.run([dayOff]) } });
    },
    onError: showErrorToast,
  });
}

function showErrorToast(error: unknown): void {
  showToast(getSaveErrorMessage(error), { isError: true });
}
