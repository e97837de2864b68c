import type { ReactElement } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field } from "@/components/forms/Field";
import { toggleItem } from "@/lib/collections";
import type { Student } from "@/modules/students/model/student";

interface ExportStudentsFieldProps {
  students: readonly Student[];
  /** An empty array is "All". */
  studentIds: readonly string[];
  onChange: (studentIds: string[]) => void;
}

export function ExportStudentsField({
  students,
  studentIds,
  onChange,
}: ExportStudentsFieldProps): ReactElement {
  return (
    <Field label="Students">
      <ChipGroup>
        <Chip
          role="checkbox"
          label="All"
          accessibleName="All students"
          isSelected={studentIds.length === 0}
          onPress={() => onChange([])}
        />
        {students.map(({ id, name, isArchived }) => (
          <Chip
            key={id}
            role="checkbox"
            label={isArchived ? `${name} (archived)` : name}
            isSelected={studentIds.includes(id)}
            onPress={() => onChange(toggleItem(studentIds, id))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
