import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import type { Dataset } from "@/database/tables";
import { getGreeting } from "@/modules/dashboard/model/greeting";
import { useSelectedStudentStore } from "@/modules/students/store/selectedStudentStore";

import { changeAppState, flushUpdates, getButton, renderApp } from "../../support/renderApp";
import {
  buildLog,
  buildScheduleItem,
  buildSchoolYear,
  buildStudent,
  createSeed,
  seedSingleStudent,
} from "../../support/seeds";

function renderTwoStudents() {
  return renderApp({
    seed: createSeed({
      students: [buildStudent(), buildStudent({ name: "Ben" })],
      scheduleItems: [buildScheduleItem({ weekday: 4 })],
    }),
  });
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await flushUpdates();
}

test.each([
  [3, "Good evening"],
  [4, "Good morning"],
  [11, "Good morning"],
  [12, "Good afternoon"],
  [16, "Good afternoon"],
  [17, "Good evening"],
])("greets hour %i with %s", (hour, expected) => {
  expect(getGreeting(hour)).toBe(expected);
});

test("updates the greeting on return to the foreground", async () => {
  await renderApp({ seed: seedSingleStudent });

  jest.setSystemTime(new Date("2027-01-07T14:00"));
  await changeAppState("active");

  expect(screen.getByRole("heading", { name: "Good afternoon" })).toBeVisible();
});

test("shows only the selected student's card", async () => {
  const { user } = await renderTwoStudents();

  await user.press(screen.getByRole("radio", { name: "Ben" }));

  expect(getButton(/^Log activity for/)).toHaveAccessibleName("Log activity for Ben");
});

test("selects All for a stale selectedStudentId", async () => {
  useSelectedStudentStore.getState().selectStudent("deleted");

  await renderTwoStudents();

  expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
  expect(screen.getAllByRole("button", { name: /^Log activity for/ })).toHaveLength(2);
});

test("offers to log everyone's day for two students", async () => {
  await renderTwoStudents();

  expect(getButton("Log everyone's day, 1 left")).toBeVisible();
});

test("omits the family row for one student", async () => {
  await renderApp({ seed: createSeed({ scheduleItems: [buildScheduleItem({ weekday: 4 })] }) });

  expect(screen.queryByText("Log everyone's day")).toBeNull();
});

test("pull to refresh reloads the database", async () => {
  const { database } = await renderApp({ seed: createSeed({ activityLogs: [buildLog()] }) });
  await database.connection.executeStatement("UPDATE activity_logs SET duration_minutes = 50");

  await pullToRefresh();

  expect(getButton("Thursday, January 7: 50 minutes")).toBeVisible();
});

test("pull to refresh reloads cached selects", async () => {
  const { database } = await renderApp({ seed: seedSingleStudent });
  await database.connection.executeStatement("UPDATE students SET name = 'Adele'");

  await pullToRefresh();

  expect(getButton("Log activity for Adele")).toBeVisible();
});

test("pull to refresh updates today", async () => {
  await renderApp({ seed: seedSingleStudent });
  jest.setSystemTime(new Date("2027-01-08T07:00"));

  await pullToRefresh();

  expect(screen.getByText("Friday, January 8")).toBeVisible();
});

test("recovers from a failed load through Try again", async () => {
  const { user, database } = await renderApp({ seed: seedSingleStudent });
  database.failNextStatement(/from "goals"/);
  await pullToRefresh();

  await user.press(getButton("Try again"));

  expect(getButton("Log activity for Ada")).toBeVisible();
});

describe("with a backup reminder due", () => {
  /** Wednesday, January 6 is unlogged. Throws unless exactly one notice is shown. */
  async function renderNoticeAction(tables: Partial<Dataset>) {
    await renderApp({
      preferences: { firstUnbackedChangeDate: "2026-10-01" },
      seed: createSeed({
        scheduleItems: [buildScheduleItem({ weekday: 3 })],
        activityLogs: [buildLog({ date: "2027-01-04" })],
        ...tables,
      }),
    });
    return getButton(/^(Add a year|Catch up|Back up)$/);
  }

  test("shows the school year notice first", async () => {
    const schoolYears = [buildSchoolYear({ endDate: "2027-01-06" })];

    expect(await renderNoticeAction({ schoolYears })).toHaveAccessibleName("Add a year");
  });

  test("shows unlogged days second", async () => {
    expect(await renderNoticeAction({})).toHaveAccessibleName("Catch up");
  });

  test("shows the backup reminder last", async () => {
    expect(await renderNoticeAction({ scheduleItems: [] })).toHaveAccessibleName("Back up");
  });
});
