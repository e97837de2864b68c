import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { listSubjectGroups } from "../data/subjectCatalogRepository";
import type { SubjectGroup } from "../model/subjectCatalog";

export function useSubjectGroups(): UseQueryResult<SubjectGroup[]> {
  return useDatabaseQuery(["subjectGroups"], listSubjectGroups);
}
