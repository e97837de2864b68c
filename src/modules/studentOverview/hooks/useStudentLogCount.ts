import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { countStudentLogs } from "../data/studentDetailRepository";

/** Separate from useStudentDetail, because its time grows with every year of logs. */
export function useStudentLogCount(studentId: string): UseQueryResult<number> {
  return useDatabaseQuery(["studentLogCount", studentId], (reader) =>
    countStudentLogs(reader, studentId),
  );
}
