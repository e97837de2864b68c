import {
  type AsyncAction,
  type AsyncActionCallbacks,
  useAsyncAction,
} from "@/hooks/useAsyncAction";
import { useServices } from "@/services/ServicesContext";

import type { Transaction } from "./database";
import { useDatabase } from "./DatabaseProvider";

/** Runs a repository function in one transaction, with a haptic when it commits. */
export function useDatabaseWrite<Input = void, Result = void>(
  operation: (transaction: Transaction, input: Input) => Promise<Result>,
  callbacks?: AsyncActionCallbacks<Input, Result>,
): AsyncAction<Input> {
  const database = useDatabase();
  const { haptics } = useServices();

  return useAsyncAction(async (input: Input) => {
    const result = await database.write((transaction) => operation(transaction, input));
    haptics.playImpact();
    return result;
  }, callbacks);
}
