import { screen } from "@testing-library/react-native";

import { getButton } from "../../support/renderApp";
import {
  ADA_MATH,
  BEN_ART,
  listRowNames,
  OLDER_BEN_MATH,
  openHistoryTab,
} from "./historyScreenSupport";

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
