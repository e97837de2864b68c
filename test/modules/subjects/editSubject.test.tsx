import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";

import { getButton, renderApp } from "../../support/renderApp";
import {
  buildGoal,
  buildLog,
  buildScheduleItem,
  buildSubject,
  createSeed,
  ELECTIVE_TYPE_ID,
} from "../../support/seeds";

async function openMath(records: Partial<Dataset> = {}) {
  const app = await renderApp({ route: "/subjects", seed: createSeed(records) });
  await app.user.press(getButton(/^Math/));
  return app;
}

test("shows the new name in the list after Save", async () => {
  const { user } = await openMath();
  await user.paste(screen.getByLabelText("Name"), "Algebra");

  await user.press(getButton("Save"));

  expect(getButton("Algebra")).toBeVisible();
});

test("counts past hours toward the goal of the new type", async () => {
  const seed = createSeed({
    goals: [buildGoal({ typeId: ELECTIVE_TYPE_ID, targetMinutes: 600 })],
    activityLogs: [buildLog({ durationMinutes: 120 })],
  });
  const { user } = await renderApp({ route: "/subjects/math", seed });
  await user.press(screen.getByRole("radio", { name: "Elective" }));

  await user.press(getButton("Save"));

  expect(screen.getByRole("progressbar", { name: "Elective for Ada" })).toHaveAccessibilityValue({
    text: "20%",
  });
});

test("keeps the form values when the write fails", async () => {
  const { user, database } = await openMath();
  await user.paste(screen.getByLabelText("Name"), "Algebra");
  database.failNextStatement(/^COMMIT/);

  await user.press(getButton("Save"));

  expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Algebra");
});

test("shows the not-found state for an unknown subjectId", async () => {
  await renderApp({ route: "/subjects/missing" });

  expect(screen.getByText("This subject isn't here")).toBeVisible();
});

describe("Archive", () => {
  test("moves the subject to the Archived group", async () => {
    const { user } = await openMath();

    await user.press(getButton(/^Archive subject/));

    expect(screen.getByRole("heading", { name: "Archived" })).toBeVisible();
    expect(getButton("Math, Core")).toBeVisible();
  });

  test("keeps a form with unsaved changes open", async () => {
    const { user } = await openMath();
    await user.paste(screen.getByLabelText("Name"), "Algebra");

    await user.press(getButton(/^Archive subject/));

    expect(getButton(/^Restore subject/)).toBeVisible();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Algebra");
  });

  test("shows a failed write", async () => {
    const { user, database } = await openMath();
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton(/^Archive subject/));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  });
});

test("Restore clears isArchived", async () => {
  const { user, database } = await openMath({ subjects: [buildSubject({ isArchived: true })] });

  await user.press(getButton(/^Restore subject/));

  expect((await database.readTables()).subjects).toMatchObject([{ isArchived: false }]);
});

describe("Delete", () => {
  test("warns that a scheduled subject leaves its schedules", async () => {
    const { user } = await openMath({ scheduleItems: [buildScheduleItem()] });

    await user.press(getButton("Delete subject"));

    expect(screen.getByText("It will also be removed from 1 weekly schedule.")).toBeVisible();
  });

  test("returns to the list without the subject, even from a changed form", async () => {
    const { user } = await openMath();
    await user.paste(screen.getByLabelText("Name"), "Algebra");
    await user.press(getButton("Delete subject"));

    await user.press(getButton("Delete"));

    expect(screen.getAllByText("No subjects yet")).toHaveLength(2);
  });

  test("shows a failed write in the dialog", async () => {
    const { user, database } = await openMath();
    await user.press(getButton("Delete subject"));
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Delete"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  });

  test("is blocked for a subject with logs", async () => {
    const { user } = await openMath({ activityLogs: [buildLog()] });

    await user.press(getButton("Delete subject"));

    expect(screen.getByText("Math can't be deleted")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  });

  test("offers Archive for a subject with logs", async () => {
    const { user, database } = await openMath({ activityLogs: [buildLog()] });
    await user.press(getButton("Delete subject"));

    await user.press(getButton("Archive"));

    expect((await database.readTables()).subjects).toMatchObject([{ isArchived: true }]);
  });
});
