import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { buildLog, buildSchoolYear, createSeed, seedSingleStudent } from "../../support/seeds";

async function fillNewStudent(name: string) {
  const app = await renderApp({ route: "/students/new", seed: seedSingleStudent });
  await app.user.paste(screen.getByLabelText("Name"), name);
  await app.user.press(screen.getByRole("radio", { name: "Grade 5" }));
  return app;
}

test("saves the trimmed name and the grade", async () => {
  const { user, database } = await fillNewStudent("  Ben ");

  await user.press(getButton("Save"));

  expect((await database.readTables()).students).toContainEqual(
    expect.objectContaining({ name: "Ben", gradeLevel: "5" }),
  );
});

test("closes the form after saving", async () => {
  const { user, router } = await fillNewStudent("Ben");

  await user.press(getButton("Save"));

  expect(router.getPathname()).toBe("/");
});

test("writes once for a double tap", async () => {
  const { services } = await fillNewStudent("Ben");

  fireEvent.press(getButton("Save"));
  fireEvent.press(getButton("Save"));
  await flushUpdates();

  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test("shows an inline error for a name that differs only by case", async () => {
  const { user } = await fillNewStudent("ADA");

  await user.press(getButton("Save"));

  expect(screen.getByText("You already have a student with this name.")).toBeVisible();
});

test("keeps the form values when the write fails", async () => {
  const { user, database } = await fillNewStudent("Ben");
  database.failNextStatement(/^COMMIT/);

  await user.press(getButton("Save"));

  expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ben");
});

test("saves on a retry after a failed write", async () => {
  const { user, database } = await fillNewStudent("Ben");
  database.failNextStatement(/^COMMIT/);
  await user.press(getButton("Save"));

  await user.press(getButton("Save"));

  expect((await database.readTables()).students).toHaveLength(2);
});

test("keeps a changed form open after Keep editing", async () => {
  const { user } = await fillNewStudent("Ben");

  await user.press(getButton("Close"));
  await user.press(getButton("Keep editing"));

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Ben");
});

test("closes a changed form after Discard", async () => {
  const { user, router } = await fillNewStudent("Ben");

  await user.press(getButton("Close"));
  await user.press(getButton("Discard"));

  expect(router.getPathname()).toBe("/");
});

test("shows the not-found state for an unknown studentId", async () => {
  await renderApp({ route: "/students/missing/edit" });

  expect(screen.getByText("This student isn't here")).toBeVisible();
});

test("exports grade 3 for a year that ended before the grade changed to 4", async () => {
  const { user, services } = await renderApp({
    route: "/students/ada/edit",
    seed: createSeed({
      schoolYears: [buildSchoolYear({ endDate: "2027-01-06" })],
      activityLogs: [buildLog({ date: "2027-01-06" })],
    }),
  });
  await user.press(screen.getByRole("radio", { name: "Grade 4" }));
  await user.press(getButton("Save"));
  await user.press(getButton("Settings"));
  await user.press(getButton(/^Export/));

  await user.press(getButton("Export CSV"));

  expect(services.storedFiles.get("school-log_2026-27_20270107.csv")).toContain(
    "2027-01-06,Ada,3,",
  );
});
