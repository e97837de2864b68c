import { readFileSync } from "node:fs";
import path from "node:path";

import { getToday } from "@/lib/localDate";
import { buildLogsCsv } from "@/modules/export/data/csvExportRepository";
import { type ImportRequest, loadImportPreview } from "@/modules/import/data/importPlanRepository";
import { importSpreadsheet } from "@/modules/import/data/importRepository";
import { DEFAULT_CHOICES, type ImportChoices } from "@/modules/import/model/importChoices";
import { readSpreadsheet } from "@/modules/import/model/readSpreadsheet";
import { listStudents } from "@/modules/students/data/studentRepository";

import { type InspectionOptions, inspectSpreadsheet } from "../../dev/node/inspectSpreadsheet";
import type { Seed } from "./seeds";
import { createTestDatabase, type TestDatabase } from "./testDatabase";

/** A whole file, or its lines. */
export type CsvText = string | readonly string[];

export const BASIC_HEADER = "Date,Student,Subject,Minutes";

export function readFixture(relativePath: string): string {
  return readFileSync(path.join(__dirname, "../fixtures", relativePath), "utf8");
}

export function encodeCsv(csv: CsvText): Uint8Array {
  return Uint8Array.from(Buffer.from(typeof csv === "string" ? csv : csv.join("\n")));
}

export function buildImportRequest(
  csv: CsvText,
  choices: Partial<ImportChoices> = {},
): ImportRequest {
  const result = readSpreadsheet(encodeCsv(csv));
  if ("errorCode" in result) throw new Error(`csv was rejected with errorCode ${result.errorCode}`);
  return { table: result.table, choices: { ...DEFAULT_CHOICES, ...choices }, today: getToday() };
}

/** Reads csv as import:inspect does. A missing student is Ada, and a missing subject Math. */
export async function inspectCsv(
  csv: CsvText,
  { seed, ...options }: InspectionOptions & { seed?: Seed } = {},
) {
  const database = await createTestDatabase(seed);
  const inspection = await database.read((reader) =>
    inspectSpreadsheet(reader, encodeCsv(csv), { student: "Ada", subject: "Math", ...options }),
  );
  return {
    ...inspection,
    dates: inspection.logs.map(({ date }) => date),
    durations: inspection.logs.map(({ durationMinutes }) => durationMinutes),
    students: inspection.logs.map(({ student }) => student),
    /** Example: "2026-09-14 Ada Math 45". */
    summaries: inspection.logs.map(
      (log) => `${log.date} ${log.student} ${log.subject} ${log.durationMinutes}`,
    ),
    errorRowNumbers: inspection.errors.map(({ rowNumber }) => rowNumber),
  };
}

export async function previewCsv(csv: CsvText, seed?: Seed) {
  const database = await createTestDatabase(seed);
  return database.read((reader) => loadImportPreview(reader, buildImportRequest(csv)));
}

export function importCsv(database: TestDatabase, csv: CsvText, choices?: Partial<ImportChoices>) {
  return database.write((transaction) =>
    importSpreadsheet(transaction, buildImportRequest(csv, choices)),
  );
}

export function exportCsv(
  database: TestDatabase,
  range = { startDate: "2000-01-01", endDate: "2030-01-01" },
) {
  return database.read(async (reader) => {
    const studentIds = (await listStudents(reader)).map(({ id }) => id);
    return buildLogsCsv(reader, { range, studentIds });
  });
}
