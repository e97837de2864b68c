import type { ReactElement } from "react";

import { showToast } from "@/components/feedback/toast";
import { DeleteDialog } from "@/components/overlays/DeleteDialog";
import { Dialog } from "@/components/overlays/Dialog";

import { deleteSubjectType } from "../data/subjectTypeRepository";
import type { SubjectGroup } from "../model/subjectCatalog";
import { canDeleteType, describeTypeDeletion } from "../model/usage";

interface DeleteTypeDialogProps {
  group: SubjectGroup;
  onDeleted: () => void;
  onCancel: () => void;
}

/** Asks before deleting the type, or explains why it cannot be deleted. */
export function DeleteTypeDialog({
  group: { subjectType, usage },
  onDeleted,
  onCancel,
}: DeleteTypeDialogProps): ReactElement {
  const message = describeTypeDeletion(usage);

  if (!canDeleteType(usage)) {
    return (
      <Dialog
        title={`${subjectType.name} can't be deleted`}
        message={message}
        cancelLabel="Keep type"
        onCancel={onCancel}
      />
    );
  }
  return (
    <DeleteDialog
      title={`Delete ${subjectType.name}?`}
      message={message}
      deleteRecord={(transaction) => deleteSubjectType(transaction, subjectType.id)}
      onDeleted={() => {
        onDeleted();
        showToast(`${subjectType.name} deleted`);
      }}
      onCancel={onCancel}
    />
  );
}
