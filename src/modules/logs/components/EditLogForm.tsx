import { type ReactElement, useState } from "react";

import { IconButton } from "@/components/controls/IconButton";
import { useUndoToast } from "@/components/feedback/useUndoToast";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { FormScreen } from "@/components/screens/FormScreen";

import { revertLogChange, updateLog } from "../data/logRepository";
import type { LogWithOptions } from "../hooks/useLogWithOptions";
import { logFormSchema, toLogFormValues } from "../model/logForm";
import { DeleteLogsDialog } from "./DeleteLogsDialog";
import { LogFields } from "./LogFields";

interface EditLogFormProps extends LogWithOptions {
  title: string;
  onDeleted: () => void;
}

export function EditLogForm({ title, log, options, onDeleted }: EditLogFormProps): ReactElement {
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const showUndoToast = useUndoToast();
  const { form, status } = useSaveForm({
    schema: logFormSchema,
    defaultValues: toLogFormValues(log),
    save: (transaction, { studentIds: [studentId], ...values }) =>
      updateLog(transaction, log.id, { ...values, studentId }),
    onSaved: (change) =>
      showUndoToast("Saved", (transaction) => revertLogChange(transaction, change)),
  });

  const deleteButton = (
    <IconButton
      icon="trash-outline"
      label="Delete"
      color="danger"
      onPress={() => setIsDeleteDialogOpen(true)}
    />
  );

  return (
    <FormScreen title={title} headerAction={deleteButton} {...status}>
      <LogFields control={form.control} options={options} editedLog={log} />
      {isDeleteDialogOpen && (
        <DeleteLogsDialog
          logs={[log]}
          onDeleted={onDeleted}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </FormScreen>
  );
}
