import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryScreen } from "@/components/screens/QueryScreen";

import { AddSubjectForm } from "../components/AddSubjectForm";
import { useSubjectCatalog } from "../hooks/useSubjectCatalog";

const TITLE = "Add Subject";

export function AddSubjectScreen(): ReactElement {
  const { typeId } = useLocalSearchParams<{ typeId?: string }>();
  const catalogQuery = useSubjectCatalog();

  return (
    <QueryScreen title={TITLE} query={catalogQuery} isForm>
      {(catalog) => <AddSubjectForm title={TITLE} catalog={catalog} requestedTypeId={typeId} />}
    </QueryScreen>
  );
}
