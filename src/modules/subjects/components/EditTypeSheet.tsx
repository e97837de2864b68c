import { type ReactElement, useState } from "react";

import { Button } from "@/components/controls/Button";
import { Sheet } from "@/components/overlays/Sheet";

import { updateSubjectType } from "../data/subjectTypeRepository";
import type { SubjectGroup } from "../model/subjectCatalog";
import { DeleteTypeDialog } from "./DeleteTypeDialog";
import { SubjectTypeForm } from "./SubjectTypeForm";

interface EditTypeSheetProps {
  group: SubjectGroup;
  onClose: () => void;
}

export function EditTypeSheet({ group, onClose }: EditTypeSheetProps): ReactElement {
  const { subjectType } = group;
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <>
      <Sheet title="Edit Type" onClose={onClose}>
        <SubjectTypeForm
          subjectType={subjectType}
          save={(transaction, input) => updateSubjectType(transaction, subjectType.id, input)}
          onSaved={onClose}
        />
        <Button
          label="Delete type"
          variant="dangerText"
          onPress={() => setIsDeleteDialogOpen(true)}
        />
      </Sheet>
      {isDeleteDialogOpen && (
        <DeleteTypeDialog
          group={group}
          onDeleted={onClose}
          onCancel={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </>
  );
}
