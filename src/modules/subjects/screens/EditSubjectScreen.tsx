import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGoBackOnDeletion } from "@/components/navigation/useGoBackOnDeletion";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { Screen } from "@/components/screens/Screen";

import { EditSubjectForm } from "../components/EditSubjectForm";
import { useSubjectDetail } from "../hooks/useSubjectDetail";

const TITLE = "Edit Subject";

export function EditSubjectScreen(): ReactElement {
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const detailQuery = useSubjectDetail(subjectId);
  const { isDeleted, markDeleted } = useGoBackOnDeletion();

  if (isDeleted) return <Screen />;
  return (
    <QueryScreen title={TITLE} recordName="subject" query={detailQuery} isForm>
      {(detail) => <EditSubjectForm title={TITLE} detail={detail} onDeleted={markDeleted} />}
    </QueryScreen>
  );
}
