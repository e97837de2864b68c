import { act, fireEvent, screen } from "@testing-library/react-native";
import { eq } from "drizzle-orm";

import { students } from "@/database/schema";
import { addDays } from "@/lib/localDate";

import { flushUpdates, getButton, pickDate, renderApp } from "../../support/renderApp";
import { buildLog, createSeed, seedSingleStudent } from "../../support/seeds";
import {
  ADA_MATH,
  BEN_ART,
  listRowNames,
  OLDER_BEN_MATH,
  openHistoryTab,
} from "./historyScreenSupport";

async function searchNotes(searchText: string) {
  fireEvent.changeText(screen.getByLabelText("Search notes"), searchText);
  await flushUpdates();
}

async function pullToRefresh() {
  await act(async () => screen.getByTestId("historyList").props.refreshControl.props.onRefresh());
  await flushUpdates();
}

describe("list", () => {
  test("groups logs by date, newest first, with a total", async () => {
    await openHistoryTab();

    expect(screen.getByTestId("historyList")).toHaveTextContent(
      /Today1 h 45 min.*Art.*Math.*Wednesday, Dec 30, 202620 min.*Math/,
    );
  });

  test("shows the empty state without logs", async () => {
    await renderApp({ route: "/history", seed: seedSingleStudent });

    expect(screen.getByText("No activities logged yet.")).toBeVisible();
  });

  test("loads the next page at the end of the list", async () => {
    const activityLogs = Array.from({ length: 51 }, (_, index) =>
      buildLog({ date: addDays("2027-01-07", -Math.floor(index / 25)), note: `Lesson ${index}` }),
    );
    const { user } = await renderApp({ route: "/history", seed: createSeed({ activityLogs }) });

    await user.scrollTo(screen.getByTestId("historyList"), { y: 2400 });
    await flushUpdates();

    expect(getButton("Math, Ada · Lesson 50, 45 min")).toBeOnTheScreen();
  });

  test("pull to refresh reloads from the database", async () => {
    const { database } = await openHistoryTab();
    await database.connection.executeStatement(
      "delete from activity_logs where student_id = 'ben'",
    );

    await pullToRefresh();

    expect(listRowNames()).toEqual([ADA_MATH]);
  });

  test("Try again recovers from a failed read", async () => {
    const { user, database, setFilter } = await openHistoryTab();
    database.failNextStatement(/activity_logs/);
    await setFilter("Student", "Ada");

    await user.press(getButton("Try again"));

    expect(listRowNames()).toEqual([ADA_MATH]);
  });

  test("the header opens Export", async () => {
    const { user, router } = await openHistoryTab();

    await user.press(getButton("Export"));

    expect(router.getPathname()).toBe("/export");
  });
});

describe("filters", () => {
  test.each([
    ["Student", "Ben, Archived", [BEN_ART, OLDER_BEN_MATH]],
    ["Subject", "Art, Archived", [BEN_ART]],
    ["Type", "Core", [ADA_MATH, OLDER_BEN_MATH]],
    ["Dates", "Last week", [OLDER_BEN_MATH]],
  ])("%s set to %p narrows the list", async (filterName, choiceName, expectedRowNames) => {
    const { setFilter } = await openHistoryTab();

    await setFilter(filterName, choiceName);

    expect(listRowNames()).toEqual(expectedRowNames);
  });

  test("a date's total counts only the matching logs", async () => {
    const { setFilter } = await openHistoryTab();

    await setFilter("Student", "Ada");

    expect(screen.getByTestId("historyList")).toHaveTextContent(/Today45 min/);
  });

  test("applies a custom date range", async () => {
    const { user } = await openHistoryTab();
    await user.press(getButton("Dates"));
    await user.press(getButton(/^Start date/));
    await pickDate("2027-01-02");

    await user.press(getButton("Show these dates"));

    expect(getButton("Dates: Jan 2 – Jan 7")).toBeVisible();
    expect(listRowNames()).toEqual([BEN_ART, ADA_MATH]);
  });

  test("rejects a custom range that ends before it starts", async () => {
    const { user } = await openHistoryTab();
    await user.press(getButton("Dates"));
    await user.press(getButton(/^End date/));

    await pickDate("2027-01-02");

    expect(screen.getByText("The end date can't be before the start date.")).toBeOnTheScreen();
    expect(getButton("Show these dates")).toBeDisabled();
  });

  test("searches notes", async () => {
    await openHistoryTab();

    await searchNotes("CLAY");

    expect(listRowNames()).toEqual([BEN_ART]);
  });

  test("Clear filters leaves the no-matches state", async () => {
    const { user, setFilter } = await openHistoryTab();
    await setFilter("Student", "Ada");
    await searchNotes("clay");
    expect(screen.getByText("No logs match")).toBeVisible();

    await user.press(getButton("Clear filters"));

    expect(listRowNames()).toEqual([BEN_ART, ADA_MATH, OLDER_BEN_MATH]);
  });

  test("clears a filter whose student was deleted", async () => {
    const { database, setFilter } = await openHistoryTab();
    await setFilter("Student", "Ben, Archived");
    await database.write((transaction) =>
      transaction.delete(students).where(eq(students.id, "ben")),
    );

    await pullToRefresh();

    expect(listRowNames()).toEqual([ADA_MATH]);
  });
});
