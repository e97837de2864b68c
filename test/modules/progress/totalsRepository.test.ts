import {
  countSchoolDays,
  listDailyTotals,
  listSubjectTotals,
} from "@/modules/progress/data/totalsRepository";

import {
  buildLog,
  buildSchoolYear,
  buildStudent,
  CORE_TYPE_ID,
  createSeed,
} from "../../support/seeds";
import { createTestDatabase } from "../../support/testDatabase";

const RANGE = { startDate: "2026-12-01", endDate: "2026-12-31" };

function createLoggedDatabase() {
  return createTestDatabase(
    createSeed({
      students: [buildStudent(), buildStudent({ name: "Ben" })],
      activityLogs: [
        buildLog({ date: "2026-11-30", durationMinutes: 500 }),
        buildLog({ date: "2026-12-01", durationMinutes: 200 }),
        buildLog({ date: "2026-12-01", durationMinutes: 40, isAway: true }),
        buildLog({ date: "2026-12-15", durationMinutes: 239 }),
        buildLog({ date: "2026-12-31", durationMinutes: 1 }),
        buildLog({ date: "2027-01-01", durationMinutes: 500 }),
        buildLog({ date: "2026-12-15", durationMinutes: 300, studentId: "ben" }),
      ],
    }),
  );
}

test("sums total and at-home minutes per subject, including both ends of the range", async () => {
  const database = await createLoggedDatabase();

  expect(await database.read((reader) => listSubjectTotals(reader, ["ada"], RANGE))).toEqual([
    {
      studentId: "ada",
      subjectId: "math",
      typeId: CORE_TYPE_ID,
      totalMinutes: 480,
      homeMinutes: 440,
    },
  ]);
});

test("sums minutes per date in date order", async () => {
  const database = await createLoggedDatabase();

  expect(await database.read((reader) => listDailyTotals(reader, ["ada"], RANGE))).toEqual([
    { studentId: "ada", date: "2026-12-01", totalMinutes: 240 },
    { studentId: "ada", date: "2026-12-15", totalMinutes: 239 },
    { studentId: "ada", date: "2026-12-31", totalMinutes: 1 },
  ]);
});

test("returns no totals for empty studentIds", async () => {
  const database = await createLoggedDatabase();

  expect(await database.read((reader) => listSubjectTotals(reader, [], RANGE))).toEqual([]);
});

test.each([
  [null, { ada: 3, ben: 1 }],
  [240, { ada: 1, ben: 1 }],
  [241, { ben: 1 }],
])(
  "counts school days per student with minimumDayMinutes %s",
  async (minimumDayMinutes, expected) => {
    const database = await createLoggedDatabase();
    const schoolYear = buildSchoolYear({ ...RANGE, minimumDayMinutes });

    const counts = await database.read((reader) =>
      countSchoolDays(reader, ["ada", "ben"], schoolYear),
    );

    expect(Object.fromEntries(counts)).toEqual(expected);
  },
);
