import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryScreen } from "@/components/screens/QueryScreen";

import { GoalsForm } from "../components/GoalsForm";
import { useGoalsEditorData } from "../hooks/useGoalsEditorData";

const TITLE = "Goals";

export function GoalsScreen(): ReactElement {
  const { schoolYearId, studentId } = useLocalSearchParams<{
    schoolYearId: string;
    studentId?: string;
  }>();
  const editorQuery = useGoalsEditorData(schoolYearId);

  return (
    <QueryScreen title={TITLE} recordName="school year" query={editorQuery} isForm>
      {(editorData) => (
        <GoalsForm
          {...editorData}
          title={TITLE}
          initialStudentId={editorData.students.find(({ id }) => id === studentId)?.id ?? null}
        />
      )}
    </QueryScreen>
  );
}
