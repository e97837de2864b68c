import { MAXIMUM_CSV_BYTES } from "@/lib/fileTypes";
import { readSpreadsheet } from "@/modules/import/model/readSpreadsheet";

import expectedResults from "../../fixtures/import/expected.json";
import {
  BASIC_HEADER,
  encodeCsv,
  inspectCsv,
  previewCsv,
  readFixture,
} from "../../support/spreadsheets";

const FIRST_ROW = "2026-09-14,Ada,Math,45";
const SECOND_ROW = "2026-09-15,Ben,Art,30";
const CLEAN_FILE = `${BASIC_HEADER}\n${FIRST_ROW}\n${SECOND_ROW}\n`;

test.each(Object.entries(expectedResults))(
  "%s gives its expected result",
  async (fileName, { args, logs, errorRowNumbers }) => {
    const inspection = await inspectCsv(readFixture(`import/${fileName}`), {
      student: args[1],
      subject: args[3],
    });

    expect(inspection).toMatchObject({ logs, errorRowNumbers });
  },
);

test.each(
  Object.entries({
    semicolons: CLEAN_FILE.replaceAll(",", ";"),
    tabs: CLEAN_FILE.replaceAll(",", "\t"),
    pipes: CLEAN_FILE.replaceAll(",", "|"),
    "spaces around separators": CLEAN_FILE.replaceAll(",", " , "),
    "CRLF line ends": CLEAN_FILE.replaceAll("\n", "\r\n"),
    "CR line ends": CLEAN_FILE.replaceAll("\n", "\r"),
    "mixed line ends": CLEAN_FILE.replace("\n", "\r\n"),
    "trailing separators": CLEAN_FILE.replaceAll("\n", ",\n"),
    "U+0000 padding": CLEAN_FILE.replace("Ada", "Ada\0"),
    "a sep line": `sep=,\n${CLEAN_FILE}`,
    "labels above the header": `Start date,9/1/2026,Grade,3\nName:,Our school,Date:,\n${CLEAN_FILE}`,
    "a repeated header": [BASIC_HEADER, FIRST_ROW, "", "October", BASIC_HEADER, SECOND_ROW],
    "a week subtotal": [BASIC_HEADER, FIRST_ROW, ",,Week 1 total,45", SECOND_ROW],
    "a dated daily total": [BASIC_HEADER, FIRST_ROW, "2026-09-14,Ada,Daily Total,45", SECOND_ROW],
    "a title in an ignored column": [
      `Week,${BASIC_HEADER}`,
      `1,${FIRST_ROW}`,
      "Fall term",
      `1,${SECOND_ROW}`,
    ],
    "a weekday column": [`Day,${BASIC_HEADER}`, `Mon,${FIRST_ROW}`, `Tue,${SECOND_ROW}`],
    "dates under the header Day": CLEAN_FILE.replace("Date", "Day"),
    "dates under an empty header": CLEAN_FILE.replace("Date", ""),
    "other header names": CLEAN_FILE.replace(
      BASIC_HEADER,
      "lesson_date,Child's Name,Class:,Time (min)",
    ),
  }),
)("reads a file with %s", async (_description, csv) => {
  expect(await inspectCsv(csv)).toMatchObject({
    summaries: ["2026-09-14 Ada Math 45", "2026-09-15 Ben Art 30"],
    errors: [],
    questions: [],
  });
});

test("counts a cell with line breaks as one spreadsheet row", async () => {
  const { errorRowNumbers } = await inspectCsv([
    `${BASIC_HEADER},Note`,
    `${FIRST_ROW},"a\nb"`,
    "",
    "soon,Ada,Math,45,",
  ]);

  expect(errorRowNumbers).toEqual([4]);
});

test("confines an unclosed quote to its own row", async () => {
  const inspection = await inspectCsv([
    `${BASIC_HEADER},Note`,
    `${FIRST_ROW},"Lesson 1`,
    `${SECOND_ROW},`,
    `${SECOND_ROW},"a, b"`,
    `${FIRST_ROW},`,
  ]);

  expect(inspection).toMatchObject({
    durations: [30, 30, 45],
    errors: [{ rowNumber: 2, message: "A quotation mark in this row isn't closed." }],
  });
});

test("reports an unquoted decimal comma instead of reading its integer part", async () => {
  const inspection = await inspectCsv(["Date,Hours", "2026-09-14,1,5"]);

  expect(inspection).toMatchObject({ logs: [], errorRowNumbers: [2] });
});

test("reports a row with another separator", async () => {
  const { errors } = await inspectCsv([BASIC_HEADER, FIRST_ROW, "2026-09-15;Ben;Art;30"]);

  expect(errors).toEqual([{ rowNumber: 3, message: "This whole row is in one cell." }]);
});

test("reports the rows under a header whose columns differ", async () => {
  const inspection = await inspectCsv([
    "Date,Math,Art",
    "2026-09-14,45,30",
    "Date,Art,Math",
    "2026-10-14,20,60",
  ]);

  expect(inspection).toMatchObject({ durations: [45, 30], errorRowNumbers: [4] });
});

test("keeps a subject whose name starts with Total", async () => {
  const { summaries } = await inspectCsv([BASIC_HEADER, "2026-09-14,Ada,Total Language Plus,45"]);

  expect(summaries).toEqual(["2026-09-14 Ada Total Language Plus 45"]);
});

test("lists titles and totals as skipped", async () => {
  const { skippedGroups } = await previewCsv(readFixture("import/title-and-totals.csv"));

  expect(skippedGroups).toEqual([
    {
      reason: "noActivity",
      rows: [
        { rowNumber: 1, message: "Title: “Our School Hours”" },
        { rowNumber: 8, message: "Total: “Total, 3:30”" },
      ],
    },
  ]);
});

test("asks for the columns of a file without a header", async () => {
  const { blocker } = await previewCsv([FIRST_ROW, SECOND_ROW]);

  expect(blocker).toEqual({ choiceName: "columns", message: "Which column has the time spent?" });
});

test("asks for the columns of a file with unknown headers", async () => {
  const { blocker } = await previewCsv(["Datum;Fach;Dauer", "14.09.2026;Mathe;45"]);

  expect(blocker?.choiceName).toBe("columns");
});

test("blocks a student column with more than 100 names", async () => {
  const rows = Array.from({ length: 101 }, (_, index) => `2026-09-14,Book ${index},Math,45`);

  const { blocker } = await previewCsv([BASIC_HEADER, ...rows]);

  expect(blocker?.message).toBe(
    "That would be 101 different students. Which column has the student?",
  );
});

test.each([
  [
    "Windows-1252 text",
    "notUtf8",
    Uint8Array.from(Buffer.from("Date,Student\n2026-09-14,Zoë", "latin1")),
  ],
  ["an empty file", "empty", encodeCsv("")],
  ["a header without rows", "empty", encodeCsv(`${BASIC_HEADER}\n,,,\n`)],
  ["a backup", "backup", encodeCsv('{"format":"hoursprout-backup","formatVersion":1}')],
  ["HTML", "notCsv", encodeCsv("<html>a, b</html>")],
  ["a list without dates", "noTable", encodeCsv("Item,Price\nGlue,2")],
])("rejects %s with errorCode %s", (_description, errorCode, bytes) => {
  expect(readSpreadsheet(bytes)).toEqual({ errorCode });
});

test("rejects a file above 50 MB", () => {
  const bytes = new Uint8Array(MAXIMUM_CSV_BYTES + 1).fill(",".charCodeAt(0));

  expect(readSpreadsheet(bytes)).toEqual({ errorCode: "tooLarge" });
});
