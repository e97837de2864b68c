import fc from "fast-check";
import Papa from "papaparse";

import type { Dataset } from "@/database/tables";
import { unescapeFormula } from "@/lib/csv";
import { addDays } from "@/lib/localDate";
import { buildLogsCsv } from "@/modules/export/data/csvExportRepository";
import type { ExportSelection } from "@/modules/export/model/exportLog";
import { updateStudent } from "@/modules/students/data/studentRepository";

import {
  buildLog,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  createSeed,
  ELECTIVE_TYPE_ID,
} from "../../support/seeds";
import { createTestDatabase } from "../../support/testDatabase";
import { createFixtureSeed, FIXTURE_CSV, FIXTURE_SELECTION } from "./schoolYearFixture";

const HEADER = "\uFEFFDate,Student,Grade,Subject,Subject Type,Minutes,Hours,Note,Source\r\n";
const DEFAULT_SELECTION = {
  range: { startDate: "2000-01-01", endDate: "2030-12-31" },
  studentIds: ["ada"],
};

async function exportCsv(records: Partial<Dataset>, selection: Partial<ExportSelection> = {}) {
  const database = await createTestDatabase(createSeed(records));
  return database.read((reader) => buildLogsCsv(reader, { ...DEFAULT_SELECTION, ...selection }));
}

function readColumn(csv: string, headerName: string) {
  const { data } = Papa.parse<Record<string, string>>(csv, {
    header: true,
    delimiter: ",",
    newline: "\r\n",
    skipEmptyLines: true,
  });
  return data.map((row) => row[headerName] ?? "");
}

test("reproduces school-year.csv byte for byte", async () => {
  const database = await createTestDatabase(createFixtureSeed());

  expect(await database.read((reader) => buildLogsCsv(reader, FIXTURE_SELECTION))).toBe(
    FIXTURE_CSV,
  );
});

test("writes a byte order mark, the header and CRLF after every row", async () => {
  const csv = await exportCsv({ activityLogs: [buildLog()] });

  expect(csv).toBe(`${HEADER}2027-01-07,Ada,3,Math,Core,45,0.75,,manual\r\n`);
});

test("writes only the header when no log matches", async () => {
  expect(await exportCsv({ activityLogs: [buildLog()] }, { studentIds: [] })).toBe(HEADER);
});

test("includes both ends of the range", async () => {
  const dates = ["2025-12-31", "2026-01-01", "2026-01-31", "2026-02-01"];

  const csv = await exportCsv(
    { activityLogs: dates.map((date) => buildLog({ date })) },
    { range: { startDate: "2026-01-01", endDate: "2026-01-31" } },
  );

  expect(readColumn(csv, "Date")).toEqual(["2026-01-01", "2026-01-31"]);
});

test("omits the logs of unselected students", async () => {
  const csv = await exportCsv({
    students: [buildStudent(), buildStudent({ name: "Ben" })],
    activityLogs: [buildLog(), buildLog({ studentId: "ben" })],
  });

  expect(readColumn(csv, "Student")).toEqual(["Ada"]);
});

test("includes archived students and subjects", async () => {
  const csv = await exportCsv({
    students: [buildStudent({ isArchived: true })],
    subjects: [buildSubject({ isArchived: true })],
    activityLogs: [buildLog()],
  });

  expect(csv).toContain("Ada,3,Math");
});

test("writes 0.33 hours for each of 180 logs of 20 minutes", async () => {
  const activityLogs = Array.from({ length: 180 }, (_, index) =>
    buildLog({ date: addDays("2026-01-01", index), durationMinutes: 20 }),
  );

  expect(readColumn(await exportCsv({ activityLogs }), "Hours")).toEqual(Array(180).fill("0.33"));
});

describe("row order", () => {
  test("collates student names", async () => {
    const students = ["Zoë", "ben", "Éloïse", "Ada"].map((name) => buildStudent({ name }));

    const csv = await exportCsv(
      { students, activityLogs: students.map(({ id }) => buildLog({ studentId: id })) },
      { studentIds: students.map(({ id }) => id) },
    );

    expect(readColumn(csv, "Student")).toEqual(["Ada", "ben", "Éloïse", "Zoë"]);
  });

  test("orders two subjects with one name by creation time", async () => {
    const csv = await exportCsv({
      subjects: [buildSubject(), buildSubject({ id: "elective-math", typeId: ELECTIVE_TYPE_ID })],
      activityLogs: [
        buildLog({ createdAt: "2027-01-07T15:00:00.000Z" }),
        buildLog({ createdAt: "2027-01-07T14:00:00.000Z", subjectId: "elective-math" }),
      ],
    });

    expect(readColumn(csv, "Subject Type")).toEqual(["Elective", "Core"]);
  });
});

describe("text fields", () => {
  test.each([
    ['Read "Holes", ch. 2', '"Read ""Holes"", ch. 2"'],
    ["Line 1\nLine 2", '"Line 1\nLine 2"'],
    ["=SUM(A1)", `"'=SUM(A1)"`],
    ["+1", `"'+1"`],
    ["- fractions\n- decimals", `"'- fractions\n- decimals"`],
    ["@home", `"'@home"`],
    ["\tindented", `"'\tindented"`],
    ["'=typed", `"''=typed"`],
    ["'Twas the night", "'Twas the night"],
  ])("writes the note %j as %j", async (note, expectedField) => {
    const csv = await exportCsv({ activityLogs: [buildLog({ note })] });

    expect(csv).toContain(`,0.75,${expectedField},manual\r\n`);
  });

  test("escapes formulas in student, subject and type names", async () => {
    const csv = await exportCsv({
      students: [buildStudent({ id: "ada", name: "=Ada" })],
      subjectTypes: [{ id: "type", name: "@Home", sortOrder: 2 }],
      subjects: [buildSubject({ id: "math", name: "+Math", typeId: "type" })],
      activityLogs: [buildLog()],
    });

    expect(csv).toContain(`"'=Ada",3,"'+Math","'@Home"`);
  });

  test("unescapeFormula restores any exported note", async () => {
    const character = fc.constantFrom(...Array.from("'\"=+-@,; \t\r\naé☕😀"));
    const notes = fc.sample(fc.string({ unit: character, minLength: 1, maxLength: 6 }), 500);

    const csv = await exportCsv({ activityLogs: notes.map((note) => buildLog({ note })) });

    expect(readColumn(csv, "Note").map(unescapeFormula)).toEqual(notes);
  });
});

describe("after a grade change from 3 to 4", () => {
  test.each([
    ["a year that ended", "2026-05-01", "3"],
    ["the active year", "2027-01-04", "4"],
    ["no year", "2026-07-15", "4"],
  ])("a log in %s (%s) has grade %s", async (_description, date, expectedGrade) => {
    const pastYear = buildSchoolYear({
      id: "past",
      startDate: "2025-08-01",
      endDate: "2026-06-30",
      isActive: false,
    });
    const database = await createTestDatabase(
      createSeed({
        schoolYears: [buildSchoolYear(), pastYear],
        activityLogs: [buildLog({ date })],
      }),
    );
    await database.write((transaction) =>
      updateStudent(transaction, "ada", { name: "Ada", gradeLevel: "4" }),
    );

    const csv = await database.read((reader) => buildLogsCsv(reader, DEFAULT_SELECTION));

    expect(readColumn(csv, "Grade")).toEqual([expectedGrade]);
  });
});
