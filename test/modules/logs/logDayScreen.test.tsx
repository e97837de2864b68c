import { fireEvent, screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { buildLog } from "../../support/seeds";
import { createScheduleSeed } from "./scheduleSeeds";

function openLogDay(query = "", records: Partial<Dataset> = {}) {
  return renderApp({ route: `/logs/day${query}`, seed: createScheduleSeed(records) });
}

function getCheckbox(name: string | RegExp) {
  return screen.getByRole("checkbox", { name });
}

describe("Log all", () => {
  test("logs every student's schedule", async () => {
    const { user, database } = await openLogDay();

    await user.press(getButton("Log all"));

    expect((await database.readTables()).activityLogs).toMatchObject([
      { studentId: "ada", subjectId: "math", durationMinutes: 60, isAway: false, note: null },
      { studentId: "ada", subjectId: "pe", durationMinutes: 30, isAway: true, note: null },
      { studentId: "ben", subjectId: "math", durationMinutes: 45, isAway: false, note: null },
    ]);
  });

  test("returns to a dashboard that says the day is logged", async () => {
    const { user } = await renderApp({ seed: createScheduleSeed() });

    await user.press(getButton("Log everyone's day, 3 left"));
    await user.press(getButton("Log all"));

    expect(screen.getByText("Logged")).toBeOnTheScreen();
    expect(getButton("Everyone's day is logged")).toBeVisible();
  });

  test("is reversed by Undo, which keeps earlier logs", async () => {
    const { user, database } = await openLogDay("", {
      activityLogs: [buildLog({ id: "earlier" })],
    });
    await user.press(getButton("Log all"));

    await user.press(getButton("Undo"));

    expect((await database.readTables()).activityLogs).toMatchObject([{ id: "earlier" }]);
  });

  test("saves once for a double tap", async () => {
    const { database } = await openLogDay();

    fireEvent.press(getButton("Log all"));
    fireEvent.press(getButton("Log all"));
    await flushUpdates();

    expect((await database.readTables()).activityLogs).toHaveLength(3);
  });

  test("saves nothing when one student would exceed 24 hours", async () => {
    const { user, database } = await openLogDay("", {
      activityLogs: [
        buildLog({ studentId: "ben", durationMinutes: 720 }),
        buildLog({ studentId: "ben", durationMinutes: 676 }),
      ],
    });

    await user.press(getButton("Log all"));

    expect(screen.getByText("Ben would have more than 24 hours on Jan 7, 2027.")).toBeVisible();
    expect((await database.readTables()).activityLogs).toHaveLength(2);
  });

  test("keeps the form when the write fails", async () => {
    const { user, database } = await openLogDay();
    await user.press(getCheckbox("Math for Ben"));
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Log all"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(getCheckbox("Math for Ben")).not.toBeChecked();
    expect((await database.readTables()).activityLogs).toEqual([]);
  });

  test("is disabled while no row is checked", async () => {
    const { user } = await openLogDay("?studentId=ben");

    await user.press(getCheckbox("Math for Ben"));

    expect(getButton("Log all")).toBeDisabled();
  });
});

describe("checking rows", () => {
  test("totals only the checked rows", async () => {
    const { user } = await openLogDay();

    await user.press(getCheckbox("Math for Ada"));

    expect(screen.getByText("2 activities · 1 h 15 min")).toBeVisible();
  });

  test("logs nothing for a skipped student", async () => {
    const { user, database } = await openLogDay();

    await user.press(getButton("Skip Ada"));
    await user.press(getButton("Log all"));

    expect((await database.readTables()).activityLogs).toMatchObject([{ studentId: "ben" }]);
  });

  test("leaves an already logged row unchecked when its student is included again", async () => {
    const { user } = await openLogDay("", { activityLogs: [buildLog({ source: "schedule" })] });

    await user.press(getButton("Skip Ada"));
    await user.press(getButton("Include Ada"));

    expect(getCheckbox("Math for Ada, Already logged")).not.toBeChecked();
    expect(getCheckbox("PE for Ada, Away")).toBeChecked();
  });

  test("logs an already logged row again once it is checked", async () => {
    const { user, database } = await openLogDay("?studentId=ben", {
      activityLogs: [buildLog({ studentId: "ben", source: "schedule" })],
    });

    await user.press(getCheckbox("Math for Ben, Already logged"));
    await user.press(getButton("Log all"));

    expect((await database.readTables()).activityLogs).toHaveLength(2);
  });

  test("keeps a row checked, with a hint, after manual logs of its subject", async () => {
    await openLogDay("", {
      activityLogs: [buildLog({ durationMinutes: 10 }), buildLog({ durationMinutes: 20 })],
    });

    expect(getCheckbox("Math for Ada, 30 min logged separately")).toBeChecked();
  });
});

describe("a weekday without items", () => {
  test("links to that weekday in the schedule editor", async () => {
    const { user, router } = await openLogDay("?studentId=ada&date=2027-01-05");
    expect(screen.getByText("No schedule for Tuesday")).toBeVisible();

    await user.press(getButton("Edit schedule"));

    expect(router.getPathnameWithParams()).toBe("/students/ada/schedule?weekday=2");
  });

  test("shows new items and keeps other edits on return from the editor", async () => {
    const { user } = await openLogDay("?date=2027-01-06");
    await user.press(getCheckbox("Math for Ada"));
    await user.press(getButton("No schedule for Wednesday, Edit schedule"));

    await user.press(getButton("Thursday, Copy day to…"));
    await user.press(getCheckbox(/^Wednesday/));
    await user.press(getButton("Copy"));
    await user.press(getButton("Replace"));
    await user.press(getButton("Back"));

    expect(getCheckbox("Math for Ben")).toBeChecked();
    expect(getCheckbox("Math for Ada")).not.toBeChecked();
  });

  test("offers Log Activity for the same student and date", async () => {
    const { user, router } = await openLogDay("?studentId=ada&date=2027-01-05");

    await user.press(getButton("Log something else"));

    expect(router.getPathnameWithParams()).toBe("/logs/new?studentId=ada&date=2027-01-05");
  });
});

test("shows the not-found state for an unknown studentId", async () => {
  await openLogDay("?studentId=missing");

  expect(screen.getByText("This student isn't here")).toBeVisible();
});

test("offers to add a student when there is none", async () => {
  await renderApp({ route: "/logs/day" });

  expect(getButton("Add a student")).toBeVisible();
});
