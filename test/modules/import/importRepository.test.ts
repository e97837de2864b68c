import { importSpreadsheet } from "@/modules/import/data/importRepository";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";

import { buildLog, buildSchoolYear, createSeed, seedSingleStudent } from "../../support/seeds";
import {
  BASIC_HEADER,
  buildImportRequest,
  importCsv,
  inspectCsv,
} from "../../support/spreadsheets";
import {
  createTestDatabase,
  expectAtomicWrite,
  type TestDatabase,
} from "../../support/testDatabase";

const MATH_ROW = "2026-09-14,Ada,Math,45";
const GRADE_HEADER = `${BASIC_HEADER},Grade`;
const TYPE_HEADER = `${BASIC_HEADER},Subject Type`;

async function listSubjectLabels(database: TestDatabase) {
  return (await database.read(listSubjects)).map(({ name, typeName }) => `${name}: ${typeName}`);
}

test("a failure at any statement leaves the tables unchanged", async () => {
  const request = buildImportRequest([
    `${TYPE_HEADER},Grade`,
    "2025-09-15,Ben,Soup kitchen,45,Service,2",
  ]);

  await expectAtomicWrite(seedSingleStudent, (transaction) =>
    importSpreadsheet(transaction, request),
  );
});

test("reports the number of inserted logs", async () => {
  const database = await createTestDatabase();
  const onProgress = jest.fn();

  await database.write((transaction) =>
    importSpreadsheet(
      transaction,
      buildImportRequest([BASIC_HEADER, MATH_ROW, MATH_ROW]),
      onProgress,
    ),
  );

  expect(onProgress).toHaveBeenLastCalledWith(2);
});

test("rejects a file whose student has not been chosen", async () => {
  const database = await createTestDatabase();

  await expect(importCsv(database, ["Date,Math", "2026-09-14,45"])).rejects.toMatchObject({
    userMessage: "Whose hours are these?",
  });
});

describe("duplicates", () => {
  test("a second import adds nothing", async () => {
    const database = await createTestDatabase();
    await importCsv(database, [BASIC_HEADER, MATH_ROW, MATH_ROW]);
    const tables = await database.readTables();

    await importCsv(database, [BASIC_HEADER, MATH_ROW, MATH_ROW]);

    expect(await database.readTables()).toEqual(tables);
  });

  test("one existing log matches one of three identical rows", async () => {
    const database = await createTestDatabase(
      createSeed({ activityLogs: [buildLog({ date: "2026-09-14" })] }),
    );

    const { logIds } = await importCsv(database, [BASIC_HEADER, MATH_ROW, MATH_ROW, MATH_ROW]);

    expect(logIds).toHaveLength(2);
  });

  test("match a subject that has another type in the file", async () => {
    const database = await createTestDatabase(
      createSeed({ activityLogs: [buildLog({ date: "2026-09-14" })] }),
    );

    const { logIds } = await importCsv(database, [TYPE_HEADER, `${MATH_ROW},Elective`]);

    expect(logIds).toEqual([]);
  });
});

describe("log rules", () => {
  test("a date after tomorrow is unusable", async () => {
    const { errors } = await inspectCsv(["Date,Minutes", "2027-01-08,45", "2027-01-09,45"]);

    expect(errors).toEqual([
      { rowNumber: 3, message: "Read as Jan 9, 2027. The date can't be later than tomorrow." },
    ]);
  });

  test("a duration outside 1 to 720 minutes is unusable", async () => {
    const { errorRowNumbers } = await inspectCsv([
      BASIC_HEADER,
      ...[0, 1, 720, 721].map((minutes) => `2026-09-14,Ada,Math,${minutes}`),
    ]);

    expect(errorRowNumbers).toEqual([2, 5]);
  });

  test("a note above 500 characters is unusable", async () => {
    const { errorRowNumbers } = await inspectCsv([
      `${BASIC_HEADER},Note`,
      `${MATH_ROW},${"a".repeat(501)}`,
    ]);

    expect(errorRowNumbers).toEqual([2]);
  });

  test("the 24-hour total counts existing logs and not their duplicates", async () => {
    const seed = createSeed({
      activityLogs: [buildLog({ date: "2026-09-14", durationMinutes: 720 })],
    });

    const inspection = await inspectCsv(
      [BASIC_HEADER, "2026-09-14,Ada,Math,720", "2026-09-14,Ada,Art,720", "2026-09-14,Ada,PE,1"],
      { seed },
    );

    expect(inspection).toMatchObject({
      summaries: ["2026-09-14 Ada Art 720"],
      errors: [{ rowNumber: 4, message: "Ada would have more than 24 hours on Sep 14, 2026." }],
    });
  });
});

