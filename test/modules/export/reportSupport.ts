import { loadReport } from "@/modules/export/data/reportRepository";
import type { ReportRequest } from "@/modules/export/model/report";
import { renderReportHtml } from "@/modules/export/model/reportHtml/renderReportHtml";

import type { Seed } from "../../support/seeds";
import { createTestDatabase } from "../../support/testDatabase";

export const YEAR_RANGE = { startDate: "2026-08-01", endDate: "2027-06-30" };

export async function buildReportHtml(seed: Seed, request: Partial<ReportRequest> = {}) {
  const database = await createTestDatabase(seed);
  const report = await database.read((reader) =>
    loadReport(reader, {
      range: YEAR_RANGE,
      studentIds: ["ada"],
      quarterNumber: null,
      sections: ["summary", "attendance"],
      schoolName: "",
      parentName: "",
      preparedDate: "2027-01-07",
      ...request,
    }),
  );
  return renderReportHtml(report);
}

/** The inner HTML of each matching element. The report never nests these elements in themselves. */
export function listElements(html: string, tagPattern: string, className?: string) {
  const attributePattern = className ? ` class="${className}"` : "(?: [^>]*)?";
  const pattern = new RegExp(`<${tagPattern}${attributePattern}>(.*?)</${tagPattern}>`, "gs");
  return [...html.matchAll(pattern)].map(([, innerHtml = ""]) => innerHtml);
}

export function readText(html: string) {
  return html
    .replace(/<head>.*<\/head>|<[^>]*>/gs, " ")
    .replace(/\s+/g, " ")
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .trim();
}

/** The cell texts of every row of the tables that have className, including header rows. */
export function readRows(html: string, className: string) {
  return listElements(html, "table", className)
    .flatMap((table) => listElements(table, "tr"))
    .map((row) => listElements(row, "t[hd]").map(readText));
}
