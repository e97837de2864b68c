import type { ReactElement } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field } from "@/components/forms/Field";
import { toggleItem } from "@/lib/collections";
import type { Student } from "@/modules/students/model/student";

interface StudentsFieldProps {
  students: readonly Student[];
  studentIds: readonly string[];
  isMultiSelect: boolean;
  errorMessage?: string;
  onChange: (studentIds: string[]) => void;
}

export function StudentsField({
  students,
  studentIds,
  isMultiSelect,
  errorMessage,
  onChange,
}: StudentsFieldProps): ReactElement {
  const canSelectEveryone = isMultiSelect && students.length > 1;
  const isEveryoneSelected = students.every(({ id }) => studentIds.includes(id));

  return (
    <Field label={canSelectEveryone ? "Students" : "Student"} errorMessage={errorMessage}>
      <ChipGroup>
        {canSelectEveryone && (
          <Chip
            role="checkbox"
            label="Everyone"
            isSelected={isEveryoneSelected}
            onPress={() => onChange(isEveryoneSelected ? [] : students.map(({ id }) => id))}
          />
        )}
        {students.map(({ id, name }) => (
          <Chip
            key={id}
            role={isMultiSelect ? "checkbox" : "radio"}
            label={name}
            isSelected={studentIds.includes(id)}
            onPress={() => onChange(isMultiSelect ? toggleItem(studentIds, id) : [id])}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
