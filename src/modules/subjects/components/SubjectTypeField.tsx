import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { Field } from "@/components/forms/Field";

import type { SubjectInput, SubjectType } from "../model/subject";
import { AddTypeSheet } from "./AddTypeSheet";

interface SubjectTypeFieldProps {
  control: Control<SubjectInput>;
  subjectTypes: readonly SubjectType[];
  hint?: string;
  /** Called when the user selects or adds a type. */
  onSelect?: () => void;
}

/** A single choice of type. A type added through the New chip becomes the selection. */
export function SubjectTypeField({
  control,
  subjectTypes,
  hint,
  onSelect,
}: SubjectTypeFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "typeId" });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectType({ id }: SubjectType): void {
    field.onChange(id);
    onSelect?.();
  }

  return (
    <Field label="Type" hint={hint} errorMessage={fieldState.error?.message}>
      <ChipGroup>
        {subjectTypes.map((subjectType) => (
          <Chip
            key={subjectType.id}
            role="radio"
            label={subjectType.name}
            isSelected={subjectType.id === field.value}
            onPress={() => selectType(subjectType)}
          />
        ))}
        <Chip role="button" label="New type" icon="add" onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      {isSheetOpen && <AddTypeSheet onAdded={selectType} onClose={() => setIsSheetOpen(false)} />}
    </Field>
  );
}
