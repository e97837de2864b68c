import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../../support/renderApp";
import { seedSingleStudent } from "../../support/seeds";

const REMINDER_TEXT = "It's a good time for a backup.";

function renderDashboard(firstUnbackedChangeDate = "2026-12-08") {
  return renderApp({ seed: seedSingleStudent, preferences: { firstUnbackedChangeDate } });
}

test("is absent 29 days after the first unbacked change", async () => {
  await renderDashboard("2026-12-09");

  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});

test("links to Backup & Restore after 30 days", async () => {
  const { user, router } = await renderDashboard();

  await user.press(getButton("Back up"));

  expect(router.getPathname()).toBe("/backup");
});

test("disappears when dismissed", async () => {
  const { user } = await renderDashboard();

  await user.press(getButton("Dismiss"));

  expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
});

test("reports a dismissal that cannot be stored", async () => {
  const { user, storage } = await renderDashboard();
  jest.spyOn(storage, "setString").mockImplementation(() => {
    throw new Error("ENOSPC");
  });

  await user.press(getButton("Dismiss"));

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
});
