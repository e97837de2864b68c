import type { ReactElement } from "react";

import { Sheet } from "@/components/overlays/Sheet";

import { UNNAMED } from "../model/entries/entry";
import { type ImportChoices, replaceByKey } from "../model/importChoices";
import type { ImportPreview } from "../model/importPreview";
import { MISSING_NAME_PROMPTS } from "../model/plan/findImportBlocker";
import { ColumnsSheet } from "./ColumnsSheet";
import { StudentChoiceForm } from "./StudentChoiceForm";
import { SubjectChoiceForm } from "./SubjectChoiceForm";

export type ChoiceTarget =
  | { choiceName: "columns" }
  | { choiceName: "student" | "subject"; key: string };

interface ChoiceSheetProps {
  target: ChoiceTarget;
  preview: ImportPreview;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
  onClose: () => void;
}

/** The sheet that edits the columns, one student or one subject. */
export function ChoiceSheet({
  target,
  preview,
  choices,
  onChange,
  onClose,
}: ChoiceSheetProps): ReactElement {
  function applyChanges(changes: Partial<ImportChoices>): void {
    onChange(changes);
    onClose();
  }

  if (target.choiceName === "columns") {
    return (
      <ColumnsSheet
        columns={preview.columns}
        roles={choices.roles ?? preview.roles}
        onChange={(roles) => onChange({ roles })}
        onClose={onClose}
      />
    );
  }

  const { choiceName, key } = target;
  return (
    <Sheet
      title={key === UNNAMED ? MISSING_NAME_PROMPTS[choiceName] : `Change ${choiceName}`}
      onClose={onClose}
    >
      {choiceName === "student" ? (
        <StudentChoiceForm
          student={preview.students.find((student) => student.key === key)}
          existingStudents={preview.family.students}
          onSubmit={(choice) =>
            applyChanges({ students: replaceByKey(choices.students, { ...choice, key }) })
          }
        />
      ) : (
        <SubjectChoiceForm
          subject={preview.subjects.find((subject) => subject.key === key)}
          existingSubjects={preview.family.subjects}
          typeNames={preview.typeNames}
          onSubmit={(choice) =>
            applyChanges({ subjects: replaceByKey(choices.subjects, { ...choice, key }) })
          }
        />
      )}
    </Sheet>
  );
}
