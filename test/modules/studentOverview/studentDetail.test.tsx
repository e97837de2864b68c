import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";
import { listDates } from "@/lib/localDate";

import { getButton, renderApp } from "../../support/renderApp";
import {
  buildGoal,
  buildLog,
  buildScheduleItem,
  buildSchoolYear,
  buildStudent,
  buildSubject,
  createSeed,
} from "../../support/seeds";

function renderDetail(tables: Partial<Dataset> = {}) {
  return renderApp({ route: "/students/ada", seed: createSeed(tables) });
}

/** 400 of 900 hours on 40 dates, after 90 of 180 planned days. */
function buildHalfYearTables(): Partial<Dataset> {
  const dates = listDates({ startDate: "2026-10-01", endDate: "2026-11-09" });
  return {
    schoolYears: [buildSchoolYear({ startDate: "2026-09-03", endDate: "2027-05-12" })],
    goals: [buildGoal({ targetMinutes: 54_000 })],
    activityLogs: dates.map((date) => buildLog({ date, durationMinutes: 600 })),
  };
}

test("shows the year's hours, school days and hours needed weekly", async () => {
  await renderDetail(buildHalfYearTables());

  expect(screen.getByLabelText("This year: 400 h")).toBeVisible();
  expect(screen.getByLabelText("School days: 40")).toBeVisible();
  expect(screen.getByLabelText("Needed weekly: 27.8 h")).toBeVisible();
});

test("shows a goal's pace and the hours a week needed to finish", async () => {
  await renderDetail(buildHalfYearTables());

  expect(screen.getByText("50 h behind")).toBeVisible();
  expect(screen.getByText("Needs 27.8 h a week")).toBeVisible();
});

test("shows an archived student's progress without a pace", async () => {
  await renderDetail({ ...buildHalfYearTables(), students: [buildStudent({ isArchived: true })] });

  expect(screen.getByText("400 h / 900 h")).toBeVisible();
  expect(screen.queryByText(/behind|27\.8/)).toBeNull();
});

test("lists logged subjects with the most hours first", async () => {
  await renderDetail({
    subjects: ["Art", "Math", "Music"].map((name) => buildSubject({ name })),
    activityLogs: [
      buildLog({ subjectId: "art", durationMinutes: 30 }),
      buildLog({ durationMinutes: 90 }),
    ],
  });

  const texts = screen
    .getAllByText(/^(Art|Math|Music|\d\.5 h)$/)
    .map((text) => text.props.children);

  expect(texts).toEqual(["Math", "1.5 h", "Art", "0.5 h"]);
});

test("opens Log Activity from an empty subject list", async () => {
  const { user } = await renderDetail();

  await user.press(getButton("Log an activity, Nothing logged this year yet"));

  expect(screen.getByRole("heading", { name: "Log Activity" })).toBeVisible();
});

test("offers no log action in an archived student's empty subject list", async () => {
  await renderDetail({ students: [buildStudent({ isArchived: true })] });

  expect(screen.getByText("Nothing logged this year")).toBeVisible();
  expect(screen.queryByText("Log an activity")).toBeNull();
});

test("summarizes the weekly schedule", async () => {
  await renderDetail({
    scheduleItems: [buildScheduleItem(), buildScheduleItem({ weekday: 3, durationMinutes: 45 })],
  });

  expect(getButton("Weekly Schedule, 2 days · 1 h 45 min a week")).toBeVisible();
});

test.each([
  [null, "Goals, Same as everyone"],
  ["ada", "Goals, Set for this student"],
])("describes a goal with studentId %s as %s", async (studentId, expected) => {
  await renderDetail({ goals: [buildGoal({ studentId })] });

  expect(getButton(expected)).toBeVisible();
});

test.each([
  [/^Weekly Schedule/, "/students/ada/schedule"],
  [/^Goals/, "/school-years/current/goals?studentId=ada"],
  [/^Report/, "/export?format=report&studentId=ada"],
])("the row %s opens %s", async (name, expected) => {
  const { user, router } = await renderDetail();

  await user.press(getButton(name));

  expect(router.getPathnameWithParams()).toBe(expected);
});

test("opens the school year form from Goals when there is no year", async () => {
  const { user, router } = await renderDetail({ schoolYears: [] });

  await user.press(getButton("Goals, Add a school year first"));

  expect(router.getPathname()).toBe("/school-years/new");
});

test("shows the not-found state for an unknown studentId", async () => {
  await renderDetail({ students: [] });

  expect(screen.getByText("This student isn't here")).toBeVisible();
});

describe("grade by school year", () => {
  async function selectPastGrade() {
    const previousYear = {
      id: "previous",
      name: "2025/26",
      startDate: "2025-08-01",
      endDate: "2026-06-30",
    };
    const app = await renderDetail({
      schoolYears: [buildSchoolYear(), buildSchoolYear({ ...previousYear, isActive: false })],
    });
    await app.user.press(getButton("2025/26, Grade 3"));
    await app.user.press(screen.getByRole("radio", { name: "Grade 2" }));
    return app;
  }

  test("is absent in the first year", async () => {
    await renderDetail();

    expect(screen.queryByText("Grade by school year")).toBeNull();
  });

  test("corrects a past grade and keeps the current one", async () => {
    const { user } = await selectPastGrade();

    await user.press(getButton("Save"));

    expect(getButton("2025/26, Grade 2")).toBeVisible();
    expect(screen.getByText("Grade 3 · 2026/27")).toBeVisible();
  });

  test("keeps the selected grade when the write fails", async () => {
    const { user, database } = await selectPastGrade();
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Save"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(screen.getByRole("radio", { name: "Grade 2" })).toBeChecked();
  });
});
