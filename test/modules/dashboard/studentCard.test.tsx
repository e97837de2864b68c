import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";
import { listDates } from "@/lib/localDate";

import { getButton, renderApp } from "../../support/renderApp";
import {
  buildGoal,
  buildLog,
  buildScheduleItem,
  buildSchoolDayGoal,
  buildSchoolYear,
  CORE_TYPE_ID,
  createSeed,
} from "../../support/seeds";

/** Ada has 29 hours of Core on three dates, 9 of them away from home. */
function renderCard(tables: Partial<Dataset> = {}) {
  const activityLogs = [
    buildLog({ date: "2027-01-04", durationMinutes: 600 }),
    buildLog({ date: "2027-01-05", durationMinutes: 600 }),
    buildLog({ date: "2027-01-06", durationMinutes: 540, isAway: true }),
  ];
  return renderApp({ seed: createSeed({ activityLogs, ...tables }) });
}

test("shows 29 h of 100 h as 29%", async () => {
  await renderCard({ goals: [buildGoal({ typeId: CORE_TYPE_ID })] });

  expect(screen.getByText("29 h / 100 h")).toBeVisible();
  expect(screen.getByText("29%")).toBeVisible();
});

test("caps the bar of an exceeded goal and shows the true percentage", async () => {
  await renderCard({ goals: [buildGoal({ targetMinutes: 1200 })] });

  expect(screen.getByRole("progressbar", { name: "Overall for Ada" })).toHaveAccessibilityValue({
    now: 100,
  });
  expect(screen.getByText("145%")).toBeVisible();
});

test("shows hours without a bar for the total and for types without a goal", async () => {
  await renderCard();

  expect(screen.getAllByText("29 h")).toHaveLength(2);
  expect(screen.getByText("0 h")).toBeVisible();
  expect(screen.queryByRole("progressbar")).toBeNull();
});

test("excludes away logs from an at-home goal", async () => {
  await renderCard({ goals: [buildGoal({ typeId: CORE_TYPE_ID, isHomeOnly: true })] });

  expect(
    screen.getByRole("progressbar", { name: "Core at home for Ada" }),
  ).toHaveAccessibilityValue({ text: "20%" });
});

test("marks only the goal that is furthest behind", async () => {
  await renderCard({
    goals: [
      buildGoal({ targetMinutes: 200 * 60 }),
      buildGoal({ typeId: CORE_TYPE_ID, targetMinutes: 300 * 60 }),
    ],
  });

  expect(screen.getByHintText("Furthest behind")).toHaveAccessibleName("Core for Ada");
});

test("marks no goal of a student who is on pace", async () => {
  await renderCard({ goals: [buildGoal({ targetMinutes: 40 * 60 })] });

  expect(screen.queryByHintText("Furthest behind")).toBeNull();
});

test("shows a school day goal in days", async () => {
  await renderCard({ schoolDayGoals: [buildSchoolDayGoal()] });

  expect(screen.getByText("3 / 180 days")).toBeVisible();
});

test.each([
  ["2027-01-04", "2027-06-30", "Ada, Grade 3 · 3 school days, On pace"],
  ["2026-10-29", "2027-03-17", "Ada, Grade 3 · 3 school days, 21 h behind"],
  ["2026-08-01", "2027-01-06", "Ada, Grade 3 · 3 school days, 71 h short"],
  ["2027-01-08", "2027-06-30", "Ada, Grade 3 · 0 school days"],
])("for a year from %s to %s has the header %s", async (startDate, endDate, expected) => {
  await renderCard({
    schoolYears: [buildSchoolYear({ startDate, endDate })],
    goals: [buildGoal()],
  });

  expect(getButton(/^Ada,/)).toHaveAccessibleName(expected);
});

test.each([
  [/^Log activity for Ada/, "/logs/new?studentId=ada"],
  [/^Log today's schedule for Ada/, "/logs/day?studentId=ada"],
  [/^Ada,/, "/students/ada"],
])("the button %s opens %s", async (name, expected) => {
  const { user, router } = await renderCard();

  await user.press(getButton(name));

  expect(router.getPathnameWithParams()).toBe(expected);
});

test("links only to the goals when goals and schedule are both missing", async () => {
  const { user, router } = await renderCard();

  await user.press(getButton(/^Add .* for Ada$/));

  expect(router.getPathnameWithParams()).toBe("/school-years/current/goals");
});

test("links to a missing schedule once goals exist", async () => {
  const { user, router } = await renderCard({ goals: [buildGoal()] });

  await user.press(getButton("Add a weekly schedule for Ada"));

  expect(router.getPathname()).toBe("/students/ada/schedule");
});

test("has no setup link once goals and a schedule exist", async () => {
  await renderCard({ goals: [buildGoal()], scheduleItems: [buildScheduleItem()] });

  expect(screen.queryByRole("button", { name: /^Add .* for Ada$/ })).toBeNull();
});

test("sums 180 logs of 20 minutes to 60 h", async () => {
  const dates = listDates({ startDate: "2026-10-01", endDate: "2026-12-29" });
  const activityLogs = [...dates, ...dates].map((date) => buildLog({ date, durationMinutes: 20 }));

  await renderCard({ activityLogs, goals: [buildGoal()] });

  expect(screen.getByText("60 h / 100 h")).toBeVisible();
});
