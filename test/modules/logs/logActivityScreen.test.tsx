import { fireEvent, screen } from "@testing-library/react-native";

import { useSelectedStudentStore } from "@/modules/students/store/selectedStudentStore";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { buildLog, buildStudent, buildSubject, createSeed } from "../../support/seeds";
import { fillForm } from "./logActivitySupport";

function createFamilySeed(records = {}) {
  return createSeed({
    students: [
      buildStudent(),
      buildStudent({ name: "Ben" }),
      buildStudent({ name: "Cora", isArchived: true }),
    ],
    ...records,
  });
}

describe("saving", () => {
  test("stores every field", async () => {
    const { user, readLogs } = await fillForm();
    await user.paste(screen.getByLabelText("Hours"), "1");
    await user.press(screen.getByRole("radio", { name: "Yesterday" }));
    await user.paste(screen.getByLabelText("Note (optional)"), " Museum trip ");
    await user.press(screen.getByRole("switch", { name: "Away from home" }));

    await user.press(getButton("Save"));

    expect(await readLogs()).toMatchObject([
      {
        studentId: "ada",
        subjectId: "math",
        durationMinutes: 105,
        date: "2027-01-06",
        note: "Museum trip",
        isAway: true,
        source: "manual",
      },
    ]);
  });

  test("closes the form and shows the Logged toast", async () => {
    const app = await fillForm();

    await app.user.press(getButton("Save"));

    expect(app.router.getPathname()).toBe("/");
    expect(screen.getByText("Logged")).toBeOnTheScreen();
  });

  test("Undo removes only the new log", async () => {
    const seed = createSeed({ activityLogs: [buildLog({ id: "earlier" })] });
    const { user, readLogs } = await fillForm({ seed });
    await user.press(getButton("Save"));

    await user.press(getButton("Undo"));

    expect(await readLogs()).toMatchObject([{ id: "earlier" }]);
  });

  test("offers Undo again after a failed Undo", async () => {
    const { user, database, readLogs } = await fillForm();
    await user.press(getButton("Save"));
    database.failNextStatement(/^COMMIT/);
    await user.press(getButton("Undo"));

    await user.press(getButton("Undo"));

    expect(await readLogs()).toEqual([]);
  });

  test("saves once for a double tap", async () => {
    const { readLogs } = await fillForm();

    fireEvent.press(getButton("Save"));
    fireEvent.press(getButton("Save"));
    await flushUpdates();

    expect(await readLogs()).toHaveLength(1);
  });

  test("leaves no rows and keeps the form when the write fails after the insert", async () => {
    const { user, database, readLogs } = await fillForm({ seed: createFamilySeed() });
    await user.press(screen.getByRole("checkbox", { name: "Everyone" }));
    await user.paste(screen.getByLabelText("Note (optional)"), "Fractions");
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Save"));

    expect(await readLogs()).toEqual([]);
    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("Fractions");
  });

  test("asks before closing a changed form", async () => {
    const { user } = await fillForm();

    await user.press(getButton("Close"));

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("choices", () => {
  test("Everyone logs each student who is not archived", async () => {
    const { user, readLogs } = await fillForm({ seed: createFamilySeed() });
    await user.press(screen.getByRole("checkbox", { name: "Everyone" }));

    await user.press(getButton("Save"));

    expect(await readLogs()).toMatchObject([{ studentId: "ada" }, { studentId: "ben" }]);
  });

  test.each([
    ["/logs/new", "Ada"],
    ["/logs/new?studentId=ben", "Ben"],
  ])("%s preselects %s while the dashboard shows Ada", async (route, expectedName) => {
    useSelectedStudentStore.getState().selectStudent("ada");

    await renderApp({ route, seed: createFamilySeed() });

    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(expectedName);
  });

  test("hides an archived subject", async () => {
    const subjects = [buildSubject(), buildSubject({ name: "Latin", isArchived: true })];

    await fillForm({ seed: createSeed({ subjects }) });

    expect(screen.queryByRole("radio", { name: "Latin" })).toBeNull();
  });

  test("offers the presets from Settings", async () => {
    await fillForm({ preferences: { presetMinutes: [20, 45] } });

    expect(screen.getAllByRole("radio", { name: /min$/ })).toHaveLength(2);
    expect(screen.getByRole("radio", { name: "20 min" })).toBeVisible();
  });

  test.each([
    ["students", "Add a student", "/students/new"],
    ["subjects", "Add a subject", "/subjects/new"],
  ])("with no %s, %s opens %s", async (tableName, buttonName, expectedPath) => {
    const app = await renderApp({ route: "/logs/new", seed: createSeed({ [tableName]: [] }) });

    await app.user.press(getButton(buttonName));

    expect(app.router.getPathname()).toBe(expectedPath);
  });
});

describe("validation", () => {
  test("shows an error beneath each missing choice", async () => {
    const seed = createFamilySeed({ subjects: [buildSubject(), buildSubject({ name: "Art" })] });
    const { user } = await renderApp({ route: "/logs/new", seed });

    await user.press(getButton("Save"));

    expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
      "Choose a student.",
      "Choose a subject.",
      "Enter between 1 minute and 12 hours.",
    ]);
  });

  test("names the student and date that exceed 24 hours", async () => {
    const activityLogs = [buildLog({ durationMinutes: 720 }), buildLog({ durationMinutes: 676 })];
    const { user } = await fillForm({ seed: createSeed({ activityLogs }) });

    await user.press(getButton("Save"));

    expect(screen.getByText("Ada would have more than 24 hours on Jan 7, 2027.")).toBeVisible();
  });

  test("rejects a pasted note of 501 characters without truncating it", async () => {
    const { user, readLogs } = await fillForm();
    await user.paste(screen.getByLabelText("Note (optional)"), "a".repeat(501));

    await user.press(getButton("Save"));

    expect(screen.getByText("501 / 500")).toBeVisible();
    expect(screen.getByText("Keep the note to 500 characters or fewer.")).toBeVisible();
    expect(await readLogs()).toEqual([]);
  });
});
