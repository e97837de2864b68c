import dayjs from "dayjs";

import { formatDateRange } from "@/lib/dateFormat";
import { formatDuration } from "@/lib/duration";
import { formatNumber } from "@/lib/numberFormat";
import { getScopeKey, listScopes } from "@/modules/goals/model/goal";
import { sumTypeMinutes } from "@/modules/progress/model/totals";

import type { RangeTotals, ReportContext, StudentReport } from "../report";
import { describeSchoolDayRule } from "./describeSchoolDayRule";
import { html, type Markup } from "./markup";
import { renderSubjectTables } from "./renderSubjectTables";
import { formatTableMinutes, renderRow, renderTable } from "./tableMarkup";

export function renderSummary(studentReport: StudentReport, context: ReportContext): Markup {
  const { period, yearToDate, goals } = studentReport;
  const figures = yearToDate
    ? [
        renderFigures(period, "Hours, this period", "School days, this period"),
        renderFigures(yearToDate, "Hours, year to date", "School days, year to date"),
      ]
    : renderFigures(period, "Total hours", "School days");

  return html`<div class="figures">${figures}</div>
    <h3>Hours by subject</h3>
    <div class="subject-tables">${renderSubjectTables(studentReport, context)}</div>
    <div class="panels">
      ${renderMonthPanel(studentReport, context)}
      ${goals.length > 0 && renderGoalPanel(studentReport, context)}
    </div>
    <p class="footnote">
      Times are hours:minutes. ${describeSchoolDayRule(context)}
      ${yearToDate && `Year to date is ${formatDateRange(yearToDate.range)}.`}
    </p>`;
}

function renderFigures(totals: RangeTotals, hoursLabel: string, daysLabel: string): Markup {
  return html`<p><strong>${formatDuration(totals.totalMinutes)}</strong> ${hoursLabel}</p>
    <p><strong>${formatNumber(totals.schoolDayCount)}</strong> ${daysLabel}</p>`;
}

function renderMonthPanel({ period, months }: StudentReport, context: ReportContext): Markup {
  const loggedTypes = context.subjectTypes.filter(
    ({ id }) => sumTypeMinutes(period.subjectTotals, id) > 0,
  );
  const columnTypeIds = [...loggedTypes.map(({ id }) => id), null];

  function formatCells({ subjectTotals }: RangeTotals): string[] {
    return columnTypeIds.map((typeId) => formatTableMinutes(sumTypeMinutes(subjectTotals, typeId)));
  }

  const labels = ["Month", ...loggedTypes.map(({ name }) => name), "Total"];
  const rows = months.map((month) =>
    renderRow(dayjs(month.range.startDate).format("MMM YYYY"), formatCells(month)),
  );
  return html`<div>
    <h3>Hours by month</h3>
    ${renderTable("months", labels, [rows, renderRow("Total", formatCells(period), "total")])}
  </div>`;
}

function renderGoalPanel({ goals, yearToDate }: StudentReport, context: ReportContext): Markup {
  const rows = listScopes(context.subjectTypes).map((scope) => {
    const goal = goals.find((candidate) => getScopeKey(candidate) === getScopeKey(scope));
    if (!goal) return null;
    const formatValue = goal.metric === "schoolDays" ? formatNumber : formatTableMinutes;
    const cells = [
      formatValue(goal.loggedValue),
      formatValue(goal.targetValue),
      `${goal.percent}%`,
    ];
    return renderRow(scope.label, cells);
  });
  const labels = ["Goal", yearToDate ? "Year to date" : "Logged", "Target", "Progress"];

  return html`<div>
    <h3>Goals for the year</h3>
    ${renderTable("goals", labels, rows)}
  </div>`;
}
