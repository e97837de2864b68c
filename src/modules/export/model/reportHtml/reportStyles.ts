import { PRINT_MARGIN_POINTS } from "@/services/services";
import { PALETTES } from "@/theme/palettes";

const { primary, text, secondaryText, inactiveControl: rule, track: shading } = PALETTES.light;

/**
 * Rules and font weights carry all structure, because iOS can drop backgrounds. The fixed body
 * width makes WebKit, which otherwise enlarges printed pages, use the same scale as Chromium.
 */
export const REPORT_STYLES = `
@page {
  size: letter;
  margin: ${PRINT_MARGIN_POINTS}pt;
  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    padding-top: 6pt;
    vertical-align: top;
    font: 7.5pt Helvetica, Arial, sans-serif;
    color: ${secondaryText};
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  width: calc(8.5in - ${2 * PRINT_MARGIN_POINTS}pt);
  margin: 0 auto;
  font: 9pt/1.25 "Helvetica Neue", Helvetica, Roboto, Arial, sans-serif;
  font-variant-numeric: lining-nums tabular-nums;
  color: ${text};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
}

article + article, section + .material, section + .dailyLog { break-before: page; }
/* Not a forced break, so that a summary longer than one page shares the attendance page. */
.attendance { break-inside: avoid; }
tr, li, footer, .calendar, .panels > div, .entries tbody { break-inside: avoid; }
header, h3, .type { break-after: avoid; }
.summary { margin-bottom: 16pt; }

h1, h2, h3, .school-name { font-family: Charter, "Noto Serif", "Times New Roman", serif; }
h1 { font-size: 23pt; line-height: 1.1; }
h2 { font-size: 18pt; line-height: 1.1; white-space: nowrap; }
h3 { margin: 12pt 0 2pt; font-size: 12pt; color: ${primary}; }
.school-name { font-size: 13pt; font-weight: bold; color: ${primary}; }
header {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 24pt;
  padding-bottom: 6pt;
  border-bottom: 2pt solid ${primary};
}
.header-details { min-width: 130pt; text-align: right; }
strong, thead small { display: block; }
dl { display: flex; justify-content: space-between; gap: 12pt; margin: 9pt 0; }
dl > div { flex: 1 1 auto; min-width: 68pt; }
dt { font-size: 7.5pt; white-space: nowrap; color: ${secondaryText}; }
dd { font-size: 10.5pt; font-weight: bold; }

.figures { display: flex; border: 0.75pt solid ${rule}; border-radius: 4pt; }
.figures p { flex: 1; padding: 6pt; font-size: 8pt; text-align: center; color: ${secondaryText}; }
.figures p + p { border-left: 0.75pt solid ${rule}; }
.figures strong { font-size: 15pt; color: ${text}; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 1.5pt 4pt; border-bottom: 0.5pt solid ${rule}; text-align: right; }
th { font-weight: inherit; }
th:first-child { text-align: left; }
td, .months th:first-child { white-space: nowrap; }
thead th {
  border-bottom: 0.75pt solid ${text};
  font-size: 7.5pt;
  font-weight: bold;
  vertical-align: bottom;
  color: ${secondaryText};
}
.type { font-weight: bold; background: ${shading}; }
.subject th { padding-left: 12pt; }
.total { font-weight: bold; }
.total > * { border-top: 1.5pt solid ${text}; border-bottom: none; }

.subject-tables, .panels { display: flex; align-items: flex-start; column-gap: 20pt; }
.subjects { flex: 1; table-layout: fixed; }
.subjects thead th + th, .subjects td { width: 15%; padding-left: 0; }
.panels { flex-wrap: wrap; }
.panels > div { flex: 1 1 200pt; }
.panels > div:first-child { flex-basis: 240pt; }
.goals thead th { white-space: nowrap; }
.goals th:first-child { min-width: 70pt; }
.months thead th { min-width: 42pt; }

.footnote { margin-top: 6pt; font-size: 7.5pt; color: ${secondaryText}; }
.signature-lines { display: flex; gap: 24pt; padding-top: 34pt; }
.signature-lines p { flex: 1; padding-top: 2pt; border-top: 0.75pt solid ${text}; font-size: 8pt; }
.signature-lines p:first-child { flex: 2.5; }

.calendar { margin-top: 10pt; table-layout: fixed; font-size: 8.5pt; }
.calendar tr > * { padding: 1.5pt 0; border: 0.5pt solid ${rule}; text-align: center; }
.calendar th, .calendar .total { font-weight: bold; background: ${shading}; }
.calendar thead th { font-size: inherit; color: ${text}; }
.calendar thead th:first-child { width: 36pt; }
.calendar tr:not(.total) + .total > * { border-top: 1.5pt solid ${text}; }
.calendar small { font-size: 6.5pt; line-height: 1; font-weight: normal; color: ${secondaryText}; }
.attendance-total { margin-top: 8pt; font-size: 11pt; font-weight: bold; }

.note { white-space: pre-line; }
.empty { margin-top: 12pt; }
ul { padding-left: 14pt; font-size: 10pt; }
li { padding: 1.5pt 0; }

.entries { margin-top: 8pt; table-layout: fixed; font-size: 8.5pt; }
.entries thead th { width: 46pt; }
.entries thead th:nth-child(1) { width: 88pt; }
.entries thead th:nth-child(2) { width: 104pt; }
.entries thead th:nth-child(3) { width: auto; }
.entries tr > :nth-child(2), .entries tr > :nth-child(3) { text-align: left; white-space: pre-line; }
.entries tbody { border-bottom: 0.5pt solid ${rule}; }
.entries tbody tr > * { border-bottom: none; vertical-align: top; }
.entries tbody th, .entries td:nth-child(5) { font-weight: bold; }

.spacious h3 { margin-top: 16pt; }
.spacious .summary table { font-size: 9.5pt; }
.spacious .summary tr > * { padding-block: 2pt; }
.spacious .calendar tr > * { padding-block: 2.5pt; }
.compact .summary table { font-size: 8.5pt; line-height: 11.25pt; }
.compact .summary tr > *, .dense .summary tr > *, .dense .calendar tr > * { padding-block: 0; }
.dense .summary { margin-bottom: 8pt; }
.dense .summary h3 { margin-top: 6pt; }
.dense .summary table { font-size: 8pt; line-height: 9.75pt; }
.dense .signature-lines { padding-top: 24pt; }
.dense .calendar { margin-top: 6pt; font-size: 7.5pt; line-height: 9pt; }
.dense .footnote, .dense .attendance-total { margin-top: 3pt; }
.dense .footnote, .dense footer { break-before: avoid; }

@media screen { section { margin: 36pt 0; } }
`;
