import { act, screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../support/renderApp";
import { buildScheduleItem, createSeed, seedSingleStudent } from "../support/seeds";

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

describe("Log Day", () => {
  async function openLogDay() {
    const seed = createSeed({ scheduleItems: [buildScheduleItem({ weekday: 4 })] });
    const app = await renderApp({ seed });
    await app.user.press(getButton("Log today's schedule for Ada"));
    return app;
  }

  test("does not reload when it saves and closes", async () => {
    const { user, database } = await openLogDay();
    const executeStatement = jest.spyOn(database.connection, "executeStatement");

    await user.press(getButton("Log all"));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    // With one student, only Log Day selects the logs of a single date.
    expect(executeStatement).not.toHaveBeenCalledWith(expect.anything(), ["2027-01-07"]);
  });

  test("reloads after a commit that leaves it open", async () => {
    const { user } = await openLogDay();
    await user.press(getButton("Log all"));
    await user.press(getButton("Log today's schedule for Ada"));

    await user.press(getButton("Undo"));
    await act(() => jest.advanceTimersByTimeAsync(20));

    expect(screen.getByRole("checkbox", { name: "Math for Ada" })).toBeChecked();
  });
});
