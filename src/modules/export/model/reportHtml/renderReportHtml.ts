import { formatDate, formatDateRange } from "@/lib/dateFormat";

import {
  type Report,
  REPORT_SECTIONS,
  type ReportContext,
  type ReportSection,
  type StudentReport,
} from "../report";
import { choosePageDensity } from "./choosePageDensity";
import { html, type Markup } from "./markup";
import { renderAttendance } from "./renderAttendance";
import { renderDailyLog } from "./renderDailyLog";
import { renderMaterial } from "./renderMaterial";
import { renderSummary } from "./renderSummary";
import { REPORT_STYLES } from "./reportStyles";

const SECTION_TEMPLATES: Record<
  ReportSection,
  { title: string; render: (studentReport: StudentReport, context: ReportContext) => Markup }
> = {
  summary: { title: "Record of Instruction", render: renderSummary },
  attendance: { title: "Attendance Record", render: renderAttendance },
  material: { title: "Material Covered", render: renderMaterial },
  dailyLog: { title: "Daily Log", render: renderDailyLog },
};

/** A complete document with no script and no external resource. */
export function renderReportHtml(report: Report): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>School report, ${formatDateRange(report.range)}</title>
        ${{ source: `<style>${REPORT_STYLES}</style>` }}
      </head>
      <body>
        ${report.studentReports.map((studentReport) => renderStudent(studentReport, report))}
      </body>
    </html>`.source;
}

/** The first section has the letterhead and the signature lines, whichever section that is. */
function renderStudent(studentReport: StudentReport, context: ReportContext): Markup {
  const sections = REPORT_SECTIONS.filter((section) => context.sections.includes(section));

  const sectionMarkups = sections.map((section, index) => {
    const { title, render } = SECTION_TEMPLATES[section];
    const renderHeader = index === 0 ? renderLetterhead : renderSectionHeader;
    return html`<section class="${section}">
      ${renderHeader(title, studentReport, context)} ${render(studentReport, context)}
      ${index === 0 && renderSignatureLines(context)}
    </section>`;
  });
  return html`<article class="${choosePageDensity(studentReport)}">${sectionMarkups}</article>`;
}

function renderLetterhead(
  title: string,
  { studentName, gradeText }: StudentReport,
  { schoolName, parentName, range, enclosingYear, quarterNumber }: ReportContext,
): Markup {
  return html`<header>
      <div>
        <p class="school-name">${schoolName}</p>
        <h1>${title}</h1>
      </div>
      <p class="header-details">
        <strong>${quarterNumber === null ? "Reporting period" : `Quarter ${quarterNumber}`}</strong>
        ${formatDateRange(range)}
      </p>
    </header>
    <dl>
      ${renderDetail("Student", studentName)} ${renderDetail("Grade level", gradeText)}
      ${enclosingYear && renderDetail("School year", enclosingYear.name)}
      ${parentName && renderDetail("Parent or guardian", parentName)}
    </dl>`;
}

function renderDetail(term: string, value: string): Markup {
  return html`<div>
    <dt>${term}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderSectionHeader(
  title: string,
  { studentName }: StudentReport,
  { range }: ReportContext,
): Markup {
  return html`<header>
    <h2>${title}</h2>
    <p class="header-details"><strong>${studentName}</strong> ${formatDateRange(range)}</p>
  </header>`;
}

function renderSignatureLines({ preparedDate }: ReportContext): Markup {
  return html`<footer>
    <div class="signature-lines">
      <p>Signature of parent or guardian</p>
      <p>Date</p>
    </div>
    <p class="footnote">
      This report shows the time that the family logged. Prepared ${formatDate(preparedDate)} with
      Hoursprout.
    </p>
  </footer>`;
}
