import { getSaveErrorMessage } from "@/lib/errors";

import { showToast } from "./toast";

/** Reports a failed write that has no form or dialog to show it. */
export function showSaveErrorToast(error: unknown): void {
  showToast(getSaveErrorMessage(error), { isError: true });
}
