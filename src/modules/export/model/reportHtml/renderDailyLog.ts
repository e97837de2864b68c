import dayjs from "dayjs";

import { groupBy } from "@/lib/collections";

import type { ExportLog } from "../exportLog";
import type { ReportDay, StudentReport } from "../report";
import { html, type Markup } from "./markup";
import { formatTableMinutes, renderHeaderRow } from "./tableMarkup";

export function renderDailyLog({ studentName, period, logs }: StudentReport): Markup {
  const logsByDate = groupBy(logs, (log) => log.date);
  // The header row repeats on each page, so it identifies the student on a loose sheet.
  const labels = [
    "Date",
    "Subject",
    `Notes for ${studentName}`,
    "Time",
    "Day total",
    "Running total",
  ];

  let runningMinutes = 0;
  const dayMarkups = period.days.map((day) => {
    runningMinutes += day.totalMinutes;
    return renderDay(day, logsByDate.get(day.date) ?? [], runningMinutes);
  });
  return html`<table class="entries">
    <thead>
      ${renderHeaderRow(labels)}
    </thead>
    ${dayMarkups}
  </table>`;
}

/** The first row has the date, and the last row has the totals. */
function renderDay(day: ReportDay, logs: readonly ExportLog[], runningMinutes: number): Markup {
  const rows = logs.map(({ subject, isAway, note, durationMinutes }, index) => {
    const isLastRow = index === logs.length - 1;
    return html`<tr>
      <th>${index === 0 && dayjs(day.date).format("ddd, MMM D, YYYY")}</th>
      <td>${subject.displayName}${isAway && " (away)"}</td>
      <td class="note">${note}</td>
      <td>${formatTableMinutes(durationMinutes)}</td>
      <td>${isLastRow && formatTableMinutes(day.totalMinutes)}</td>
      <td>${isLastRow && formatTableMinutes(runningMinutes)}</td>
    </tr>`;
  });
  return html`<tbody>
    ${rows}
  </tbody>`;
}
