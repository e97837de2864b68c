import type { ReactElement } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";

import type { Student } from "../model/student";

interface StudentSelectorProps {
  students: readonly Student[];
  /** Null selects the first chip, which stands for all students. */
  studentId: string | null;
  allLabel: string;
  isScrollable?: boolean;
  onChange: (studentId: string | null) => void;
}

/** A single choice between all students and one student. */
export function StudentSelector({
  students,
  studentId,
  allLabel,
  isScrollable,
  onChange,
}: StudentSelectorProps): ReactElement {
  return (
    <ChipGroup isScrollable={isScrollable}>
      <Chip
        role="radio"
        label={allLabel}
        isSelected={studentId === null}
        onPress={() => onChange(null)}
      />
      {students.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === studentId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipGroup>
  );
}
