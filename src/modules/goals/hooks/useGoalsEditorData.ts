import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { type GoalsEditorData, loadGoalsEditorData } from "../data/goalsEditorRepository";

export function useGoalsEditorData(schoolYearId: string): UseQueryResult<GoalsEditorData | null> {
  return useDatabaseQuery(["goalsEditor", schoolYearId], (reader) =>
    loadGoalsEditorData(reader, schoolYearId),
  );
}
