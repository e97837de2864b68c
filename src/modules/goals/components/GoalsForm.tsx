import { type ReactElement, useState } from "react";

import { showToast } from "@/components/feedback/toast";
import { useSaveForm } from "@/components/forms/useSaveForm";
import { FormScreen } from "@/components/screens/FormScreen";
import { omitArchived } from "@/lib/omitArchived";
import { StudentSelector } from "@/modules/students/components/StudentSelector";

import { replaceGoals } from "../data/goalRepository";
import type { GoalsEditorData } from "../data/goalsEditorRepository";
import {
  buildGoalsFormValues,
  findInvalidEntry,
  goalsFormSchema,
  isOptionalScope,
} from "../model/goalsForm";
import { GoalCard } from "./GoalCard";
import { GoalOwnerHint } from "./GoalOwnerHint";
import { MoreGoals } from "./MoreGoals";

interface GoalsFormProps extends GoalsEditorData {
  title: string;
  /** Null opens the defaults. */
  initialStudentId: string | null;
}

/** Holds the entries of every student in one form, and shows those of the selected one. */
export function GoalsForm({
  title,
  schoolYear,
  goals,
  students,
  subjectTypes,
  initialStudentId,
}: GoalsFormProps): ReactElement {
  const { minimumDayMinutes } = schoolYear;
  const [studentId, setStudentId] = useState(initialStudentId);
  const { form, status } = useSaveForm({
    schema: goalsFormSchema,
    defaultValues: buildGoalsFormValues(
      { goals, minimumDayMinutes },
      students.map(({ id }) => id),
      subjectTypes,
    ),
    save: (transaction, yearGoals) => replaceGoals(transaction, schoolYear.id, yearGoals),
    onSaved: () => showToast("Goals saved"),
  });
  const selectableStudents = omitArchived(students, initialStudentId);

  function submitForm(): void {
    // The error may belong to a student whose inputs are hidden.
    const invalidEntry = findInvalidEntry(form.getValues("entries"));
    if (invalidEntry) setStudentId(invalidEntry.studentId);
    status.onSubmit();
  }

  return (
    <FormScreen title={title} subtitle={schoolYear.name} {...status} onSubmit={submitForm}>
      {selectableStudents.length > 0 && (
        <StudentSelector
          students={selectableStudents}
          studentId={studentId}
          allLabel="Everyone"
          onChange={setStudentId}
        />
      )}
      <GoalOwnerHint control={form.control} students={selectableStudents} studentId={studentId} />
      <GoalCard
        control={form.control}
        studentId={studentId}
        metric="minutes"
        icon="flag"
        title="Hours for the year"
      />
      <MoreGoals
        control={form.control}
        studentId={studentId}
        isInitiallyExpanded={goals.some(isOptionalScope) || minimumDayMinutes !== null}
      />
    </FormScreen>
  );
}
