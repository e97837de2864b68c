import { type SubjectTotal, sumTypeMinutes } from "@/modules/progress/model/totals";

import type { ReportContext, StudentReport } from "../report";
import type { Markup } from "./markup";
import { formatTableMinutes, renderRow, renderTable } from "./tableMarkup";

/** With more rows than this, one full-width table would push the signature to a second page. */
const MAXIMUM_SINGLE_TABLE_ROW_COUNT = 18;

/** Hours per type and subject: one table, or two halves to print side by side. */
export function renderSubjectTables(
  { period, yearToDate }: StudentReport,
  { subjectTypes, subjects }: ReportContext,
): Markup[] {
  const hasAwayLogs = period.subjectTotals.some((total) => total.homeMinutes < total.totalMinutes);
  const labels = [
    "Type and subject",
    ...(hasAwayLogs ? ["At home", "Away"] : []),
    ...(yearToDate ? ["This period", "Year to date"] : ["Total"]),
  ];

  function formatCells(isIncluded: (total: SubjectTotal) => boolean): string[] {
    const periodTotals = period.subjectTotals.filter(isIncluded);
    const totalMinutes = sumTypeMinutes(periodTotals, null);
    const homeMinutes = sumTypeMinutes(periodTotals, null, "homeMinutes");
    return [
      ...(hasAwayLogs ? [homeMinutes, totalMinutes - homeMinutes] : []),
      totalMinutes,
      ...(yearToDate ? [sumTypeMinutes(yearToDate.subjectTotals.filter(isIncluded), null)] : []),
    ].map(formatTableMinutes);
  }

  // A subject logged only before the period needs a row, or the year-to-date column would not add up.
  const loggedSubjectIds = new Set(
    (yearToDate ?? period).subjectTotals.map((total) => total.subjectId),
  );
  const rows: Markup[] = [];
  for (const type of subjectTypes) {
    const typeSubjects = subjects.filter(
      ({ id, typeId }) => typeId === type.id && loggedSubjectIds.has(id),
    );
    if (typeSubjects.length === 0) continue;

    const typeCells = formatCells(({ typeId }) => typeId === type.id);
    rows.push(renderRow(type.name, typeCells, "type"));
    for (const subject of typeSubjects) {
      const subjectCells = formatCells(({ subjectId }) => subjectId === subject.id);
      rows.push(renderRow(subject.name, subjectCells, "subject"));
    }
  }
  const totalCells = formatCells(() => true);
  rows.push(renderRow("Total", totalCells, "total"));

  return splitRows(rows).map((tableRows) => renderTable("subjects", labels, tableRows));
}

function splitRows(rows: Markup[]): Markup[][] {
  if (rows.length <= MAXIMUM_SINGLE_TABLE_ROW_COUNT) return [rows];
  const middleIndex = Math.ceil(rows.length / 2);
  return [rows.slice(0, middleIndex), rows.slice(middleIndex)];
}
