import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";

import { goBack } from "@/components/navigation/goBack";
import { QueryScreen } from "@/components/screens/QueryScreen";
import { Screen } from "@/components/screens/Screen";

import { EditLogForm } from "../components/EditLogForm";
import { useLogWithOptions } from "../hooks/useLogWithOptions";

const TITLE = "Edit Log";

export function EditLogScreen(): ReactElement {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const logQuery = useLogWithOptions(logId);
  // Not state of the form, which unmounts as soon as the reload finds no log.
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  if (isDeleted) return <Screen />;
  return (
    <QueryScreen title={TITLE} recordName="log" query={logQuery} isForm>
      {(data) => <EditLogForm title={TITLE} {...data} onDeleted={() => setIsDeleted(true)} />}
    </QueryScreen>
  );
}
