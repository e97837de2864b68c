import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../../support/renderApp";
import { buildLog, buildStudent, createSeed } from "../../support/seeds";

function renderDetail({ isArchived = false } = {}) {
  return renderApp({
    route: "/students/ada",
    seed: createSeed({
      students: [buildStudent({ isArchived })],
      activityLogs: [buildLog(), buildLog({ date: "2020-01-06" })],
    }),
  });
}

test("archives the student and keeps the logs", async () => {
  const { user, database } = await renderDetail();

  await user.press(getButton(/^Archive student/));

  const { students, activityLogs } = await database.readTables();
  expect(students).toMatchObject([{ isArchived: true }]);
  expect(activityLogs).toHaveLength(2);
});

test("reverts archiving through Undo", async () => {
  const { user, database } = await renderDetail();
  await user.press(getButton(/^Archive student/));

  await user.press(getButton("Undo"));

  expect((await database.readTables()).students).toMatchObject([{ isArchived: false }]);
});

test("restores an archived student", async () => {
  const { user, database } = await renderDetail({ isArchived: true });

  await user.press(getButton("Restore"));

  expect((await database.readTables()).students).toMatchObject([{ isArchived: false }]);
});

test("shows an error when archiving fails", async () => {
  const { user, database } = await renderDetail();
  database.failNextStatement(/^COMMIT/);

  await user.press(getButton(/^Archive student/));

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
});

test("counts logs outside every year in the delete warning", async () => {
  const { user } = await renderDetail();

  await user.press(getButton("Delete student"));

  expect(screen.getByText(/2 logs, schedule and goals will be deleted too/)).toBeVisible();
});

test("warns about logs without a count when the count fails to load", async () => {
  const { user, database } = await renderApp({ seed: createSeed({ activityLogs: [buildLog()] }) });
  database.failNextStatement(/^select count.* from "activity_logs"/);
  await user.press(getButton(/^Ada, /));

  await user.press(getButton("Delete student"));

  expect(screen.getByText(/student's logs, schedule and goals will be deleted too/)).toBeVisible();
});

test("archives from the delete warning", async () => {
  const { user, database } = await renderDetail();
  await user.press(getButton("Delete student"));

  await user.press(getButton("Archive instead"));

  expect((await database.readTables()).students).toMatchObject([{ isArchived: true }]);
});

test("omits Archive from the delete warning of an archived student", async () => {
  const { user } = await renderDetail({ isArchived: true });

  await user.press(getButton("Delete student"));

  expect(screen.queryByRole("button", { name: "Archive instead" })).toBeNull();
});

test("keeps the student after Cancel", async () => {
  const { user, database } = await renderDetail();
  await user.press(getButton("Delete student"));

  await user.press(getButton("Cancel"));

  expect((await database.readTables()).students).toHaveLength(1);
});

test("leaves the detail screen after deleting", async () => {
  const { user, router } = await renderDetail();
  await user.press(getButton("Delete student"));

  await user.press(getButton("Delete"));

  expect(router.getPathname()).toBe("/");
});

test("keeps the dialog open with an error when deleting fails", async () => {
  const { user, database } = await renderDetail();
  await user.press(getButton("Delete student"));
  database.failNextStatement(/^COMMIT/);

  await user.press(getButton("Delete"));

  expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  expect(getButton("Delete")).toBeVisible();
});
