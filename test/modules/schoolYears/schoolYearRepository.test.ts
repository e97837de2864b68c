import {
  activateSchoolYear,
  createSchoolYear,
  deleteSchoolYear,
  listSchoolYears,
  setMinimumDayMinutes,
  updateSchoolYear,
} from "@/modules/schoolYears/data/schoolYearRepository";
import { findActiveYear } from "@/modules/schoolYears/model/schoolYear";

import { CURRENT_YEAR, NEXT_YEAR, PREVIOUS_YEAR } from "../../support/schoolYearRecords";
import {
  buildDayOff,
  buildGoal,
  buildLog,
  buildSchoolDayGoal,
  createSeed,
  type Seed,
} from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

const QUARTER = {
  schoolYearId: "current",
  quarterNumber: 4,
  startDate: "2027-04-01",
  endDate: "2027-06-30",
};
const DAY_OFF = buildDayOff({ startDate: "2027-06-18" });
const LOG = buildLog({ date: "2027-01-05" });
const LATER_INPUT = { name: "2028-29", startDate: "2028-07-01", endDate: "2029-06-30" };
const SHORTENED_INPUT = { ...CURRENT_YEAR, endDate: "2027-05-31" };

const seedThreeYears = createSeed({
  schoolYears: [CURRENT_YEAR, NEXT_YEAR, PREVIOUS_YEAR],
  quarters: [QUARTER],
  daysOff: [DAY_OFF],
  goals: [buildGoal()],
  schoolDayGoals: [buildSchoolDayGoal()],
  activityLogs: [LOG],
});

async function readTablesAfter(operation: Seed, seed = seedThreeYears) {
  const database = await createTestDatabase(seed);
  await database.write(operation);
  return database.readTables();
}

async function createYear(input: typeof LATER_INPUT, seed?: Seed) {
  const database = await createTestDatabase(seed);
  return database.write((transaction) => createSchoolYear(transaction, input));
}

test("listSchoolYears returns the newest year first", async () => {
  const database = await createTestDatabase(seedThreeYears);

  expect(await database.read(listSchoolYears)).toEqual([NEXT_YEAR, CURRENT_YEAR, PREVIOUS_YEAR]);
});

describe("createSchoolYear", () => {
  test("makes the first year active, with no promotion", async () => {
    expect(await createYear(LATER_INPUT)).toMatchObject({
      isActive: true,
      isPromotionPending: false,
    });
  });

  test("leaves a later year inactive, with a pending promotion", async () => {
    expect(await createYear(LATER_INPUT, seedThreeYears)).toMatchObject({
      isActive: false,
      isPromotionPending: true,
    });
  });

  test("gives an earlier year no promotion", async () => {
    const input = { name: "2024-25", startDate: "2024-08-01", endDate: "2025-07-31" };

    expect(await createYear(input, seedThreeYears)).toMatchObject({ isPromotionPending: false });
  });

  test("rejects a year that shares one day with another, and names that year", async () => {
    await expect(
      createYear({ ...LATER_INPUT, startDate: "2028-06-30" }, seedThreeYears),
    ).rejects.toMatchObject({
      userMessage: "These dates overlap 2027-28 (Aug 1, 2027 – Jun 30, 2028).",
    });
  });
});

describe("updateSchoolYear", () => {
  function updateCurrentYear(input: typeof LATER_INPUT) {
    return readTablesAfter((transaction) => updateSchoolYear(transaction, "current", input));
  }

  test("does not treat the year's own dates as an overlap", async () => {
    expect((await updateCurrentYear(SHORTENED_INPUT)).schoolYears).toContainEqual(SHORTENED_INPUT);
  });

  test("rejects dates that overlap another year", async () => {
    await expect(updateCurrentYear({ ...CURRENT_YEAR, endDate: "2027-08-01" })).rejects.toThrow(
      "overlaps school year next",
    );
  });

  test("deletes edited quarters when the dates change", async () => {
    expect((await updateCurrentYear(SHORTENED_INPUT)).quarters).toEqual([]);
  });

  test("keeps edited quarters when only the name changes", async () => {
    expect((await updateCurrentYear({ ...CURRENT_YEAR, name: "Year 2" })).quarters).toEqual([
      QUARTER,
    ]);
  });

  test("keeps a day off outside the new dates", async () => {
    expect((await updateCurrentYear(SHORTENED_INPUT)).daysOff).toEqual([DAY_OFF]);
  });
});

describe("activateSchoolYear", () => {
  test.each(["previous", "current", "next"])("makes %s the only active year", async (id) => {
    const { schoolYears } = await readTablesAfter((transaction) =>
      activateSchoolYear(transaction, id),
    );

    expect(schoolYears.filter(({ isActive }) => isActive)).toMatchObject([{ id }]);
  });

  test("rejects an unknown id", async () => {
    await expect(
      readTablesAfter((transaction) => activateSchoolYear(transaction, "missing")),
    ).rejects.toThrow("No school year has id missing");
  });
});

describe("deleteSchoolYear", () => {
  const seedActivePreviousYear = createSeed({
    schoolYears: [
      { ...PREVIOUS_YEAR, isActive: true },
      { ...CURRENT_YEAR, isActive: false },
      NEXT_YEAR,
    ],
  });

  function deleteYear(schoolYearId: string, seed?: Seed) {
    return readTablesAfter((transaction) => deleteSchoolYear(transaction, schoolYearId), seed);
  }

  test("removes the goals, days off and quarters of the year", async () => {
    expect(await deleteYear("current")).toMatchObject({
      goals: [],
      schoolDayGoals: [],
      daysOff: [],
      quarters: [],
    });
  });

  test("keeps the logs", async () => {
    expect((await deleteYear("current")).activityLogs).toEqual([LOG]);
  });

  test("activates the year containing today in place of the active year", async () => {
    const { schoolYears } = await deleteYear("previous", seedActivePreviousYear);

    expect(findActiveYear(schoolYears)?.id).toBe("current");
  });

  test("activates the latest year when none contains today", async () => {
    const { schoolYears } = await deleteYear("current");

    expect(findActiveYear(schoolYears)?.id).toBe("next");
  });

  test("keeps the active year when another is deleted", async () => {
    const { schoolYears } = await deleteYear("next", seedActivePreviousYear);

    expect(findActiveYear(schoolYears)?.id).toBe("previous");
  });
});

test.each<[string, Seed]>([
  ["createSchoolYear", (transaction) => createSchoolYear(transaction, LATER_INPUT)],
  ["updateSchoolYear", (transaction) => updateSchoolYear(transaction, "current", SHORTENED_INPUT)],
  ["activateSchoolYear", (transaction) => activateSchoolYear(transaction, "next")],
  ["setMinimumDayMinutes", (transaction) => setMinimumDayMinutes(transaction, "current", 240)],
  ["deleteSchoolYear", (transaction) => deleteSchoolYear(transaction, "current")],
])("%s is atomic", (_, operation) => expectAtomicWrite(seedThreeYears, operation));
