import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { ControlledTextField } from "@/components/forms/ControlledTextField";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { FormScreen } from "@/components/screens/FormScreen";
import type { Transaction } from "@/database/database";

import { type Student, type StudentInput, studentInputSchema } from "../model/student";
import { GradeField } from "./GradeField";

interface StudentFormProps {
  title: string;
  student?: Student;
  save: (transaction: Transaction, input: StudentInput) => Promise<unknown>;
}

export function StudentForm({ title, student, save }: StudentFormProps): ReactElement {
  const { form, status } = useSaveForm({
    schema: studentInputSchema,
    defaultValues: { name: student?.name ?? "", gradeLevel: student?.gradeLevel },
    save,
  });
  const grade = useController({ control: form.control, name: "gradeLevel" });

  return (
    <FormScreen title={title} {...status}>
      <ControlledTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Your student's name"
        hint="As it should appear on records."
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!student}
      />
      <GradeField
        value={grade.field.value}
        hint={student && "Earlier school years keep the grade they had."}
        errorMessage={grade.fieldState.error?.message}
        onChange={grade.field.onChange}
      />
    </FormScreen>
  );
}
