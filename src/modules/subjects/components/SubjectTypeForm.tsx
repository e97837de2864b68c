import type { ReactElement } from "react";

import { ControlledTextField } from "@/components/forms/ControlledTextField";
import { SheetForm } from "@/components/forms/SheetForm";
import { useSaveForm } from "@/components/forms/useSaveForm";
import type { Transaction } from "@/database/database";

import { type SubjectType, type SubjectTypeInput, subjectTypeInputSchema } from "../model/subject";

interface SubjectTypeFormProps {
  subjectType?: SubjectType;
  save: (transaction: Transaction, input: SubjectTypeInput) => Promise<SubjectType>;
  onSaved: (subjectType: SubjectType) => void;
}

export function SubjectTypeForm({
  subjectType,
  save,
  onSaved,
}: SubjectTypeFormProps): ReactElement {
  const { form, status } = useSaveForm({
    schema: subjectTypeInputSchema,
    defaultValues: { name: subjectType?.name ?? "" },
    save,
    onSaved,
  });

  return (
    <SheetForm {...status}>
      <ControlledTextField
        control={form.control}
        name="name"
        label="Type name"
        placeholder="Such as Life Skills"
        hint="A type groups subjects and can have its own yearly goal."
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={status.onSubmit}
      />
    </SheetForm>
  );
}
