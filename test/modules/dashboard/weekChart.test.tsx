import { screen } from "@testing-library/react-native";

import { formatWeekOffset, formatWeekRange } from "@/modules/dashboard/model/week";

import { changeAppState, getButton, renderApp } from "../../support/renderApp";
import {
  buildGoal,
  buildLog,
  buildSchoolYear,
  buildStudent,
  createSeed,
  seedSingleStudent,
} from "../../support/seeds";

function createTwoStudentSeed({ isBenArchived = false } = {}) {
  return createSeed({
    students: [buildStudent(), buildStudent({ name: "Ben", isArchived: isBenArchived })],
    activityLogs: [
      buildLog({ durationMinutes: 45, note: "Fractions" }),
      buildLog({ studentId: "ben", durationMinutes: 30, note: "Counting" }),
      buildLog({ date: "2026-12-29", durationMinutes: 90, note: "Decimals" }),
    ],
  });
}

function listBarNames() {
  return screen
    .getAllByRole("button", { name: /: [\d,]+ minutes?$/ })
    .map((bar) => bar.props.accessibilityLabel);
}

test("sums every student with All selected", async () => {
  await renderApp({ seed: createTwoStudentSeed() });

  expect(getButton("Thursday, January 7: 75 minutes")).toHaveTextContent("75");
  expect(screen.getByText("This week · 1 h 15 min")).toBeVisible();
});

test("omits archived students from the sum", async () => {
  await renderApp({ seed: createTwoStudentSeed({ isBenArchived: true }) });

  expect(getButton("Thursday, January 7: 45 minutes")).toBeVisible();
});

test("shows only the selected student's minutes", async () => {
  const { user } = await renderApp({ seed: createTwoStudentSeed() });

  await user.press(screen.getByRole("radio", { name: "Ben" }));

  expect(getButton("Thursday, January 7: 30 minutes")).toBeVisible();
});

test("steps to the previous week", async () => {
  const { user } = await renderApp({ seed: createTwoStudentSeed() });

  await user.press(getButton("Previous week"));

  expect(screen.getByText("Last week · 1 h 30 min")).toBeVisible();
  expect(getButton("Tuesday, Dec 29, 2026: 90 minutes")).toBeVisible();
});

test("keeps the progress bars unchanged after a week step", async () => {
  const { user } = await renderApp({
    seed: createSeed({ goals: [buildGoal()], activityLogs: [buildLog({ durationMinutes: 600 })] }),
  });

  await user.press(getButton("Previous week"));

  expect(screen.getByText("10 h / 100 h")).toBeVisible();
});

test("returns to the current week through the This week chip, which then disappears", async () => {
  const { user } = await renderApp({ seed: seedSingleStudent });
  await user.press(getButton("Next week"));
  await user.press(getButton("Next week"));

  await user.press(getButton("This week"));

  expect(screen.getByText("Jan 4 – 10 · minutes per day")).toBeVisible();
  expect(screen.queryByRole("button", { name: "This week" })).toBeNull();
});

test("moves to the new week when the app resumes on the next Monday", async () => {
  await renderApp({ now: "2026-01-11T20:00", seed: seedSingleStudent });

  jest.setSystemTime(new Date("2026-01-12T08:00"));
  await changeAppState("active");

  expect(screen.getByText("Jan 12 – 18 · minutes per day")).toBeVisible();
});

test("lists November 1 to 7 once each in the week in which clocks change", async () => {
  await renderApp({
    now: "2026-11-03T09:00",
    preferences: { weekStart: 7 },
    seed: seedSingleStudent,
  });

  expect(listBarNames()).toEqual([
    "Sunday, November 1: 0 minutes",
    "Monday, November 2: 0 minutes",
    "Tuesday, November 3: 0 minutes",
    "Wednesday, November 4: 0 minutes",
    "Thursday, November 5: 0 minutes",
    "Friday, November 6: 0 minutes",
    "Saturday, November 7: 0 minutes",
  ]);
});

test.each([
  { weekStart: 1, expected: "Jan 5 – 11 · minutes per day" },
  { weekStart: 7, expected: "Jan 11 – 17 · minutes per day" },
] as const)(
  "puts a log of 2026-01-11 under $expected with weekStart $weekStart",
  async ({ weekStart, expected }) => {
    await renderApp({
      now: "2026-01-11T09:00",
      preferences: { weekStart },
      seed: createSeed({ activityLogs: [buildLog({ date: "2026-01-11" })] }),
    });

    expect(screen.getByText(expected)).toBeVisible();
    expect(getButton("Sunday, January 11: 45 minutes")).toBeVisible();
  },
);

test("counts a log before the year's start in the week total but not in progress", async () => {
  await renderApp({
    now: "2026-07-01T09:00",
    seed: createSeed({
      schoolYears: [buildSchoolYear({ startDate: "2026-07-01", endDate: "2027-06-30" })],
      goals: [buildGoal({ targetMinutes: 100 })],
      activityLogs: [
        buildLog({ date: "2026-06-30", durationMinutes: 30 }),
        buildLog({ date: "2026-07-01", durationMinutes: 45 }),
      ],
    }),
  });

  expect(screen.getByText("This week · 1 h 15 min")).toBeVisible();
  expect(screen.getByText("45%")).toBeVisible();
});

test("opens History with the logs of a bar's date and the selected student", async () => {
  const { user } = await renderApp({ seed: createTwoStudentSeed() });
  await user.press(screen.getByRole("radio", { name: "Ada" }));

  await user.press(getButton("Thursday, January 7: 45 minutes"));

  expect(screen.getByText(/Fractions/)).toBeVisible();
  expect(screen.queryByText(/Counting|Decimals/)).toBeNull();
});

test.each([
  [-3, "3 weeks ago"],
  [1, "Next week"],
  [2, "In 2 weeks"],
])("formats weekOffset %i as %s", (weekOffset, expected) => {
  expect(formatWeekOffset(weekOffset)).toBe(expected);
});

test.each([
  ["2026-12-28", "2027-01-03", "Dec 28 – Jan 3"],
  ["2026-12-07", "2026-12-13", "Dec 7 – 13, 2026"],
])("formats the week from %s to %s as %s", (startDate, endDate, expected) => {
  expect(formatWeekRange({ startDate, endDate }, "2027-01-07")).toBe(expected);
});
