import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { ControlledTextField } from "@/components/forms/ControlledTextField";
import { Field } from "@/components/forms/Field";
import { SheetForm } from "@/components/forms/SheetForm";
import { omitArchived } from "@/lib/omitArchived";
import type { Subject } from "@/modules/subjects/model/subject";

import { type SubjectChoice, subjectChoiceSchema } from "../model/importChoices";
import type { PlannedSubject } from "../model/plan/matchSubjects";

interface SubjectChoiceFormProps {
  subject: PlannedSubject | undefined;
  existingSubjects: readonly Subject[];
  typeNames: readonly string[];
  onSubmit: (choice: SubjectChoice) => void;
}

/** The form describes a new subject; one tap chooses an existing one. */
export function SubjectChoiceForm({
  subject,
  existingSubjects,
  typeNames,
  onSubmit,
}: SubjectChoiceFormProps): ReactElement {
  const { control, handleSubmit } = useForm<SubjectChoice>({
    resolver: zodResolver(subjectChoiceSchema),
    defaultValues: {
      name: subject?.existingSubject ? "" : subject?.name,
      typeName: subject?.typeName,
    },
  });
  const { field } = useController({ control, name: "typeName" });
  const { isDirty } = useFormState({ control });
  const activeSubjects = omitArchived(existingSubjects);

  return (
    <SheetForm
      submitLabel="Done"
      hasUnsavedChanges={isDirty}
      onSubmit={() => void handleSubmit((values) => onSubmit(values))()}
    >
      {activeSubjects.length > 0 && (
        <Field label="One of your subjects">
          <ChipGroup>
            {activeSubjects.map(({ id, name, typeName, displayName, color }) => (
              <Chip
                key={id}
                role="radio"
                label={displayName}
                accentColor={color}
                isSelected={id === subject?.existingSubject?.id}
                onPress={() => onSubmit({ name, typeName })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <ControlledTextField
        control={control}
        name="name"
        label={activeSubjects.length > 0 ? "Or a new subject's name" : "New subject's name"}
        autoCapitalize="words"
      />
      <Field label="Type">
        <ChipGroup>
          {typeNames.map((typeName) => (
            <Chip
              key={typeName}
              role="radio"
              label={typeName}
              isSelected={typeName === field.value}
              onPress={() => field.onChange(typeName)}
            />
          ))}
        </ChipGroup>
      </Field>
    </SheetForm>
  );
}
