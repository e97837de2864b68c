import { createContext, use, useEffect } from "react";

/** Holds the enclosing Sheet's setter for hasUnsavedChanges. Null outside a sheet. */
export const SheetContext = createContext<((hasUnsavedChanges: boolean) => void) | null>(null);

export function useIsInSheet(): boolean {
  return use(SheetContext) !== null;
}

/** While hasUnsavedChanges is true, the enclosing Sheet asks before the user dismisses it. */
export function useSheetDismissalGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = use(SheetContext);

  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}
