import {
  createDaysOff,
  deleteDaysOff,
  listDaysOff,
  saveDayOff,
} from "@/modules/schoolYears/data/dayOffRepository";
import {
  adjustEndDate,
  filterDaysOffForStudent,
  findDayOff,
} from "@/modules/schoolYears/model/dayOff";

import { CURRENT_YEAR, NEXT_YEAR } from "../../support/schoolYearRecords";
import { buildDayOff, createSeed, type Seed } from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

const WINTER_BREAK = buildDayOff({ startDate: "2026-12-21", endDate: "2027-01-01" });
const SICK_DAY = buildDayOff({ startDate: "2026-10-05", studentId: "ada" });
const NEXT_YEAR_HOLIDAY = buildDayOff({ startDate: "2027-09-06", schoolYearId: "next" });
const seed = createSeed({
  schoolYears: [CURRENT_YEAR, NEXT_YEAR],
  daysOff: [WINTER_BREAK, SICK_DAY, NEXT_YEAR_HOLIDAY],
});

test("filterDaysOffForStudent omits the days off of other students", () => {
  expect(filterDaysOffForStudent([WINTER_BREAK, SICK_DAY], "ben")).toEqual([WINTER_BREAK]);
});

test.each([
  ["2026-12-20", null],
  ["2026-12-21", WINTER_BREAK],
  ["2027-01-01", WINTER_BREAK],
  ["2027-01-02", null],
])("findDayOff includes both end dates: %s", (date, expectedDayOff) => {
  expect(findDayOff([WINTER_BREAK], date)).toBe(expectedDayOff);
});

test.each([
  ["keeps a single day single", SICK_DAY, "2026-10-01", "2026-10-01"],
  ["keeps the end of a range", WINTER_BREAK, "2026-12-18", "2027-01-01"],
  ["moves an end that would precede the start", WINTER_BREAK, "2027-02-01", "2027-02-01"],
])("adjustEndDate %s", (_, range, startDate, expectedEndDate) => {
  expect(adjustEndDate(range, { ...range, startDate }).endDate).toBe(expectedEndDate);
});

test("listDaysOff returns the days off of one year in date order", async () => {
  const database = await createTestDatabase(seed);

  expect(await database.read((reader) => listDaysOff(reader, "current"))).toEqual([
    SICK_DAY,
    WINTER_BREAK,
  ]);
});

test("deleteDaysOff removes only the given ids", async () => {
  const database = await createTestDatabase(seed);

  await database.write((transaction) => deleteDaysOff(transaction, [WINTER_BREAK.id, SICK_DAY.id]));

  expect((await database.readTables()).daysOff).toEqual([NEXT_YEAR_HOLIDAY]);
});

test("saveDayOff rejects a range that ends after the school year", async () => {
  const database = await createTestDatabase(seed);
  const values = buildDayOff({ startDate: "2027-06-30", endDate: "2027-07-01" });

  await expect(
    database.write((transaction) => saveDayOff(transaction, null, values)),
  ).rejects.toMatchObject({
    userMessage: "Choose dates within 2026-27 (Aug 1, 2026 – Jun 30, 2027).",
  });
});

test.each<[string, Seed]>([
  ["createDaysOff", (transaction) => createDaysOff(transaction, [SICK_DAY, WINTER_BREAK])],
  [
    "saveDayOff",
    (transaction) => saveDayOff(transaction, SICK_DAY.id, { ...SICK_DAY, name: "Flu" }),
  ],
  ["deleteDaysOff", (transaction) => deleteDaysOff(transaction, [SICK_DAY.id])],
])("%s is atomic", (_, operation) => expectAtomicWrite(seed, operation));
