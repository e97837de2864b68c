import { screen } from "@testing-library/react-native";

import { getButton, pickDate, renderApp } from "../../support/renderApp";
import { CURRENT_YEAR, NEXT_YEAR } from "../../support/schoolYearRecords";
import { buildDayOff, createSeed } from "../../support/seeds";

const FALL_BREAK = buildDayOff({
  name: "Fall break",
  startDate: "2026-10-12",
  endDate: "2026-10-16",
});

function renderDaysOff(daysOff = [FALL_BREAK], route = "/school-years/current/days-off") {
  return renderApp({
    route,
    seed: createSeed({ schoolYears: [CURRENT_YEAR, NEXT_YEAR], daysOff }),
  });
}

async function openAddForm() {
  const app = await renderDaysOff([]);
  await app.user.press(getButton("Add days off"));
  return app;
}

test("lists a named range added for everyone", async () => {
  const { user } = await openAddForm();

  await user.press(getButton(/^Start date/));
  await pickDate("2026-12-21");
  await user.press(getButton(/^End date/));
  await pickDate("2027-01-01");
  await user.paste(screen.getByLabelText("Name (optional)"), "Winter break");
  await user.press(getButton("Save"));

  expect(
    getButton("Winter break, Dec 21, 2026 – Jan 1, 2027 Everyone · 12 days"),
  ).toBeOnTheScreen();
});

test("adds today for one student without a name", async () => {
  const { user, database } = await openAddForm();

  await user.press(screen.getByRole("radio", { name: "Ada" }));
  await user.press(getButton("Save"));

  expect((await database.readTables()).daysOff).toMatchObject([
    { name: null, studentId: "ada", startDate: "2027-01-07", endDate: "2027-01-07" },
  ]);
});

test("defaults to the first day of a year that does not contain today", async () => {
  await renderDaysOff([], "/school-years/next/day-off");

  expect(getButton("Start date, Aug 1, 2027")).toBeVisible();
});

test("rejects an end date before the start date", async () => {
  const { user } = await openAddForm();

  await user.press(getButton(/^End date/));
  await pickDate("2027-01-06");
  await user.press(getButton("Save"));

  expect(screen.getByText("The end date can't be before the start date.")).toBeVisible();
});

test("keeps the typed name when the write fails", async () => {
  const { user, database } = await openAddForm();
  await user.paste(screen.getByLabelText("Name (optional)"), "Snow day");
  database.failNextStatement(/^COMMIT/);

  await user.press(getButton("Save"));

  expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  expect(screen.getByLabelText("Name (optional)")).toHaveDisplayValue("Snow day");
});

test("updates an existing day off", async () => {
  const { user, database } = await renderDaysOff([{ ...FALL_BREAK, studentId: "ada" }]);

  await user.press(getButton(/^Fall break/));
  await user.press(screen.getByRole("radio", { name: "Everyone" }));
  await user.press(getButton("Save"));

  expect((await database.readTables()).daysOff).toEqual([FALL_BREAK]);
});

test("deletes a day off", async () => {
  const { user } = await renderDaysOff();

  await user.press(getButton("Delete Fall break for Everyone"));

  expect(screen.getByText("No days off yet")).toBeVisible();
});

test("restores a deleted day off with Undo", async () => {
  const { user, database } = await renderDaysOff();
  await user.press(getButton("Delete Fall break for Everyone"));

  await user.press(getButton("Undo"));

  expect((await database.readTables()).daysOff).toEqual([
    { ...FALL_BREAK, id: expect.any(String) },
  ]);
});

test("offers Undo again after a failed Undo", async () => {
  const { user, database } = await renderDaysOff();
  await user.press(getButton("Delete Fall break for Everyone"));
  database.failNextStatement(/^COMMIT/);
  await user.press(getButton("Undo"));

  await user.press(getButton("Undo"));

  expect((await database.readTables()).daysOff).toMatchObject([{ name: "Fall break" }]);
});

test("shows the not-found state for a day off of another year", async () => {
  await renderDaysOff([FALL_BREAK], `/school-years/next/day-off?dayOffId=${FALL_BREAK.id}`);

  expect(screen.getByText("This day off isn't here")).toBeVisible();
});
