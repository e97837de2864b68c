import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadLogOptions } from "../data/logOptionsRepository";
import { findLog } from "../data/logRepository";
import type { ActivityLog } from "../model/activityLog";
import type { LogOptions } from "../model/logOptions";

export interface LogWithOptions {
  log: ActivityLog;
  options: LogOptions;
}

export function useLogWithOptions(logId: string): UseQueryResult<LogWithOptions | null> {
  return useDatabaseQuery(["logWithOptions", logId], async (reader) => {
    const log = await findLog(reader, logId);
    return log && { log, options: await loadLogOptions(reader) };
  });
}
