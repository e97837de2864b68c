import { listStoredQuarters, saveQuarters } from "@/modules/export/data/quarterRepository";
import { listQuarters, type Quarter, splitIntoQuarters } from "@/modules/export/model/quarter";

import { buildSchoolYear, createSeed } from "../../support/seeds";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

const SCHOOL_YEAR = buildSchoolYear({ startDate: "2026-08-01", endDate: "2027-06-30" });
const EDITED_QUARTERS =
  splitIntoQuarters(SCHOOL_YEAR, ["2026-11-15", "2027-01-31", "2027-04-15"]) ?? [];
const seed = createSeed({ schoolYears: [SCHOOL_YEAR], quarters: EDITED_QUARTERS });

function formatRanges(quarters: Quarter[]) {
  return quarters.map(({ startDate, endDate }) => `${startDate}..${endDate}`);
}

describe("listQuarters", () => {
  test("defaults to four parts that differ by at most one day", () => {
    expect(formatRanges(listQuarters(SCHOOL_YEAR, []))).toEqual([
      "2026-08-01..2026-10-23",
      "2026-10-24..2027-01-14",
      "2027-01-15..2027-04-08",
      "2027-04-09..2027-06-30",
    ]);
  });

  test("extends edited quarters to the dates of a lengthened year", () => {
    const longerYear = { ...SCHOOL_YEAR, startDate: "2026-07-01", endDate: "2027-07-15" };

    expect(formatRanges(listQuarters(longerYear, EDITED_QUARTERS))).toEqual([
      "2026-07-01..2026-11-15",
      "2026-11-16..2027-01-31",
      "2027-02-01..2027-04-15",
      "2027-04-16..2027-07-15",
    ]);
  });

  test("returns to equal parts when the year no longer holds an edited boundary", () => {
    const shorterYear = { ...SCHOOL_YEAR, endDate: "2026-08-08" };

    expect(formatRanges(listQuarters(shorterYear, EDITED_QUARTERS))).toEqual([
      "2026-08-01..2026-08-02",
      "2026-08-03..2026-08-04",
      "2026-08-05..2026-08-06",
      "2026-08-07..2026-08-08",
    ]);
  });

  test("ignores the edited quarters of another year", () => {
    const [firstQuarter] = listQuarters({ ...SCHOOL_YEAR, id: "other" }, EDITED_QUARTERS);

    expect(firstQuarter?.endDate).toBe("2026-10-23");
  });

  test("has no quarters for a three-day year", () => {
    expect(listQuarters({ ...SCHOOL_YEAR, endDate: "2026-08-03" }, [])).toEqual([]);
  });
});

describe("saveQuarters", () => {
  const boundaryDates = ["2026-10-31", "2026-12-31", "2027-03-31"];

  test("replaces the stored quarters with four adjacent ranges", async () => {
    const database = await createTestDatabase(seed);

    await database.write((transaction) => saveQuarters(transaction, SCHOOL_YEAR, boundaryDates));

    expect(formatRanges(await database.read(listStoredQuarters))).toEqual([
      "2026-08-01..2026-10-31",
      "2026-11-01..2026-12-31",
      "2027-01-01..2027-03-31",
      "2027-04-01..2027-06-30",
    ]);
  });

  test.each([
    ["out of order", ["2026-12-31", "2026-10-31", "2027-03-31"]],
    ["equal", ["2026-10-31", "2026-10-31", "2027-03-31"]],
    ["before the year", ["2026-07-31", "2026-12-31", "2027-03-31"]],
    ["on the last day of the year", ["2026-10-31", "2026-12-31", "2027-06-30"]],
  ])("rejects boundaries that are %s", async (_description, invalidDates) => {
    const database = await createTestDatabase(seed);

    await expect(
      database.write((transaction) => saveQuarters(transaction, SCHOOL_YEAR, invalidDates)),
    ).rejects.toMatchObject({
      userMessage: "Each quarter must end after the one before it.",
    });
  });

  test("stores no rows for four equal quarters", async () => {
    const database = await createTestDatabase(seed);

    await database.write((transaction) =>
      saveQuarters(transaction, SCHOOL_YEAR, ["2026-10-23", "2027-01-14", "2027-04-08"]),
    );

    expect(await database.read(listStoredQuarters)).toEqual([]);
  });

  test("is atomic", async () => {
    await expectAtomicWrite(seed, (transaction) =>
      saveQuarters(transaction, SCHOOL_YEAR, boundaryDates),
    );
  });
});
