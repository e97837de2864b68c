import { usePreventRemove } from "expo-router/react-navigation";

import { showToast } from "../feedback/toast";

/** While isLocked, the current route cannot be removed. operationName is a noun shown on screen. */
export function useNavigationLock(isLocked: boolean, operationName: string): void {
  usePreventRemove(isLocked, () =>
    showToast(`Please wait for the ${operationName} to finish`, { isError: true }),
  );
}
