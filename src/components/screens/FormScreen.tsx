import { type ReactElement, type ReactNode, useLayoutEffect } from "react";

import { Button } from "../controls/Button";
import { Notice } from "../feedback/Notice";
import { SubmitCountContext, useSubmitCount } from "../forms/SubmitCountContext";
import type { FormStatus } from "../forms/useSaveForm";
import { goBack } from "../navigation/goBack";
import { UnsavedChangesGuard } from "../navigation/UnsavedChangesGuard";
import { StackScreen, type StackScreenProps } from "./StackScreen";

interface FormScreenProps extends FormStatus, Omit<StackScreenProps, "footer"> {
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Shown above the submit button, such as a total. */
  footerSummary?: ReactNode;
  /** Shown beneath the submit button. */
  secondaryAction?: ReactNode;
}

/** The shell of a form: a pinned submit button, the save error and the unsaved-changes question. */
export function FormScreen({
  hasUnsavedChanges,
  isSaving,
  isFinished,
  errorMessage,
  onSubmit,
  submitLabel = "Save",
  isSubmitDisabled,
  footerSummary,
  secondaryAction,
  ...screenProps
}: FormScreenProps): ReactElement {
  const { submitCount, submitForm } = useSubmitCount(onSubmit);

  // A layout effect, so that the finished form is not painted again before it closes.
  useLayoutEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  const footer = (
    <>
      {footerSummary}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        label={submitLabel}
        isBusy={isSaving || isFinished}
        isSpinnerDelayed
        isDisabled={isSubmitDisabled}
        onPress={submitForm}
      />
      {secondaryAction}
    </>
  );

  return (
    <SubmitCountContext value={submitCount}>
      <StackScreen isModal footer={footer} {...screenProps} />
      <UnsavedChangesGuard isEnabled={hasUnsavedChanges && !isFinished} />
    </SubmitCountContext>
  );
}
