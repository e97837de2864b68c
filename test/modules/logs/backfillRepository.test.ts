import fc from "fast-check";

import type { Dataset } from "@/database/tables";
import {
  countRecentUnloggedDates,
  createBackfillDaysOff,
  createBackfillLogs,
  loadBackfill,
} from "@/modules/logs/data/backfillRepository";
import type { BackfillFilter } from "@/modules/logs/model/backfill";

import {
  buildDayOff,
  buildLog,
  buildScheduleItem,
  buildSchoolYear,
  buildStudent,
  buildSubject,
} from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";
import { createBackfillSeed } from "./scheduleSeeds";

const TODAY = "2027-01-07";
const DEFAULT_FILTER: BackfillFilter = { period: "recent", studentId: null };

function buildSelection(dates: string[], studentId: string | null = null) {
  return { filter: { ...DEFAULT_FILTER, studentId }, today: TODAY, dates };
}

describe("loadBackfill", () => {
  async function loadDays(records: Partial<Dataset>, filter: Partial<BackfillFilter> = {}) {
    const database = await createTestDatabase(createBackfillSeed(records));
    const backfill = await database.read((reader) =>
      loadBackfill(reader, { ...DEFAULT_FILTER, ...filter }, TODAY),
    );
    return backfill?.days;
  }

  test("lists past scheduled dates from each student's first log on, newest first", async () => {
    expect(await loadDays({})).toEqual([
      { date: "2027-01-06", studentIds: ["ada"], scheduledMinutes: 20 },
      { date: "2026-12-31", studentIds: ["ada", "ben"], scheduledMinutes: 135 },
      { date: "2026-12-30", studentIds: ["ada"], scheduledMinutes: 20 },
      { date: "2026-12-24", studentIds: ["ben"], scheduledMinutes: 45 },
    ]);
  });

  test("omits a day off only for the students who have it", async () => {
    const daysOff = [
      buildDayOff({ startDate: "2026-12-24", endDate: "2026-12-30" }),
      buildDayOff({ startDate: "2026-12-31", endDate: "2027-01-06", studentId: "ada" }),
    ];

    expect(await loadDays({ daysOff })).toMatchObject([
      { date: "2026-12-31", studentIds: ["ben"] },
    ]);
  });

  test("omits an archived student", async () => {
    const students = [buildStudent({ isArchived: true }), buildStudent({ name: "Ben" })];

    expect(await loadDays({ students })).toMatchObject([
      { studentIds: ["ben"] },
      { studentIds: ["ben"] },
    ]);
  });

  test("omits the items of an archived subject", async () => {
    const subjects = [buildSubject({ isArchived: true }), buildSubject({ name: "PE" })];

    expect(await loadDays({ subjects })).toEqual([
      { date: "2026-12-31", studentIds: ["ada"], scheduledMinutes: 30 },
    ]);
  });

  test("stays within the active year", async () => {
    const schoolYears = [buildSchoolYear({ startDate: "2026-12-30", endDate: "2026-12-31" })];

    expect(await loadDays({ schoolYears })).toMatchObject([
      { date: "2026-12-31" },
      { date: "2026-12-30" },
    ]);
  });

  test("lists nothing before the active year starts", async () => {
    const schoolYears = [buildSchoolYear({ startDate: TODAY })];

    expect(await loadDays({ schoolYears }, { period: "schoolYear" })).toEqual([]);
  });

  test("lists nothing for students without logs", async () => {
    expect(await loadDays({ activityLogs: [] })).toEqual([]);
  });

  test.each([
    ["recent", "2026-12-08"],
    ["sinceFirstLog", "2026-11-03"],
    ["schoolYear", "2026-09-14"],
  ] as const)("starts period %s on %s", async (period, date) => {
    const records = {
      scheduleItems: [buildScheduleItem({ weekday: 1 }), buildScheduleItem({ weekday: 2 })],
      activityLogs: [buildLog({ date: "2026-11-02" })],
    };

    expect((await loadDays(records, { period }))?.at(-1)).toMatchObject({ date });
  });
});

