import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useGoBackOnDeletion } from "@/components/navigation/useGoBackOnDeletion";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { Screen } from "@/components/screens/Screen";

import { EditLogForm } from "../components/EditLogForm";
import { useLogWithOptions } from "../hooks/useLogWithOptions";

const TITLE = "Edit Log";

export function EditLogScreen(): ReactElement {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const logQuery = useLogWithOptions(logId);
  const { isDeleted, markDeleted } = useGoBackOnDeletion();

  if (isDeleted) return <Screen />;
  return (
    <QueryScreen title={TITLE} recordName="log" query={logQuery} isForm>
      {(data) => <EditLogForm title={TITLE} {...data} onDeleted={markDeleted} />}
    </QueryScreen>
  );
}
