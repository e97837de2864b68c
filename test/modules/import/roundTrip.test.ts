import { groupBy, indexById, sumBy } from "@/lib/collections";
import type { ActivityLog } from "@/modules/logs/model/activityLog";
import { listSubjects } from "@/modules/subjects/data/subjectRepository";

import expectedYear from "../../fixtures/school-year.expected.json";
import { buildLog, buildSchoolYear, createSeed } from "../../support/seeds";
import { exportCsv, importCsv, readFixture } from "../../support/spreadsheets";
import { createTestDatabase } from "../../support/testDatabase";

async function importIntoFreshInstall(csv: string) {
  const database = await createTestDatabase();
  await importCsv(database, csv);
  return database;
}

function sumMinutes(logs: ActivityLog[]) {
  return sumBy(logs, (log) => log.durationMinutes);
}

function sumMinutesBy(logs: ActivityLog[], getKey: (log: ActivityLog) => string) {
  return Object.fromEntries(
    [...groupBy(logs, getKey)].map(([key, group]) => [key, sumMinutes(group)]),
  );
}

test("school-year.csv gives the expected totals", async () => {
  const database = await importIntoFreshInstall(readFixture("school-year.csv"));
  const { students, activityLogs } = await database.readTables();
  const subjectsById = indexById(await database.read(listSubjects));

  const totals = students.map(({ id, name }) => {
    const logs = activityLogs.filter(({ studentId }) => studentId === id);
    return [
      name,
      {
        totalMinutes: sumMinutes(logs),
        schoolDayCount: new Set(logs.map(({ date }) => date)).size,
        minutesByType: sumMinutesBy(logs, ({ subjectId }) => subjectsById.get(subjectId)!.typeName),
        minutesBySubject: sumMinutesBy(logs, ({ subjectId }) => subjectsById.get(subjectId)!.name),
        minutesByMonth: sumMinutesBy(logs, ({ date }) => date.slice(0, 7)),
      },
    ];
  });

  expect(Object.fromEntries(totals)).toEqual(expectedYear.students);
});

test("exporting the imported year reproduces school-year.csv byte for byte", async () => {
  const csv = readFixture("school-year.csv");
  const database = await importIntoFreshInstall(csv);
  const [schoolYear] = (await database.readTables()).schoolYears;

  expect(
    await exportCsv(database, { startDate: schoolYear!.startDate, endDate: schoolYear!.endDate }),
  ).toBe(csv);
});

test.each([
  [
    "August to June",
    [
      ["2023-08-15", "2024-06-10"],
      ["2024-08-15", "2025-06-10"],
      ["2025-08-15", "2026-06-10"],
    ],
  ],
  [
    "September to August",
    [
      ["2023-09-01", "2024-08-30"],
      ["2024-09-03", "2025-08-29"],
      ["2025-09-02", "2026-08-31"],
    ],
  ],
  [
    "calendar",
    [
      ["2024-01-02", "2024-12-20"],
      ["2025-01-06", "2025-12-19"],
      ["2026-01-05", "2026-12-18"],
    ],
  ],
])("an export of three %s years keeps its grades", async (_description, ranges) => {
  const source = await createTestDatabase(
    createSeed({
      schoolYears: ranges.map(([startDate, endDate], index) =>
        buildSchoolYear({ id: `year-${index}`, startDate, endDate, isActive: index === 2 }),
      ),
      studentGrades: [
        { studentId: "ada", schoolYearId: "year-0", gradeLevel: "1" },
        { studentId: "ada", schoolYearId: "year-1", gradeLevel: "2" },
      ],
      activityLogs: ranges.flat().map((date) => buildLog({ date })),
    }),
  );
  const csv = await exportCsv(source);

  expect(await exportCsv(await importIntoFreshInstall(csv))).toBe(csv);
});
