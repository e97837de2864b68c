import { screen } from "@testing-library/react-native";

import type { Dataset } from "@/database/tables";
import { listDates } from "@/lib/localDate";
import { getInitialMonth, splitIntoWeeks } from "@/modules/studentOverview/model/calendarMonth";

import { getButton, renderApp } from "../../support/renderApp";
import {
  buildDayOff,
  buildLog,
  buildScheduleItem,
  buildSchoolYear,
  buildStudent,
  createSeed,
  seedSingleStudent,
} from "../../support/seeds";

/** January 4 is a school day, 5 is below the minimum, 6 is unlogged and 13 is a day off. */
function renderCalendar(tables: Partial<Dataset> = {}) {
  const seed = createSeed({
    schoolYears: [
      buildSchoolYear({ startDate: "2026-12-15", endDate: "2027-01-31", minimumDayMinutes: 240 }),
    ],
    scheduleItems: [buildScheduleItem({ weekday: 3 })],
    daysOff: [buildDayOff({ startDate: "2027-01-13" })],
    activityLogs: [
      buildLog({ date: "2027-01-04", durationMinutes: 240, note: "Fractions" }),
      buildLog({ date: "2027-01-05", durationMinutes: 239, note: "Decimals" }),
    ],
    ...tables,
  });
  return renderApp({ route: "/students/ada", seed });
}

test("summarizes the month", async () => {
  await renderCalendar();

  expect(screen.getByText("1 school day · 1 under 4 h · 1 not logged · 1 off")).toBeVisible();
});

test("names the status of each date", async () => {
  await renderCalendar();

  expect(getButton("Monday, January 4: school day, 4 h")).toBeVisible();
  expect(getButton("Tuesday, January 5: under the minimum, 3 h 59 min")).toBeVisible();
  expect(getButton("Wednesday, January 6: not logged")).toBeVisible();
  expect(screen.getByLabelText("Wednesday, January 13: day off")).toBeVisible();
});

test("does not mark scheduled dates before the first log as unlogged", async () => {
  const { user } = await renderCalendar();

  await user.press(getButton("Previous month"));

  expect(getButton("Wednesday, Dec 30, 2026: no logs")).toBeVisible();
});

test("steps only through the months of the school year", async () => {
  const { user } = await renderCalendar();
  expect(getButton("Next month")).toBeDisabled();

  await user.press(getButton("Previous month"));

  expect(getButton("Previous month")).toBeDisabled();
});

test("opens a logged date in History", async () => {
  const { user } = await renderCalendar();

  await user.press(getButton(/^Monday, January 4:/));

  expect(screen.getByText(/Fractions/)).toBeVisible();
  expect(screen.queryByText(/Decimals/)).toBeNull();
});

test("opens Log Day for a date without logs", async () => {
  const { user, router } = await renderCalendar();

  await user.press(getButton(/^Wednesday, January 6:/));

  expect(router.getPathnameWithParams()).toBe("/logs/day?date=2027-01-06&studentId=ada");
});

test("has no button for a date after tomorrow", async () => {
  await renderCalendar();

  expect(getButton(/^Friday, January 8:/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Saturday, January 9:/ })).toBeNull();
});

test("offers no logging for an archived student", async () => {
  await renderCalendar({ students: [buildStudent({ isArchived: true })] });

  expect(screen.queryByRole("button", { name: /January 6:|^Catch up/ })).toBeNull();
});

test("links to Catch up for a scheduled student without logs", async () => {
  const { user, router } = await renderCalendar({ activityLogs: [] });

  await user.press(getButton("Catch up on earlier days"));

  expect(router.getPathnameWithParams()).toBe("/logs/backfill?studentId=ada");
});

test("orders the weekday headings by weekStart", async () => {
  await renderApp({
    route: "/students/ada",
    seed: seedSingleStudent,
    preferences: { weekStart: 7 },
  });

  const headings = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

  expect(headings.map((heading) => heading.props.children).join("")).toBe("SMTWTFS");
});

test.each([
  { weekStart: 1, rowCount: 6, columnIndex: 6 },
  { weekStart: 7, rowCount: 5, columnIndex: 0 },
] as const)(
  "starts November 2026 in column $columnIndex with weekStart $weekStart",
  ({ weekStart, rowCount, columnIndex }) => {
    const dates = listDates({ startDate: "2026-11-01", endDate: "2026-11-30" });

    const weeks = splitIntoWeeks(
      dates.map((date) => ({ date })),
      weekStart,
    );

    expect(weeks).toHaveLength(rowCount);
    expect(weeks[0]?.[columnIndex]).toEqual({ date: "2026-11-01" });
  },
);

test.each([
  ["2026-06-10", "2026-08-01"],
  ["2027-01-07", "2027-01-01"],
  ["2027-09-10", "2027-06-01"],
])("on %s opens the month that starts on %s", (today, expected) => {
  const schoolYear = { startDate: "2026-08-15", endDate: "2027-06-15" };

  expect(getInitialMonth(schoolYear, today).startDate).toBe(expected);
});
