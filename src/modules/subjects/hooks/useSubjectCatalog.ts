import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import {
  listSubjectGroups,
  loadSubjectCatalog,
  loadSubjectDetail,
} from "../data/subjectCatalogRepository";
import type { SubjectCatalog, SubjectDetail, SubjectGroup } from "../model/subjectCatalog";

export function useSubjectCatalog(): UseQueryResult<SubjectCatalog> {
  return useDatabaseQuery(["subjectCatalog"], loadSubjectCatalog);
}

export function useSubjectDetail(subjectId: string): UseQueryResult<SubjectDetail | null> {
  return useDatabaseQuery(["subjectDetail", subjectId], (reader) =>
    loadSubjectDetail(reader, subjectId),
  );
}

export function useSubjectGroups(): UseQueryResult<SubjectGroup[]> {
  return useDatabaseQuery(["subjectGroups"], listSubjectGroups);
}
