import { act, screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../support/renderApp";
import { seedSingleStudent } from "../support/seeds";

async function commitAboveDashboard() {
  const app = await renderApp({ seed: seedSingleStudent });
  await app.user.press(getButton(/^Ada, /));
  await app.user.press(getButton(/^Archive student/));
  return app;
}

function queryReloadedDashboard() {
  return screen.queryByText("Every student is archived", { includeHiddenElements: true });
}

test("the focused route reloads before a covered route", async () => {
  await commitAboveDashboard();

  expect(getButton(/^Restore/)).toBeVisible();
  expect(queryReloadedDashboard()).toBeNull();
});

test("a covered route reloads 300 ms after a commit", async () => {
  await commitAboveDashboard();

  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(queryReloadedDashboard()).toBeOnTheScreen();
});

test("a covered route reloads as soon as it is focused", async () => {
  const { user } = await commitAboveDashboard();

  await user.press(getButton("Back"));

  expect(queryReloadedDashboard()).toBeVisible();
});
