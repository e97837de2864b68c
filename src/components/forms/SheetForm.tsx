import type { ReactElement, ReactNode } from "react";

import { Button } from "../controls/Button";
import { Notice } from "../feedback/Notice";
import { useSheetDismissalGuard } from "../overlays/SheetContext";
import type { FormStatus } from "./useSaveForm";

interface SheetFormProps extends FormStatus {
  children: ReactNode;
}

/** The content of a Sheet that holds a form: the fields, the save error and the submit button. */
export function SheetForm({
  hasUnsavedChanges,
  isSaving,
  isFinished,
  errorMessage,
  onSubmit,
  children,
}: SheetFormProps): ReactElement {
  useSheetDismissalGuard(hasUnsavedChanges);

  return (
    <>
      {children}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button label="Save" isBusy={isSaving || isFinished} onPress={onSubmit} />
    </>
  );
}
