import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";
import type { z } from "zod";

import type { Transaction } from "@/database/database";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { getSaveErrorMessage, ValidationError } from "@/lib/errors";

/** The state that FormScreen needs from a form. */
export interface FormStatus {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  /** True once the form has saved. FormScreen then closes. */
  isFinished: boolean;
  /** A failure that belongs to no single field. */
  errorMessage: string | undefined;
  onSubmit: () => void;
}

interface SaveFormOptions<Values extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, z.ZodTypeDef, Values>;
  defaultValues: DefaultValues<Values>;
  /** A ValidationError whose fieldName is a key of the form appears beneath that field. */
  save: (transaction: Transaction, values: Output) => Promise<Result>;
  onSaved?: (result: Result) => void;
}

interface SaveForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  status: FormStatus;
}

/** Validates a form with schema, then saves it in one transaction. A failure keeps the values. */
export function useSaveForm<Values extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  save,
  onSaved,
}: SaveFormOptions<Values, Output, Result>): SaveForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, errors } = useFormState({ control: form.control });

  const write = useDatabaseWrite(save, {
    onSuccess: (result) => onSaved?.(result),
    onError(error) {
      const fieldName = error instanceof ValidationError ? error.fieldName : null;
      const isFieldError = fieldName !== null && fieldName in form.getValues();
      form.setError(isFieldError ? (fieldName as Path<Values>) : "root", {
        message: getSaveErrorMessage(error),
      });
    },
  });

  return {
    form,
    status: {
      hasUnsavedChanges: isDirty,
      isSaving: write.status === "pending",
      isFinished: write.status === "success",
      errorMessage: errors.root?.message,
      onSubmit: () => void form.handleSubmit((values) => write.run(values))(),
    },
  };
}
