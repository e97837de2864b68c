import type { ReactElement } from "react";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field, type FieldProps } from "@/components/forms/Field";
import { formatGradeLevel, GRADE_LEVELS, type GradeLevel } from "@/lib/gradeLevel";

interface GradeFieldProps extends Partial<FieldProps> {
  value: GradeLevel | undefined;
  onChange: (gradeLevel: GradeLevel) => void;
}

export function GradeField({ value, onChange, ...fieldProps }: GradeFieldProps): ReactElement {
  return (
    <Field label="Grade" {...fieldProps}>
      <ChipGroup>
        {GRADE_LEVELS.map((gradeLevel) => (
          <Chip
            key={gradeLevel}
            role="radio"
            label={gradeLevel}
            accessibleName={formatGradeLevel(gradeLevel)}
            isSelected={gradeLevel === value}
            onPress={() => onChange(gradeLevel)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
