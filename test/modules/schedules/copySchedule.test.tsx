import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { createScheduleSeed, listScheduleRows } from "../../support/schedule";
import { buildScheduleItem, buildStudent, createSeed, type Seed } from "../../support/seeds";

describe("Copy day to…", () => {
  async function openMondaySheet() {
    const seed = createScheduleSeed(buildScheduleItem({ weekday: 3, subjectId: "art" }));
    const app = await renderApp({ route: "/students/ada/schedule", seed });
    await app.user.press(getButton("Monday, Copy day to…"));
    return app;
  }

  async function openWednesdayDialog() {
    const app = await openMondaySheet();
    await app.user.press(screen.getByRole("checkbox", { name: /^Wednesday/ }));
    await app.user.press(getButton("Copy"));
    return app;
  }

  test("does not offer the source day", async () => {
    await openMondaySheet();

    expect(screen.queryByRole("checkbox", { name: /^Monday/ })).toBeNull();
  });

  test("disables Copy while no day is selected", async () => {
    await openMondaySheet();

    expect(getButton("Copy")).toBeDisabled();
  });

  test("Weekdays selects Tuesday to Friday", async () => {
    const { user } = await openMondaySheet();

    await user.press(screen.getByRole("checkbox", { name: "Weekdays" }));
    await user.press(getButton("Copy"));

    expect(screen.getByText(/on Tuesday, Wednesday, Thursday and Friday\./)).toBeVisible();
  });

  test("a second press on Weekdays clears the selection", async () => {
    const { user } = await openMondaySheet();
    await user.press(screen.getByRole("checkbox", { name: "Weekdays" }));

    await user.press(screen.getByRole("checkbox", { name: "Weekdays" }));

    expect(screen.queryAllByRole("checkbox", { checked: true })).toHaveLength(0);
  });

  test("a double tap on Append appends once", async () => {
    await openWednesdayDialog();

    fireEvent.press(getButton("Append"));
    fireEvent.press(getButton("Append"));
    await flushUpdates();

    expect(listScheduleRows("Wednesday")).toEqual(["Art, 1 h", "Math, 1 h", "PE, 30 min"]);
  });

  test.each(["Replace", "Append"])("Undo reverts %s", async (buttonName) => {
    const { user } = await openWednesdayDialog();
    await user.press(getButton(buttonName));

    await user.press(getButton("Undo"));

    expect(listScheduleRows("Wednesday")).toEqual(["Art, 1 h"]);
  });

  test("Cancel copies nothing", async () => {
    const { user } = await openWednesdayDialog();

    await user.press(getButton("Cancel"));
    await user.press(getButton("Close"));

    expect(listScheduleRows("Wednesday")).toEqual(["Art, 1 h"]);
  });

  test("keeps the dialog open when the write fails", async () => {
    const { user, database } = await openWednesdayDialog();
    database.failNextStatement(/^insert/);

    await user.press(getButton("Replace"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(getButton("Replace")).toBeEnabled();
  });
});

describe("Copy another student's week", () => {
  const route = "/students/ben/schedule";

  async function openSourceSheet(seed: Seed) {
    const app = await renderApp({ route, seed });
    await app.user.press(getButton("Copy another student's week"));
    return app;
  }

  test("copies into an empty schedule without a question", async () => {
    const { user } = await openSourceSheet(createScheduleSeed());

    await user.press(getButton("Ada, 1 day · 1 h 30 min a week"));

    expect(listScheduleRows("Monday")).toEqual(["Math, 1 h", "PE, 30 min"]);
  });

  test.each([
    ["Replace", ["Math, 1 h", "PE, 30 min"]],
    ["Append", ["Art, 1 h", "Math, 1 h", "PE, 30 min"]],
  ])("%s changes an existing Monday to %j", async (buttonName, expected) => {
    const seed = createScheduleSeed(buildScheduleItem({ studentId: "ben", subjectId: "art" }));
    const { user } = await openSourceSheet(seed);
    await user.press(getButton(/^Ada/));

    await user.press(getButton(buttonName));

    expect(listScheduleRows("Monday")).toEqual(expected);
  });

  test("Undo restores a replaced week", async () => {
    const seed = createScheduleSeed(buildScheduleItem({ studentId: "ben", weekday: 6 }));
    const { user, database } = await openSourceSheet(seed);
    const initialTables = await database.readTables();
    await user.press(getButton(/^Ada/));
    await user.press(getButton("Replace"));

    await user.press(getButton("Undo"));

    expect(await database.readTables()).toEqual(initialTables);
  });

  test("shows a failed write in the sheet", async () => {
    const { user, database } = await openSourceSheet(createScheduleSeed());
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton(/^Ada/));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  });

  test("is hidden when only an archived student has a schedule", async () => {
    const seed = createSeed({
      students: [
        buildStudent({ isArchived: true }),
        buildStudent({ name: "Ben" }),
        buildStudent({ name: "Cora" }),
      ],
      scheduleItems: [buildScheduleItem()],
    });

    await renderApp({ route, seed });

    expect(screen.queryByRole("button", { name: "Copy another student's week" })).toBeNull();
  });
});
