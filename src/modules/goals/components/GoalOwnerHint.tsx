import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Text } from "@/components/content/Text";
import type { Student } from "@/modules/students/model/student";

import type { GoalsControl } from "./goalsControl";

interface GoalOwnerHintProps {
  control: GoalsControl;
  students: readonly Student[];
  studentId: string | null;
}

/** Says whom the visible inputs apply to, and what a blank input means. */
export function GoalOwnerHint({ control, students, studentId }: GoalOwnerHintProps): ReactElement {
  const entries = useWatch({ control, name: "entries" });
  const student = students.find(({ id }) => id === studentId);
  if (student) {
    return (
      <Text variant="secondary">
        {`Only for ${student.name}. Leave a goal blank to use everyone's, or enter 0 for no goal.`}
      </Text>
    );
  }

  const overridingNames = students
    .filter(({ id }) => entries.some((entry) => entry.studentId === id && entry.text.trim() !== ""))
    .map(({ name }) => name);
  return (
    <Text variant="secondary">
      Fill in only the goals you need.
      {overridingNames.length > 0 && ` Different goals are set for ${overridingNames.join(", ")}.`}
    </Text>
  );
}