describe("students and subjects", () => {
  test("an unusable row creates nothing", async () => {
    const database = await createTestDatabase(seedSingleStudent);

    const change = await importCsv(database, [BASIC_HEADER, MATH_ROW, "2020-09-14,Ben,Art,800"]);

    expect(change).toMatchObject({ studentIds: [], subjectIds: [], schoolYearIds: [] });
  });

  test("suggests Core for academic subjects and Elective for others", async () => {
    const database = await createTestDatabase();

    await importCsv(database, [BASIC_HEADER, MATH_ROW, "2026-09-14,Ada,Art,30"]);

    expect(await listSubjectLabels(database)).toEqual(["Art: Elective", "Math: Core"]);
  });

  test("keeps one name under two types as two subjects", async () => {
    const database = await createTestDatabase(seedSingleStudent);

    await importCsv(database, [TYPE_HEADER, `${MATH_ROW},Club`, `${MATH_ROW},core`]);

    expect(await listSubjectLabels(database)).toEqual(["Math: Core", "Math: Club"]);
  });

  test("a student renamed to an existing one is not created", async () => {
    const database = await createTestDatabase(seedSingleStudent);

    await importCsv(database, [BASIC_HEADER, "2026-09-14,Addie,Math,45"], {
      students: [{ key: "Addie", name: "ada", gradeLevel: "1" }],
    });

    expect(await database.readTables()).toMatchObject({
      students: [{ name: "Ada", gradeLevel: "3" }],
      activityLogs: [{ studentId: "ada" }],
    });
  });
});

describe("school years and grades", () => {
  const TWO_YEAR_FILE = [GRADE_HEADER, `${MATH_ROW},4`, "2025-09-15,Ada,Math,45,2"];

  test("a fresh install activates the latest added year, with no promotion", async () => {
    const database = await createTestDatabase();

    await importCsv(database, TWO_YEAR_FILE);

    expect((await database.readTables()).schoolYears).toMatchObject([
      { name: "2026-27", isActive: true, isPromotionPending: false },
      { name: "2025-26", isActive: false, isPromotionPending: false },
    ]);
  });

  test("adds no year when the offer is declined", async () => {
    const database = await createTestDatabase();

    await importCsv(database, TWO_YEAR_FILE, { isSchoolYearAdded: false });

    expect((await database.readTables()).schoolYears).toEqual([]);
  });

  test("a new student has the latest grade, and the past year its own", async () => {
    const database = await createTestDatabase();

    await importCsv(database, TWO_YEAR_FILE);

    expect(await database.readTables()).toMatchObject({
      students: [{ gradeLevel: "4" }],
      studentGrades: [{ gradeLevel: "2" }],
    });
  });

  test("a year in which the student has logs keeps its grade", async () => {
    const database = await createTestDatabase(
      createSeed({
        schoolYears: [buildSchoolYear({ startDate: "2025-08-01", endDate: "2026-06-30" })],
        activityLogs: [buildLog({ date: "2025-10-01" })],
      }),
    );

    await importCsv(database, TWO_YEAR_FILE);

    expect(await database.readTables()).toMatchObject({
      students: [{ gradeLevel: "3" }],
      studentGrades: [],
    });
  });

  test("warns about two grades in an existing year", async () => {
    const { questions } = await inspectCsv(
      [GRADE_HEADER, `${MATH_ROW},3`, "2026-12-14,Ada,Math,45,4"],
      { seed: seedSingleStudent },
    );

    expect(questions).toEqual([
      expect.stringContaining("Ada has both Grade 3 and Grade 4 in 2026/27."),
    ]);
  });
});
