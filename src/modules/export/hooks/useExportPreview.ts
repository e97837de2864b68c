import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadExportPreview } from "../data/exportScreenRepository";
import type { ExportSelection } from "../model/exportLog";
import type { ExportFormat } from "../model/exportPeriod";
import type { ExportPreview } from "../model/exportPreview";

export function useExportPreview(
  format: ExportFormat,
  selection: ExportSelection,
): UseQueryResult<ExportPreview> {
  return useDatabaseQuery(
    ["exportPreview", format, selection],
    (reader) => loadExportPreview(reader, format, selection),
    { isPreviousDataKept: true },
  );
}
