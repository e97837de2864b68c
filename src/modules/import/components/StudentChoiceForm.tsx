import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm, useFormState } from "react-hook-form";

import { Chip } from "@/components/controls/Chip";
import { ChipGroup } from "@/components/controls/ChipGroup";
import { ControlledTextField } from "@/components/forms/ControlledTextField";
import { Field } from "@/components/forms/Field";
import { SheetForm } from "@/components/forms/SheetForm";
import { omitArchived } from "@/lib/omitArchived";
import { GradeField } from "@/modules/students/components/GradeField";
import {
  type Student,
  type StudentInput,
  studentInputSchema,
} from "@/modules/students/model/student";

import type { PlannedStudent } from "../model/plan/matchStudents";

interface StudentChoiceFormProps {
  student: PlannedStudent | undefined;
  existingStudents: readonly Student[];
  onSubmit: (choice: StudentInput) => void;
}

/** One tap chooses an existing student; the form describes a new one. */
export function StudentChoiceForm({
  student,
  existingStudents,
  onSubmit,
}: StudentChoiceFormProps): ReactElement {
  const newStudent = student?.existingStudent ? undefined : student;
  const { control, handleSubmit } = useForm<StudentInput>({
    resolver: zodResolver(studentInputSchema),
    defaultValues: {
      name: newStudent?.name ?? "",
      gradeLevel: newStudent?.name ? newStudent.gradeLevel : undefined,
    },
  });
  const { field, fieldState } = useController({ control, name: "gradeLevel" });
  const { isDirty } = useFormState({ control });
  const activeStudents = omitArchived(existingStudents);

  return (
    <SheetForm
      submitLabel="Done"
      hasUnsavedChanges={isDirty}
      onSubmit={() => void handleSubmit((values) => onSubmit(values))()}
    >
      {activeStudents.length > 0 && (
        <Field label="One of your students">
          <ChipGroup>
            {activeStudents.map(({ id, name, gradeLevel }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === student?.existingStudent?.id}
                onPress={() => onSubmit({ name, gradeLevel })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <ControlledTextField
        control={control}
        name="name"
        label={activeStudents.length > 0 ? "Or a new student's name" : "New student's name"}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <GradeField
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
    </SheetForm>
  );
}
