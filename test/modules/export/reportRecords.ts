import type { Dataset } from "@/database/tables";
import type { ReportRequest } from "@/modules/export/model/report";

import {
  buildLog,
  buildSchoolYear,
  buildSubject,
  createSeed,
  ELECTIVE_TYPE_ID,
} from "../../support/seeds";
import { buildReportHtml, YEAR_RANGE } from "./reportSupport";

export const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

export function printReport(records: Partial<Dataset>, request?: Partial<ReportRequest>) {
  const seed = createSeed({
    schoolYears: [buildSchoolYear(YEAR_RANGE)],
    subjects: [buildSubject(), buildSubject({ name: "Art", typeId: ELECTIVE_TYPE_ID })],
    activityLogs: [buildLog()],
    ...records,
  });
  return buildReportHtml(seed, request);
}
