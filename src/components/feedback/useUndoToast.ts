import type { Transaction } from "@/database/database";
import { useDatabase } from "@/database/DatabaseProvider";
import { getSaveErrorMessage } from "@/lib/errors";

import { showToast } from "./toast";

type RevertOperation = (transaction: Transaction) => Promise<unknown>;

/** Returns a function that shows message with an Undo button, which runs revert in a transaction. */
export function useUndoToast(): (message: string, revert: RevertOperation) => void {
  const database = useDatabase();

  function runRevert(revert: RevertOperation): void {
    database.write(revert).then(
      () => showToast("Undone"),
      (error: unknown) =>
        showToast(getSaveErrorMessage(error), {
          isError: true,
          action: { label: "Undo", onPress: () => runRevert(revert) },
        }),
    );
  }

  return function showUndoToast(message, revert) {
    showToast(message, { action: { label: "Undo", onPress: () => runRevert(revert) } });
  };
}
