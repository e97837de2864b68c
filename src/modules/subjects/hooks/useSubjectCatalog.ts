import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadSubjectCatalog } from "../data/subjectCatalogRepository";
import type { SubjectCatalog } from "../model/subjectCatalog";

export function useSubjectCatalog(): UseQueryResult<SubjectCatalog> {
  return useDatabaseQuery(["subjectCatalog"], loadSubjectCatalog);
}
