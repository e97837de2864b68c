import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { useToday } from "@/hooks/TodayProvider";

import { loadStudentDetail } from "../data/studentDetailRepository";
import type { StudentDetail } from "../model/studentDetail";

export function useStudentDetail(studentId: string): UseQueryResult<StudentDetail | null> {
  const today = useToday();
  return useDatabaseQuery(
    ["studentDetail", studentId, today],
    (reader) => loadStudentDetail(reader, studentId, today),
    { isPreviousDataKept: true },
  );
}
