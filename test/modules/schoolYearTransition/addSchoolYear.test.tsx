import { screen } from "@testing-library/react-native";

import { listGoals } from "@/modules/goals/data/goalRepository";
import { listSchoolYears } from "@/modules/schoolYears/data/schoolYearRepository";
import { createSchoolYearWithGoals } from "@/modules/schoolYearTransition/data/newSchoolYearRepository";

import { getButton, pickDate, renderApp } from "../../support/renderApp";
import { CURRENT_YEAR, NEXT_YEAR } from "../../support/schoolYearRecords";
import { buildDayOff, buildGoal, buildSchoolDayGoal, createSeed } from "../../support/seeds";
import { expectAtomicWrite, type TestDatabase } from "../../support/testDatabase";

const ROUTE = "/school-years/new";

const seed = createSeed({
  schoolYears: [{ ...CURRENT_YEAR, minimumDayMinutes: 240 }],
  goals: [buildGoal(), buildGoal({ studentId: "ada", targetMinutes: 12_000 })],
  schoolDayGoals: [buildSchoolDayGoal()],
  daysOff: [buildDayOff({ startDate: "2026-12-25" })],
});

function readLatestYear(database: TestDatabase) {
  return database.read(async (reader) => {
    const [schoolYear] = await listSchoolYears(reader);
    return schoolYear && { ...schoolYear, goals: await listGoals(reader, schoolYear.id) };
  });
}

test("saves the prefilled first year in one tap", async () => {
  const { user, database } = await renderApp({ route: ROUTE });

  await user.press(getButton("Save"));

  expect(await readLatestYear(database)).toMatchObject({
    name: "2026-27",
    startDate: "2026-08-01",
    endDate: "2027-06-30",
    isActive: true,
  });
});

test("prefills the dates in the route parameters", async () => {
  const { user, database } = await renderApp({
    route: `${ROUTE}?startDate=2024-09-03&endDate=2025-05-30`,
  });

  await user.press(getButton("Save"));

  expect(await readLatestYear(database)).toMatchObject({
    name: "2024-25",
    startDate: "2024-09-03",
    endDate: "2025-05-30",
  });
});

test("ignores route parameters that are not dates", async () => {
  await renderApp({ route: `${ROUTE}?startDate=2026-02-31&endDate=soon` });

  expect(getButton("Start date, Aug 1, 2026")).toBeVisible();
});

test.each([
  ["updates a suggested name", "2026-27", "Summer 2027"],
  ["keeps a typed name", "First year", "First year"],
])("%s when the dates change", async (_, name, expectedName) => {
  const { user } = await renderApp({ route: ROUTE });
  await user.paste(screen.getByLabelText("Name"), name);

  await user.press(getButton(/^Start date/));
  await pickDate("2027-06-01");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue(expectedName);
});

test("clears the overlap message when the start date changes", async () => {
  const { user } = await renderApp({
    route: `${ROUTE}?startDate=2027-06-01&endDate=2028-05-31`,
    seed,
  });
  await user.press(getButton("Save"));
  const overlapMessage = screen.getByText(/^These dates overlap/);

  await user.press(getButton(/^Start date/));
  await pickDate("2027-07-01");

  expect(overlapMessage).not.toBeOnTheScreen();
});

test("copies the defaults, overrides and school day minimum to a later year", async () => {
  const { user, database } = await renderApp({ route: ROUTE, seed });

  await user.press(getButton("Save"));

  expect(await readLatestYear(database)).toMatchObject({
    name: "2027-28",
    minimumDayMinutes: 240,
    goals: [
      { metric: "minutes", studentId: null, targetValue: 6000 },
      { metric: "minutes", studentId: "ada", targetValue: 12_000 },
      { metric: "schoolDays", studentId: null, targetValue: 180 },
    ],
  });
});

test("adds only the year when copying is switched off", async () => {
  const { user, database } = await renderApp({ route: ROUTE, seed });
  const initialTables = await database.readTables();

  await user.press(screen.getByRole("switch", { name: "Copy goals from 2026-27" }));
  await user.press(getButton("Save"));

  expect(await database.readTables()).toEqual({
    ...initialTables,
    schoolYears: [{ ...NEXT_YEAR, id: expect.any(String) }, ...initialTables.schoolYears],
  });
});

test("does not offer to copy goals to an earlier year", async () => {
  await renderApp({ route: `${ROUTE}?startDate=2025-08-01&endDate=2026-06-30`, seed });

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("2025-26");
  expect(screen.queryByRole("switch")).toBeNull();
});

test("keeps the typed name when the write fails", async () => {
  const { user, database } = await renderApp({ route: ROUTE, seed });
  await user.paste(screen.getByLabelText("Name"), "Next year");
  database.failNextStatement(/^COMMIT/);

  await user.press(getButton("Save"));

  expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Next year");
});

test("createSchoolYearWithGoals is atomic", () =>
  expectAtomicWrite(seed, (transaction) =>
    createSchoolYearWithGoals(transaction, NEXT_YEAR, CURRENT_YEAR),
  ));
