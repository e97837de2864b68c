import type { ReactElement } from "react";

import { IconTile } from "@/components/content/IconTile";
import { Row } from "@/components/rows/Row";
import { formatDuration } from "@/lib/duration";
import { formatGradeLevel } from "@/lib/gradeLevel";
import { StudentAvatar } from "@/modules/students/components/StudentAvatar";

import { UNNAMED } from "../model/entries/entry";
import type { ImportChoices } from "../model/importChoices";
import type { PreviewStudent } from "../model/importPreview";
import { ExpandableRowGroup } from "./ExpandableRowGroup";
import { MissingNameRow } from "./MissingNameRow";

interface StudentListProps {
  students: readonly PreviewStudent[];
  choices: ImportChoices["students"];
  onEdit: (key: string) => void;
}

/** Hours per student. A new or already changed student can be edited. */
export function StudentList({ students, choices, onEdit }: StudentListProps): ReactElement {
  const editedKeys = new Set([UNNAMED, ...choices.map(({ key }) => key)]);

  function renderRow(student: PreviewStudent): ReactElement {
    const { key, name, existingStudent, totalMinutes } = student;
    if (name === UNNAMED) {
      return <MissingNameRow key={key} choiceName="student" onPress={() => onEdit(key)} />;
    }
    return (
      <Row
        key={key}
        leading={
          existingStudent ? (
            <StudentAvatar student={existingStudent} />
          ) : (
            <IconTile icon="person-add" />
          )
        }
        title={name}
        subtitle={describeStudent(student, editedKeys.has(key))}
        value={formatDuration(totalMinutes)}
        onPress={!existingStudent || editedKeys.has(key) ? () => onEdit(key) : undefined}
      />
    );
  }

  return (
    <ExpandableRowGroup
      label="Students"
      items={students.filter(({ key, totalMinutes }) => totalMinutes > 0 || editedKeys.has(key))}
      renderRow={renderRow}
    />
  );
}

function describeStudent(
  { key, name, gradeLevel, existingStudent }: PreviewStudent,
  isEdited: boolean,
): string {
  const isGradeUnknown = !existingStudent && !isEdited && gradeLevel === "Other";
  const parts = [
    !existingStudent && "New",
    existingStudent?.isArchived && "Archived",
    isGradeUnknown ? "Add a grade" : formatGradeLevel(gradeLevel),
    key !== UNNAMED && key !== name && `“${key}” in the file`,
  ];
  return parts.filter(Boolean).join(" · ");
}
