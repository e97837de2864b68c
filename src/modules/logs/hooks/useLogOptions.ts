import type { UseQueryResult } from "@tanstack/react-query";

import { useDatabaseQuery } from "@/database/useDatabaseQuery";

import { loadLogOptions } from "../data/logOptionsRepository";
import type { LogOptions } from "../model/logOptions";

export function useLogOptions(): UseQueryResult<LogOptions> {
  return useDatabaseQuery(["logOptions"], loadLogOptions);
}
