import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../../support/renderApp";
import { buildLog, buildStudent, buildSubject, createSeed } from "../../support/seeds";

/** Opens Ada's 45 minutes of Math from History. */
async function openLog(records = {}) {
  const log = buildLog({ id: "log", source: "schedule", note: "Fractions" });
  const seed = createSeed({
    students: [buildStudent(), buildStudent({ name: "Ben" })],
    activityLogs: [log],
    ...records,
  });
  const app = await renderApp({ route: "/history", seed });
  await app.user.press(getButton("Math, Ada · Fractions, 45 min"));
  return { ...app, log, readLogs: async () => (await app.database.readTables()).activityLogs };
}

describe("editing", () => {
  test("changes only the edited value and keeps the source", async () => {
    const { user, log, readLogs } = await openLog();
    await user.press(screen.getByRole("radio", { name: "30 min" }));

    await user.press(getButton("Save"));

    expect(await readLogs()).toEqual([
      { ...log, durationMinutes: 30, updatedAt: expect.any(String) },
    ]);
  });

  test("moves the log to another student", async () => {
    const { user } = await openLog();
    await user.press(screen.getByRole("radio", { name: "Ben" }));

    await user.press(getButton("Save"));

    expect(getButton(/^Math/)).toHaveAccessibleName("Math, Ben · Fractions, 45 min");
  });

  test("keeps the log's archived student and subject valid", async () => {
    const { user, readLogs } = await openLog({
      students: [buildStudent({ isArchived: true })],
      subjects: [buildSubject({ isArchived: true })],
    });
    expect(screen.getByRole("radio", { name: "Ada" })).toBeChecked();
    expect(screen.getByRole("radio", { name: "Math" })).toBeChecked();
    await user.press(screen.getByRole("radio", { name: "30 min" }));

    await user.press(getButton("Save"));

    expect(await readLogs()).toMatchObject([{ durationMinutes: 30 }]);
  });

  test("Undo restores the previous values", async () => {
    const { user, log, readLogs } = await openLog();
    await user.press(screen.getByRole("radio", { name: "30 min" }));
    await user.press(getButton("Save"));

    await user.press(getButton("Undo"));

    expect(await readLogs()).toEqual([log]);
  });

  test("keeps the log and the form when the write fails", async () => {
    const { user, database, log, readLogs } = await openLog();
    await user.paste(screen.getByLabelText("Note (optional)"), "Decimals");
    database.failNextStatement(/^insert/);

    await user.press(getButton("Save"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Decimals");
    expect(await readLogs()).toEqual([log]);
  });

  test("shows the not-found state for an unknown logId", async () => {
    await renderApp({ route: "/logs/missing" });

    expect(screen.getByText("This log isn't here")).toBeVisible();
  });
});

describe("deleting", () => {
  test("keeps the log after Cancel", async () => {
    const { user, log, readLogs } = await openLog();
    await user.press(getButton("Delete"));

    await user.press(getButton("Cancel"));

    expect(await readLogs()).toEqual([log]);
  });

  test("returns to History after confirmation, even from a changed form", async () => {
    const { user } = await openLog();
    await user.press(screen.getByRole("radio", { name: "30 min" }));
    await user.press(getButton("Delete"));

    await user.press(getButton("Delete"));

    expect(screen.getByText("No activities logged yet.")).toBeVisible();
  });

  test("Undo restores the log", async () => {
    const { user, log, readLogs } = await openLog();
    await user.press(getButton("Delete"));
    await user.press(getButton("Delete"));

    await user.press(getButton("Undo"));

    expect(await readLogs()).toEqual([log]);
  });

  test("shows a failed deletion in the dialog", async () => {
    const { user, database } = await openLog();
    await user.press(getButton("Delete"));
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Delete"));

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  });
});
