import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadSettingsSummary, type SettingsSummary } from "../data/settingsSummaryRepository";

export function useSettingsSummary(): UseQueryResult<SettingsSummary> {
  return useDatabaseQuery(["settingsSummary"], loadSettingsSummary);
}