test("countRecentUnloggedDates counts a date that two students missed once", async () => {
  const database = await createTestDatabase(createBackfillSeed());
  const { scheduleItems, daysOff } = await database.readTables();
  const input = {
    studentIds: ["ada", "ben"],
    scheduleItems,
    daysOff,
    schoolYear: buildSchoolYear(),
    today: TODAY,
  };

  expect(await database.read((reader) => countRecentUnloggedDates(reader, input))).toBe(4);
});

describe("createBackfillLogs", () => {
  async function logSelections(...selections: ReturnType<typeof buildSelection>[]) {
    const database = await createTestDatabase(createBackfillSeed());
    await Promise.allSettled(
      selections.map((selection) =>
        database.write((transaction) => createBackfillLogs(transaction, selection)),
      ),
    );
    return (await database.readTables()).activityLogs.filter(({ source }) => source === "schedule");
  }

  test("logs the schedule of each student who missed the date", async () => {
    expect(await logSelections(buildSelection(["2026-12-31"]))).toMatchObject([
      { studentId: "ada", subjectId: "math", durationMinutes: 60, isAway: false },
      { studentId: "ada", subjectId: "pe", durationMinutes: 30, isAway: true },
      { studentId: "ben", subjectId: "math", durationMinutes: 45, isAway: false },
    ]);
  });

  test("skips a student who has a log on the date", async () => {
    expect(await logSelections(buildSelection(["2026-12-24"]))).toMatchObject([
      { studentId: "ben", date: "2026-12-24" },
    ]);
  });

  test("logs only the student of the filter", async () => {
    expect(await logSelections(buildSelection(["2026-12-31"], "ben"))).toMatchObject([
      { studentId: "ben" },
    ]);
  });

  test("logs each day once after any sequence of stale selections", async () => {
    const dates = ["2026-12-24", "2026-12-30", "2026-12-31", "2027-01-06", TODAY];
    const selectionArbitrary = fc
      .tuple(fc.subarray(dates), fc.constantFrom(null, "ada", "ben"))
      .map((parts) => buildSelection(...parts));

    await fc.assert(
      fc.asyncProperty(fc.array(selectionArbitrary, { maxLength: 4 }), async (selections) => {
        expect(await logSelections(...selections, buildSelection(dates))).toHaveLength(6);
      }),
      { numRuns: 20 },
    );
  });

  test("rejects a selection without an unlogged date", async () => {
    const database = await createTestDatabase(createBackfillSeed());

    const write = database.write((transaction) =>
      createBackfillLogs(transaction, buildSelection([TODAY])),
    );

    await expect(write).rejects.toMatchObject({
      userMessage: "These days are already taken care of.",
    });
  });

  test("is atomic", async () => {
    await expectAtomicWrite(createBackfillSeed(), (transaction) =>
      createBackfillLogs(transaction, buildSelection(["2026-12-30", "2026-12-31"])),
    );
  });
});

describe("createBackfillDaysOff", () => {
  async function markDaysOff(dates: string[], studentId: string | null = null) {
    const database = await createTestDatabase(createBackfillSeed());
    await database.write((transaction) =>
      createBackfillDaysOff(transaction, buildSelection(dates, studentId)),
    );
    return (await database.readTables()).daysOff;
  }

  test("marks a date that all students missed for everyone", async () => {
    expect(await markDaysOff(["2026-12-31"])).toMatchObject([
      { schoolYearId: "current", studentId: null, startDate: "2026-12-31", endDate: "2026-12-31" },
    ]);
  });

  test("marks any other date for the students who missed it", async () => {
    expect(await markDaysOff(["2026-12-24"])).toMatchObject([{ studentId: "ben" }]);
  });

  test("merges only consecutive dates into a range", async () => {
    expect(await markDaysOff(["2027-01-06", "2026-12-31", "2026-12-30"], "ada")).toMatchObject([
      { studentId: "ada", startDate: "2026-12-30", endDate: "2026-12-31" },
      { studentId: "ada", startDate: "2027-01-06", endDate: "2027-01-06" },
    ]);
  });

  test("is atomic", async () => {
    await expectAtomicWrite(createBackfillSeed(), (transaction) =>
      createBackfillDaysOff(transaction, buildSelection(["2026-12-24", "2026-12-31"])),
    );
  });
});
