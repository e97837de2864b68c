import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";
import {
  activateSchoolYear,
  createSchoolYear,
} from "@/modules/schoolYears/data/schoolYearRepository";
import { applyPromotion } from "@/modules/schoolYearTransition/data/promotionRepository";
import { getPromotionOutcome } from "@/modules/schoolYearTransition/model/promotion";

import { getButton, renderApp } from "../../support/renderApp";
import { CURRENT_YEAR, NEXT_YEAR } from "../../support/schoolYearRecords";
import { buildStudent, createSeed, type Seed } from "../../support/seeds";
import { importCsv } from "../../support/spreadsheets";
import { createTestDatabase, expectAtomicWrite } from "../../support/testDatabase";

const ROUTE = "/school-years/promotion";
const ADA = buildStudent({ gradeLevel: "3" });
const BEN = buildStudent({ name: "Ben", gradeLevel: "12" });
const INACTIVE_YEAR = { ...CURRENT_YEAR, isActive: false };
const ACTIVE_YEAR = { ...NEXT_YEAR, isActive: true };

function createPendingSeed(records: Partial<Dataset> = {}) {
  return createSeed({
    students: [ADA, BEN],
    schoolYears: [INACTIVE_YEAR, ACTIVE_YEAR],
    ...records,
  });
}

test.each([
  ["Pre-K", "K"],
  ["K", "1"],
  ["11", "12"],
  ["12", "archive"],
  ["Other", null],
] as const)("getPromotionOutcome maps %s to %s", (gradeLevel, expectedOutcome) => {
  expect(getPromotionOutcome(gradeLevel)).toBe(expectedOutcome);
});

describe("applyPromotion", () => {
  const promoteBoth: Seed = (transaction) => applyPromotion(transaction, ["ada", "ben"]);

  async function createPromotedDatabase(records?: Partial<Dataset>) {
    const database = await createTestDatabase(createPendingSeed(records));
    await database.write(promoteBoth);
    return database;
  }

  test("stores the old grade for an earlier year that has not ended", async () => {
    const database = await createPromotedDatabase();

    expect((await database.readTables()).studentGrades).toEqual([
      { studentId: "ada", schoolYearId: "current", gradeLevel: "3" },
    ]);
  });

  test("rejects a second promotion for the same year", async () => {
    const database = await createPromotedDatabase();

    await expect(database.write(promoteBoth)).rejects.toThrow("no pending promotion");
  });

  test("ends the offer of an earlier year too", async () => {
    const database = await createPromotedDatabase({
      schoolYears: [{ ...INACTIVE_YEAR, isPromotionPending: true }, ACTIVE_YEAR],
    });

    expect((await database.readTables()).schoolYears).toContainEqual(INACTIVE_YEAR);
  });

  test("is atomic", () => expectAtomicWrite(createPendingSeed(), promoteBoth));
});

describe("promotion screen", () => {
  async function activateNextYear() {
    const app = await renderApp({
      route: "/school-years/next",
      seed: createPendingSeed({ schoolYears: [CURRENT_YEAR, NEXT_YEAR] }),
    });
    await app.user.press(getButton("Make active"));
    return app;
  }

  test("moves a student up and archives one who finished grade 12", async () => {
    const { user, database } = await activateNextYear();

    await user.press(getButton("Update 2 students"));

    expect((await database.readTables()).students).toEqual([
      { ...ADA, gradeLevel: "4" },
      { ...BEN, isArchived: true },
    ]);
  });

  test("closes after saving", async () => {
    const { user, router } = await activateNextYear();

    await user.press(getButton("Update 2 students"));

    expect(router.getPathname()).toBe("/school-years/next");
  });

  test("leaves an unchecked student unchanged", async () => {
    const { user, database } = await activateNextYear();

    await user.press(screen.getByRole("checkbox", { name: "Ada, Grade 3 to Grade 4" }));
    await user.press(getButton("Update 1 student"));

    expect((await database.readTables()).students).toEqual([ADA, { ...BEN, isArchived: true }]);
  });

  test("ends the offer without changing students after Keep current grades", async () => {
    const { user, database } = await activateNextYear();

    await user.press(getButton("Keep current grades"));

    expect(await database.readTables()).toMatchObject({
      students: [ADA, BEN],
      schoolYears: [INACTIVE_YEAR, { isPromotionPending: false }],
    });
  });

  test("keeps the offer after Close", async () => {
    const { user, database } = await activateNextYear();

    await user.press(getButton("Close"));

    expect((await database.readTables()).schoolYears).toEqual([INACTIVE_YEAR, ACTIVE_YEAR]);
  });

  test("keeps the selection when the write fails", async () => {
    const { user, database } = await activateNextYear();
    await user.press(screen.getByRole("checkbox", { name: /^Ada/ }));
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Update 1 student"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(screen.getByRole("checkbox", { name: "Ada, Stays in Grade 3" })).not.toBeChecked();
  });

  test.each<[string, Partial<Dataset>]>([
    [
      "whose grade was already changed",
      { studentGrades: [{ studentId: "ada", schoolYearId: "current", gradeLevel: "2" }] },
    ],
    [
      "added after the previous year",
      { students: [{ ...ADA, createdAt: "2027-07-15T12:00:00.000Z" }] },
    ],
  ])("unchecks a student %s", async (_, records) => {
    await renderApp({ route: ROUTE, seed: createPendingSeed(records), now: "2027-08-02T09:00" });

    expect(screen.getByRole("checkbox", { name: "Ada, Already in Grade 3" })).not.toBeChecked();
  });

  test("checks a student who was imported with the grade of the previous year", async () => {
    const database = await createTestDatabase();
    await importCsv(database, ["Date,Student,Grade,Subject,Minutes", "2026-03-02,Ada,3,Math,45"]);
    await database.write(async (transaction) => {
      const { id } = await createSchoolYear(transaction, CURRENT_YEAR);
      await activateSchoolYear(transaction, id);
    });

    await renderApp({ route: ROUTE, database });

    expect(screen.getByRole("checkbox", { name: "Ada, Grade 3 to Grade 4" })).toBeChecked();
  });

  test("omits archived students and the grade Other", async () => {
    const students = [
      { ...ADA, isArchived: true },
      buildStudent({ name: "Ben", gradeLevel: "Other" }),
    ];
    await renderApp({ route: ROUTE, seed: createPendingSeed({ students }) });

    expect(screen.getByText("There is no one to move up this year.")).toBeVisible();
  });

  test("offers nothing while the new year is inactive", async () => {
    await renderApp({ route: ROUTE, seed: createSeed({ schoolYears: [CURRENT_YEAR, NEXT_YEAR] }) });

    expect(screen.getByText("Grades are up to date")).toBeVisible();
  });
});
