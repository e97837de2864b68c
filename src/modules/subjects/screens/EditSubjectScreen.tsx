import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { goBack } from "@/components/navigation/goBack";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { Screen } from "@/components/screens/Screen";

import { EditSubjectForm } from "../components/EditSubjectForm";
import { useSubjectDetail } from "../hooks/useSubjectCatalog";

const TITLE = "Edit Subject";

export function EditSubjectScreen(): ReactElement {
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const detailQuery = useSubjectDetail(subjectId);
  const [isDeleted, setIsDeleted] = useState(false);

  // Runs after the form has unmounted, so its unsaved-changes guard cannot block the navigation.
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  if (isDeleted) return <Screen />;
  return (
    <QueryScreen title={TITLE} recordName="subject" query={detailQuery} isForm>
      {(detail) => (
        <EditSubjectForm title={TITLE} detail={detail} onDeleted={() => setIsDeleted(true)} />
      )}
    </QueryScreen>
  );
}
