import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";
import { useToday } from "@/hooks/TodayProvider";
import { yieldToEventLoop } from "@/lib/yieldToEventLoop";

import { loadImportPreview } from "../data/importPlanRepository";
import type { ImportChoices } from "../model/importChoices";
import type { ImportPreview } from "../model/importPreview";
import type { SpreadsheetFile } from "./useSpreadsheetPicker";

export function useImportPreview(
  { id, table }: SpreadsheetFile,
  choices: ImportChoices,
): UseQueryResult<ImportPreview> {
  const today = useToday();
  return useDatabaseQuery(
    // isSchoolYearAdded affects only the write, so switching it does not read the file again.
    ["importPreview", id, { ...choices, isSchoolYearAdded: null }, today],
    async (reader) => {
      await yieldToEventLoop();
      return loadImportPreview(reader, { table, choices, today });
    },
    { isPreviousDataKept: true },
  );
}
