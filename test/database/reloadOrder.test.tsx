import { act } from "@testing-library/react-native";

import { createLogs } from "@/modules/logs/data/logRepository";

import { flushUpdates, getButton, renderApp } from "../support/renderApp";
import { buildLog, seedSingleStudent } from "../support/seeds";

const UPDATED_BAR_NAME = "Thursday, January 7: 45 minutes";

async function commitLogAboveDashboard() {
  const app = await renderApp({ seed: seedSingleStudent });
  await app.user.press(getButton("Settings"));
  await act(() => app.database.write((transaction) => createLogs(transaction, [buildLog()])));
  await flushUpdates();
  return {
    ...app,
    queryUpdatedBar: () =>
      app.router.queryByLabelText(UPDATED_BAR_NAME, { includeHiddenElements: true }),
  };
}

test("a covered route does not reload immediately after a commit", async () => {
  const { queryUpdatedBar } = await commitLogAboveDashboard();

  expect(queryUpdatedBar()).toBeNull();
});

test("a covered route reloads 300 ms after a commit", async () => {
  const { queryUpdatedBar } = await commitLogAboveDashboard();

  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(queryUpdatedBar()).toBeOnTheScreen();
});

test("a covered route reloads as soon as it is focused", async () => {
  const { user } = await commitLogAboveDashboard();

  await user.press(getButton("Back"));

  expect(getButton(UPDATED_BAR_NAME)).toBeVisible();
});
