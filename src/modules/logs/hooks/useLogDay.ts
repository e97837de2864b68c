import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import type { LocalDate } from "@/lib/localDate";

import { loadLogDay } from "../data/logDayRepository";
import type { LogDay } from "../model/logDay";

export function useLogDay(
  studentId: string | null,
  date: LocalDate,
): UseQueryResult<LogDay | null> {
  return useDatabaseQuery(
    ["logDay", studentId, date],
    (reader) => loadLogDay(reader, studentId, date),
    { isPreviousDataKept: true, isReloadDelayed: true },
  );
}
