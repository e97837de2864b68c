import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadSubjectDetail } from "../data/subjectCatalogRepository";
import type { SubjectDetail } from "../model/subjectCatalog";

export function useSubjectDetail(subjectId: string): UseQueryResult<SubjectDetail | null> {
  return useDatabaseQuery(["subjectDetail", subjectId], (reader) =>
    loadSubjectDetail(reader, subjectId),
  );
}
