import fc from "fast-check";

import { buildCsvFileName, buildReportFileName } from "@/modules/export/model/exportFileName";

import { buildSchoolYear } from "../../support/seeds";

const TODAY = "2026-01-15";

function buildYearPeriod(name: string, quarterNumber: number | null = null) {
  const range = { startDate: "2025-08-01", endDate: "2026-06-30" };
  return { range, schoolYear: buildSchoolYear({ name, ...range }), quarterNumber };
}

test.each([
  ["2025/26", "2025-26"],
  ["Year [1] | fall_term", "Year-1-fall_term"],
  ["../2025", "-2025"],
  ["Anne\u0301e 1", "Année-1"],
  ["Учебный год", "Учебный-год"],
  ["2025年度", "2025年度"],
  ["वर्ष 1", "वर्ष-1"],
  ["Best ❤️ year", "Best-year"],
  ["★ / ★", "2025-08-01-to-2026-06-30"],
])("the year name %j becomes %j in the file name", (yearName, expectedPart) => {
  expect(buildCsvFileName(buildYearPeriod(yearName), TODAY)).toBe(
    `school-log_${expectedPart}_20260115.csv`,
  );
});

test("a custom range replaces the year name", () => {
  const range = { startDate: "2026-01-01", endDate: "2026-03-31" };

  expect(buildCsvFileName({ range, schoolYear: null, quarterNumber: null }, "2026-04-02")).toBe(
    "school-log_2026-01-01-to-2026-03-31_20260402.csv",
  );
});

test("a report names its only student and its quarter", () => {
  expect(buildReportFileName(buildYearPeriod("2025/26", 2), ["Ada May"], TODAY)).toBe(
    "school-report_Ada-May_2025-26-Q2_20260115.pdf",
  );
});

test("a report for several students names none", () => {
  expect(buildReportFileName(buildYearPeriod("2025/26"), ["Ada", "Ben"], TODAY)).toBe(
    "school-report_2025-26_20260115.pdf",
  );
});

test("a file name with two 60-character Hangul names fits 255 bytes when decomposed", () => {
  const name = "학".repeat(60);

  const fileName = buildReportFileName(buildYearPeriod(name, 4), [name], TODAY);

  expect(Buffer.byteLength(fileName.normalize("NFD"))).toBeLessThanOrEqual(255);
});

test("no name puts a reserved character in a file name", () => {
  const name = fc.oneof(fc.string({ maxLength: 60 }), fc.string({ unit: "binary", maxLength: 60 }));

  fc.assert(
    fc.property(name, name, (yearName, studentName) => {
      expect(buildReportFileName(buildYearPeriod(yearName), [studentName], TODAY)).toMatch(
        /^[^\s./\\:*?"<>|[\]%#\p{C}]+\.pdf$/u,
      );
    }),
  );
});
