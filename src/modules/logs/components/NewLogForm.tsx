import type { ReactElement } from "react";

import { useUndoToast } from "@/components/feedback/useUndoToast";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { FormScreen } from "@/components/screens/FormScreen";

import { createLogs, revertLogChange } from "../data/logRepository";
import { logFormSchema, type LogFormValues, toLogInputs } from "../model/logForm";
import type { LogOptions } from "../model/logOptions";
import { LogFields } from "./LogFields";

interface NewLogFormProps {
  title: string;
  options: LogOptions;
  /** Read on mount only, so an open form keeps its date at midnight. */
  defaultValues: LogFormValues;
}

export function NewLogForm({ title, options, defaultValues }: NewLogFormProps): ReactElement {
  const showUndoToast = useUndoToast();
  const { form, status } = useSaveForm({
    schema: logFormSchema,
    defaultValues,
    save: (transaction, values) => createLogs(transaction, toLogInputs(values)),
    onSaved: (change) =>
      showUndoToast("Logged", (transaction) => revertLogChange(transaction, change)),
  });

  return (
    <FormScreen title={title} {...status}>
      <LogFields control={form.control} options={options} />
    </FormScreen>
  );
}
