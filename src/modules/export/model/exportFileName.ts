import type { LocalDate } from "@/lib/localDate";

import type { ExportPeriod } from "./exportPeriod";

/** Two names of this size keep a file name below the 255-byte limit of phone file systems. */
const MAXIMUM_NAME_BYTES = 100;

/** A combining mark belongs to the character before it, whether that is a letter or a symbol. */
const UNSAFE_RUN_PATTERN = /(?:[^\p{L}\p{M}\p{Nd}_-]\p{M}*)+/gu;
const FILE_NAME_PATTERN = /^school-(?:log|report)_.+_(\d{4})(\d\d)(\d\d)\.(?:csv|pdf)$/;

/** Example: "school-log_2025-26_20260115.csv". */
export function buildCsvFileName(period: ExportPeriod, today: LocalDate): string {
  return `school-log_${formatPeriodAndDate(period, today)}.csv`;
}

/** Example: "school-report_Ada_2025-26-Q2_20260115.pdf". Only a single student is named. */
export function buildReportFileName(
  period: ExportPeriod,
  studentNames: readonly string[],
  today: LocalDate,
): string {
  const nameParts = studentNames.length === 1 ? studentNames.map(sanitizeName) : [];
  const parts = ["school-report", ...nameParts, formatPeriodAndDate(period, today)];
  return `${parts.filter((part) => part !== null).join("_")}.pdf`;
}

/** The date on which a CSV or a report was made. Returns null for the name of any other file. */
export function parseExportDate(fileName: string): LocalDate | null {
  return FILE_NAME_PATTERN.exec(fileName)?.slice(1).join("-") ?? null;
}

function formatPeriodAndDate(
  { range, schoolYear, quarterNumber }: ExportPeriod,
  today: LocalDate,
): string {
  const yearName = schoolYear && sanitizeName(schoolYear.name);
  const periodName = yearName ?? `${range.startDate}-to-${range.endDate}`;
  const quarterSuffix = quarterNumber === null ? "" : `-Q${quarterNumber}`;
  return `${periodName}${quarterSuffix}_${today.replaceAll("-", "")}`;
}

/** Returns null when name has no letter or digit. */
function sanitizeName(name: string): string | null {
  const characters = Array.from(name.normalize("NFC").replace(UNSAFE_RUN_PATTERN, "-"));
  while (countFileNameBytes(characters.join("")) > MAXIMUM_NAME_BYTES) characters.pop();
  const safeName = characters.join("");
  return /[^_-]/.test(safeName) ? safeName : null;
}

/** iOS decomposes file names, which can triple their size. */
function countFileNameBytes(text: string): number {
  return new TextEncoder().encode(text.normalize("NFD")).length;
}
