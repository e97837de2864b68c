import fc from "fast-check";

import { getToday } from "@/lib/localDate";
import { getNameKey, nameSchema } from "@/lib/names";
import { loadImportPlan } from "@/modules/import/data/importPlanRepository";
import { DEFAULT_CHOICES } from "@/modules/import/model/importChoices";
import { buildImportPreview } from "@/modules/import/model/importPreview";
import { readSpreadsheet } from "@/modules/import/model/readSpreadsheet";
import { hasContent } from "@/modules/import/model/table/table";
import { normalizeNote } from "@/modules/logs/model/activityLog";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";

import { buildLog, buildStudent, buildSubject, createSeed } from "../../support/seeds";
import { BASIC_HEADER, encodeCsv, exportCsv, importCsv } from "../../support/spreadsheets";
import { createTestDatabase, type TestDatabase } from "../../support/testDatabase";

const SPECIAL_FRAGMENTS = [
  ..."\"',;|\t\r\n=+-@. /&".split(""),
  "\r\n",
  "\uFEFF",
  "Total",
  "Date",
  "All",
  " and ",
  "x",
  "0",
  "n/a",
];
const CELL_SAMPLES =
  "|2026-09-14|9/1/26|31.12.|2/29|46279|45|1.5|1e99|1:30|45:00|9:00 AM|✓|Ada|Ada & Ben|Both|Math|3|K|Total|Date|Mon|__proto__".split(
    "|",
  );
const HEADERS = [
  BASIC_HEADER,
  "Date,Math,Art (h),Total",
  "Date,Start,End,Note",
  "Date,Student,Grade,Time",
  "Date,Hours,Minutes,Type",
  "",
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_FRAGMENTS),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    fc.string({ unit: "binary-ascii", maxLength: 2 }),
  ),
  maxLength: 6,
});
const nameArbitrary = textArbitrary
  .map((text) => text.trim())
  .filter((name) => nameSchema.safeParse(name).success);
const rowArbitrary = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...CELL_SAMPLES) },
    { weight: 1, arbitrary: textArbitrary },
  ),
  { minLength: 3, maxLength: 4 },
);
const csvArbitrary = fc
  .tuple(fc.constantFrom(...HEADERS), fc.array(rowArbitrary))
  .map(([header, rows]) => encodeCsv([header, ...rows.map((cells) => cells.join(","))]));

async function listLogTexts(database: TestDatabase) {
  const { students, activityLogs } = await database.readTables();
  const subjects = await database.read(listSubjects);
  return activityLogs.map(({ studentId, subjectId, note }) => {
    const subject = subjects.find(({ id }) => id === subjectId);
    return [
      students.find(({ id }) => id === studentId)?.name,
      subject?.name,
      subject?.typeName,
      note,
    ];
  });
}

test("any names and notes survive export and import", async () => {
  const recordsArbitrary = fc.uniqueArray(fc.tuple(nameArbitrary, textArbitrary), {
    minLength: 1,
    selector: ([name]) => getNameKey(name),
  });

  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const namedRecords = records.map(([name], index) => ({ id: String(index), name }));
      const source = await createTestDatabase(
        createSeed({
          students: namedRecords.map((record) => buildStudent(record)),
          subjectTypes: namedRecords.map((record) => ({ ...record, sortOrder: 2 })),
          subjects: namedRecords.map((record) => buildSubject({ ...record, typeId: record.id })),
          activityLogs: records.map(([, note], index) =>
            buildLog({
              date: `2026-10-${10 + index}`,
              studentId: String(index),
              subjectId: String(index),
              note: normalizeNote(note),
            }),
          ),
        }),
      );
      const target = await createTestDatabase();

      await importCsv(target, await exportCsv(source));

      expect(await listLogTexts(target)).toEqual(await listLogTexts(source));
    }),
    { numRuns: 60 },
  );
});

test("no input makes the reader throw or lose a row", async () => {
  const database = await createTestDatabase();

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(
        { weight: 8, arbitrary: csvArbitrary },
        fc.uint8Array(),
        textArbitrary.map(encodeCsv),
      ),
      async (bytes) => {
        const result = readSpreadsheet(bytes);
        fc.pre("table" in result);
        const { table } = result;

        const plan = await database.read((reader) =>
          loadImportPlan(reader, { table, choices: DEFAULT_CHOICES, today: getToday() }),
        );
        const skippedRows = buildImportPreview(table, plan).skippedGroups.flatMap(
          ({ rows }) => rows,
        );

        const reportedRows = [...plan.logs.map(({ entry }) => entry), ...skippedRows];
        const fileRows = [...table.titleRows, ...table.rows].filter(hasContent);
        expect(new Set(reportedRows.map(({ rowNumber }) => rowNumber))).toEqual(
          new Set(fileRows.map(({ rowNumber }) => rowNumber)),
        );
      },
    ),
    { numRuns: 500 },
  );
});
