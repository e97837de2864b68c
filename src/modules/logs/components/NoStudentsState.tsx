import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";

export function NoStudentsState(): ReactElement {
  return (
    <EmptyState
      icon="person-add"
      title="No students yet"
      message="Add a student and a weekly schedule, then log whole days at once."
      action={{ label: "Add a student", onPress: () => router.navigate("/students/new") }}
    />
  );
}
