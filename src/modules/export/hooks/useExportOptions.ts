import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadExportOptions } from "../data/exportScreenRepository";
import type { ExportOptions } from "../model/exportPeriod";

/** Resolves to null when studentId is given and no student has it. */
export function useExportOptions(studentId?: string): UseQueryResult<ExportOptions | null> {
  return useDatabaseQuery(["exportOptions", studentId], async (reader) => {
    const options = await loadExportOptions(reader);
    return !studentId || options.students.some(({ id }) => id === studentId) ? options : null;
  });
}
