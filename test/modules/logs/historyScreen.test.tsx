import { act, fireEvent, screen } from "@testing-library/react-native";
import { eq } from "drizzle-orm";

import { students } from "@/database/schema";
import { addDays } from "@/lib/localDate";

import { flushUpdates, getButton, pickDate, renderApp } from "../../support/renderApp";
import {
  buildLog,
  buildStudent,
  buildSubject,
  createSeed,
  ELECTIVE_TYPE_ID,
  seedSingleStudent,
} from "../../support/seeds";

const BEN_ART = "Art, Ben · Away · Clay pots, 1 h";
const ADA_MATH = "Math, Ada, 45 min";
const OLDER_BEN_MATH = "Math, Ben, 20 min";

/** Ben and Art are archived, and must still appear in the list and the filters. */
async function openHistoryTab() {
  const seed = createSeed({
    students: [buildStudent(), buildStudent({ name: "Ben", isArchived: true })],
    subjects: [
      buildSubject(),
      buildSubject({ name: "Art", typeId: ELECTIVE_TYPE_ID, isArchived: true }),
    ],
    activityLogs: [
      buildLog({ studentId: "ben", date: "2026-12-30", durationMinutes: 20 }),
      buildLog(),
      buildLog({
        studentId: "ben",
        subjectId: "art",
        durationMinutes: 60,
        isAway: true,
        note: "Clay\npots",
      }),
    ],
  });
  const app = await renderApp({ route: "/history", seed });

  async function setFilter(filterName: string, choiceName: string) {
    await app.user.press(getButton(filterName));
    await app.user.press(screen.getByRole("radio", { name: choiceName }));
  }

  async function deleteSelection() {
    await app.user.press(getButton("Delete"));
    await app.user.press(getButton("Delete"));
  }

  return { ...app, setFilter, deleteSelection };
}

/** Sorted, because FlashList's recycled views are not in display order. */
function listRowNames() {
  const rows = screen.queryAllByRole("button", { name: /^(Art|Math), / });
  return rows.map((row): string => row.props.accessibilityLabel).sort();
}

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

describe("selection", () => {
  async function selectToday() {
    const app = await openHistoryTab();
    await app.user.press(getButton("Select"));
    await app.user.press(screen.getByRole("checkbox", { name: "Today, 1 h 45 min, 2 logs" }));
    return app;
  }

  test("a long press selects that log", async () => {
    const { user } = await openHistoryTab();

    await user.longPress(getButton(ADA_MATH));

    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(ADA_MATH);
  });

  test("a second press on a date deselects its logs", async () => {
    const { user } = await selectToday();

    await user.press(screen.getByRole("checkbox", { name: "Today, 1 h 45 min, 2 logs" }));

    expect(getButton("Delete")).toBeDisabled();
  });

  test("the confirmation names the count and the time", async () => {
    const { user } = await selectToday();

    await user.press(getButton("Delete"));

    expect(screen.getByText("Delete 2 logs?")).toBeOnTheScreen();
    expect(screen.getByText("This removes 1 h 45 min from your records.")).toBeOnTheScreen();
  });

  test("deletes a whole date", async () => {
    const { deleteSelection } = await selectToday();

    await deleteSelection();

    expect(listRowNames()).toEqual([OLDER_BEN_MATH]);
  });

  test("Undo restores the deleted logs", async () => {
    const { user, deleteSelection } = await selectToday();
    await deleteSelection();

    await user.press(getButton("Undo"));

    expect(listRowNames()).toEqual([BEN_ART, ADA_MATH, OLDER_BEN_MATH]);
  });

  test("does not delete a selected log that a filter hides", async () => {
    const { user, setFilter, deleteSelection } = await selectToday();
    await setFilter("Student", "Ada");

    await deleteSelection();

    await user.press(getButton("Reset filters"));
    expect(listRowNames()).toEqual([BEN_ART, OLDER_BEN_MATH]);
  });

  test("keeps the selection when the deletion fails", async () => {
    const { user, database, deleteSelection } = await selectToday();
    database.failNextStatement(/^COMMIT/);
    await deleteSelection();

    await user.press(getButton("Cancel"));

    expect(screen.getByText("2 selected")).toBeVisible();
  });

  test("ends when another tab opens", async () => {
    const { user } = await selectToday();

    await user.press(screen.getByRole("tab", { name: "Students" }));
    await user.press(screen.getByRole("tab", { name: "History" }));

    expect(getButton("Select")).toBeVisible();
  });
});
