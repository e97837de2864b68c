import { useUndoToast } from "@/components/feedback/useUndoToast";
import type { Transaction } from "@/database/database";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import type { AsyncAction } from "@/hooks/useAsyncAction";

import { revertScheduleChange } from "../data/scheduleRepository";
import type { ScheduleChange } from "../model/scheduleItem";

/** Runs a removal or a copy, then calls onSaved and shows message in a toast with Undo. */
export function useScheduleChange<Input>(
  operation: (transaction: Transaction, input: Input) => Promise<ScheduleChange>,
  message: string,
  onSaved: () => void,
): AsyncAction<Input> {
  const showUndoToast = useUndoToast();

  return useDatabaseWrite(operation, {
    onSuccess(change) {
      onSaved();
      showUndoToast(message, (transaction) => revertScheduleChange(transaction, change));
    },
  });
}
