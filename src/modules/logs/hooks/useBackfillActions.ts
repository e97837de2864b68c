import { useState } from "react";

import { useUndoToast } from "@/components/feedback/useUndoToast";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import type { AsyncAction } from "@/hooks/useAsyncAction";
import { getSaveErrorMessage } from "@/lib/errors";
import { formatCount } from "@/lib/numberFormat";
import { deleteDaysOff } from "@/modules/schoolYears/data/dayOffRepository";

import {
  type BackfillSelection,
  createBackfillDaysOff,
  createBackfillLogs,
} from "../data/backfillRepository";
import { revertLogChange } from "../data/logRepository";

interface BackfillActions {
  logAction: AsyncAction<BackfillSelection>;
  dayOffAction: AsyncAction<BackfillSelection>;
  /** The failure of the latest action. */
  errorMessage: string | null;
}

/** The two outcomes of Catch up. Each ends in a toast with Undo. */
export function useBackfillActions(onSaved: () => void): BackfillActions {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showUndoToast = useUndoToast();

  function finishAction(): void {
    setErrorMessage(null);
    onSaved();
  }

  function showError(error: unknown): void {
    setErrorMessage(getSaveErrorMessage(error));
  }

  const logAction = useDatabaseWrite(createBackfillLogs, {
    onError: showError,
    onSuccess(change, { dates }) {
      finishAction();
      showUndoToast(`Logged ${formatCount(dates.length, "day")}`, (transaction) =>
        revertLogChange(transaction, change),
      );
    },
  });

  const dayOffAction = useDatabaseWrite(createBackfillDaysOff, {
    onError: showError,
    onSuccess(daysOff, { dates }) {
      const dayOffIds = daysOff.map(({ id }) => id);
      finishAction();
      showUndoToast(`Marked ${formatCount(dates.length, "day")} off`, (transaction) =>
        deleteDaysOff(transaction, dayOffIds),
      );
    },
  });

  return { logAction, dayOffAction, errorMessage };
}
