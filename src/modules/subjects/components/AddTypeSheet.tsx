import type { ReactElement } from "react";

import { Sheet } from "@/components/overlays/Sheet";

import { createSubjectType } from "../data/subjectTypeRepository";
import type { SubjectType } from "../model/subject";
import { SubjectTypeForm } from "./SubjectTypeForm";

interface AddTypeSheetProps {
  onAdded?: (subjectType: SubjectType) => void;
  onClose: () => void;
}

export function AddTypeSheet({ onAdded, onClose }: AddTypeSheetProps): ReactElement {
  return (
    <Sheet title="Add Type" onClose={onClose}>
      <SubjectTypeForm
        save={createSubjectType}
        onSaved={(subjectType) => {
          onAdded?.(subjectType);
          onClose();
        }}
      />
    </Sheet>
  );
}
