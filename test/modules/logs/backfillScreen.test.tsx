import { fireEvent, screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { buildSchoolYear } from "../../support/seeds";
import { createBackfillSeed } from "./scheduleSeeds";

function openBackfill(records: Partial<Dataset> = {}, query = "") {
  return renderApp({ route: `/logs/backfill${query}`, seed: createBackfillSeed(records) });
}

function getCheckbox(name: string | RegExp) {
  return screen.getByRole("checkbox", { name });
}

async function selectAllDays() {
  const app = await openBackfill();
  await app.user.press(getCheckbox(/^Select all/));
  return app;
}

test("starts with no day checked and both actions disabled", async () => {
  await openBackfill();

  expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(5);
  expect(getButton("Log days")).toBeDisabled();
  expect(getButton("Mark as days off")).toBeDisabled();
});

test("names the students who missed each day", async () => {
  await openBackfill();

  expect(getCheckbox("Wednesday, January 6, Ada · 20 min")).toBeOnTheScreen();
  expect(getCheckbox("Thursday, Dec 31, 2026, Everyone · 2 h 15 min")).toBeOnTheScreen();
});

test("logs only the checked day", async () => {
  const { user, database } = await openBackfill();

  await user.press(getCheckbox(/January 6/));
  await user.press(getButton("Log 1 day"));

  expect((await database.readTables()).activityLogs.slice(2)).toMatchObject([
    { date: "2027-01-06" },
  ]);
  expect(getCheckbox("Select all, 3 days not logged")).not.toBeChecked();
});

test("clears the selection when Select all is pressed again", async () => {
  const { user } = await selectAllDays();

  await user.press(getCheckbox(/^Select all/));

  expect(screen.queryAllByRole("checkbox", { checked: true })).toHaveLength(0);
});

test("clears the selection when the filter changes", async () => {
  const { user } = await selectAllDays();

  await user.press(screen.getByRole("radio", { name: "Ben" }));

  expect(getCheckbox(/Dec 31, 2026, Ben/)).not.toBeChecked();
});

test("acts only for the student of the route", async () => {
  const { user, database } = await openBackfill({}, "?studentId=ben");

  await user.press(getCheckbox(/Dec 31/));
  await user.press(getButton("Mark as day off"));

  expect((await database.readTables()).daysOff).toMatchObject([{ studentId: "ben" }]);
});

test("widens to the year's start, before the first log", async () => {
  const { user } = await openBackfill({
    schoolYears: [buildSchoolYear({ startDate: "2026-12-16" })],
  });

  await user.press(screen.getByRole("radio", { name: "Whole year" }));

  expect(getCheckbox(/Dec 16, 2026/)).not.toBeChecked();
});

describe.each([
  ["Log 4 days", "Logged 4 days"],
  ["Mark as days off", "Marked 4 days off"],
])("%s", (buttonName, toastMessage) => {
  test("ends in the all-caught-up state", async () => {
    const { user } = await selectAllDays();

    await user.press(getButton(buttonName));

    expect(screen.getByText(toastMessage)).toBeOnTheScreen();
    expect(screen.getByText("All caught up")).toBeOnTheScreen();
  });

  test("is reversed by Undo", async () => {
    const { user, database } = await selectAllDays();
    const initialTables = await database.readTables();
    await user.press(getButton(buttonName));

    await user.press(getButton("Undo"));

    expect(await database.readTables()).toEqual(initialTables);
    expect(getCheckbox("Select all, 4 days not logged")).not.toBeChecked();
  });

  test("writes once for a double tap", async () => {
    const { services } = await selectAllDays();

    fireEvent.press(getButton(buttonName));
    fireEvent.press(getButton(buttonName));
    await flushUpdates();

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test("keeps the selection when the write fails", async () => {
    const { user, database } = await selectAllDays();
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton(buttonName));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(getCheckbox("Select all, 4 of 4 days · 3 h 40 min")).toBeChecked();
  });
});

test.each([
  ["Add a schedule", { scheduleItems: [] }],
  ["Add a school year", { schoolYears: [] }],
  ["Show the whole year", { activityLogs: [] }],
])("offers %p for %j", async (buttonName, records) => {
  await openBackfill(records);

  expect(getButton(buttonName)).toBeOnTheScreen();
});
