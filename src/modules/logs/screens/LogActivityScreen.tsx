import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState, type EmptyStateProps } from "@/components/feedback/EmptyState";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { StackScreen } from "@/components/screens/StackScreen";
import { useToday } from "@/hooks/TodayProvider";
import { omitArchived } from "@/lib/omitArchived";
import { useSelectedStudentStore } from "@/modules/students/store/selectedStudentStore";

import { NewLogForm } from "../components/NewLogForm";
import { useLogOptions } from "../hooks/useLogOptions";
import { parseLogDateParam } from "../model/logDate";
import { buildNewLogValues } from "../model/logForm";
import type { LogOptions } from "../model/logOptions";

const TITLE = "Log Activity";

export function LogActivityScreen(): ReactElement {
  const { studentId, date } = useLocalSearchParams<{ studentId?: string; date?: string }>();
  const selectedStudentId = useSelectedStudentStore((state) => state.selectedStudentId);
  const today = useToday();
  const optionsQuery = useLogOptions();

  function renderContent(options: LogOptions): ReactElement {
    const setupPrompt = getSetupPrompt(options);
    if (setupPrompt) {
      return (
        <StackScreen title={TITLE} isModal>
          <EmptyState {...setupPrompt} />
        </StackScreen>
      );
    }

    const defaultValues = buildNewLogValues(
      options,
      [studentId, selectedStudentId],
      parseLogDateParam(date, today),
    );
    return <NewLogForm title={TITLE} options={options} defaultValues={defaultValues} />;
  }

  return (
    <QueryScreen title={TITLE} query={optionsQuery} isForm>
      {renderContent}
    </QueryScreen>
  );
}

/** Returns null once there is a student and a subject to choose. */
function getSetupPrompt({ students, subjects }: LogOptions): EmptyStateProps | null {
  if (omitArchived(students).length === 0) {
    return {
      icon: "people",
      title: "Who's learning?",
      message:
        students.length === 0
          ? "Add a student, then log their time here."
          : "Add a student, or restore an archived one on the Students tab.",
      action: { label: "Add a student", onPress: () => router.navigate("/students/new") },
    };
  }
  if (omitArchived(subjects).length === 0) {
    return {
      icon: "book",
      title: "What are you studying?",
      message:
        subjects.length === 0
          ? "Add a subject, such as Math or Reading, then log time for it here."
          : "Add a subject, or restore an archived one in Settings.",
      action: { label: "Add a subject", onPress: () => router.navigate("/subjects/new") },
    };
  }
  return null;
}
