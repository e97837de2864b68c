import type { ReactElement, ReactNode } from "react";

import { Button } from "../controls/Button";
import { Notice } from "../feedback/Notice";
import { SheetFooter } from "../overlays/SheetBody";
import { useSheetDismissalGuard } from "../overlays/SheetContext";
import { SubmitCountContext, useSubmitCount } from "./SubmitCountContext";
import type { FormStatus } from "./useSaveForm";

interface SheetFormProps extends Partial<FormStatus> {
  submitLabel?: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** The content of a Sheet that holds a form: the fields, the save error and the submit button. */
export function SheetForm({
  hasUnsavedChanges = false,
  isSaving,
  isFinished,
  errorMessage,
  submitLabel = "Save",
  onSubmit,
  children,
}: SheetFormProps): ReactElement {
  const { submitCount, submitForm } = useSubmitCount(onSubmit);
  useSheetDismissalGuard(hasUnsavedChanges);

  return (
    <SubmitCountContext value={submitCount}>
      {children}
      <SheetFooter>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Button
          label={submitLabel}
          isBusy={isSaving || isFinished}
          isSpinnerDelayed
          onPress={submitForm}
        />
      </SheetFooter>
    </SubmitCountContext>
  );
}
