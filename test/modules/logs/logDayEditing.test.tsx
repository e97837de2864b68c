import { screen } from "@testing-library/react-native";

import { changeAppState, getButton, renderApp } from "../../support/renderApp";
import { createScheduleSeed } from "./scheduleSeeds";

function openLogDay(query: string) {
  return renderApp({ route: `/logs/day${query}`, seed: createScheduleSeed() });
}

describe("editing a row", () => {
  async function enterMinutes(minutesText: string) {
    const app = await openLogDay("?studentId=ben");
    await app.user.press(getButton("Duration, Math for Ben, 45 min"));
    await app.user.paste(screen.getByLabelText("Minutes"), minutesText);
    return app;
  }

  async function enterNote(note: string) {
    const app = await openLogDay("?studentId=ben");
    await app.user.press(getButton("Add note, Math for Ben"));
    await app.user.paste(screen.getByLabelText("Note (optional)"), note);
    return app;
  }

  test("logs the edited duration", async () => {
    const { user, database } = await enterMinutes("50");

    await user.press(getButton("Done"));
    await user.press(getButton("Log all"));

    expect((await database.readTables()).activityLogs).toMatchObject([{ durationMinutes: 50 }]);
  });

  test("keeps the sheet open with an inline error for 800 minutes", async () => {
    const { user } = await enterMinutes("800");

    await user.press(getButton("Done"));

    expect(screen.getByText("Enter between 1 minute and 12 hours.")).toBeVisible();
    expect(screen.getByLabelText("Minutes")).toHaveDisplayValue("800");
  });

  test("logs the trimmed note and the away flag", async () => {
    const { user, database } = await enterNote(" Fractions ");

    await user.press(screen.getByRole("switch", { name: "Away from home" }));
    await user.press(getButton("Done"));
    await user.press(getButton("Log all"));

    expect((await database.readTables()).activityLogs).toMatchObject([
      { note: "Fractions", isAway: true },
    ]);
  });

  test("asks before dismissing a sheet with a typed note", async () => {
    const { user } = await enterNote("Fractions");

    await user.press(getButton("Close"));

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });

  test("asks before closing an edited day", async () => {
    const { user } = await enterNote("Fractions");
    await user.press(getButton("Done"));

    await user.press(getButton("Close"));

    expect(screen.getByText("Discard your changes?")).toBeVisible();
  });
});

describe("the date", () => {
  async function stepBackAfterEdit() {
    const app = await openLogDay("?studentId=ada");
    await app.user.press(screen.getByRole("checkbox", { name: "Math for Ada" }));
    await app.user.press(getButton("Previous day"));
    return app;
  }

  test("selects the schedule and the date of the logs", async () => {
    const { user, database } = await openLogDay("?studentId=ada");

    await user.press(getButton("Previous day"));
    await user.press(getButton("Log all"));

    expect((await database.readTables()).activityLogs).toMatchObject([
      { date: "2027-01-06", durationMinutes: 20 },
    ]);
  });

  test("stops at tomorrow", async () => {
    const { user } = await openLogDay("");

    await user.press(getButton("Next day"));

    expect(screen.getByText("Friday, January 8")).toBeVisible();
    expect(getButton("Next day")).toBeDisabled();
  });

  test("keeps the edits after Keep editing", async () => {
    const { user } = await stepBackAfterEdit();

    await user.press(getButton("Keep editing"));

    expect(screen.getByText("Thursday, January 7")).toBeVisible();
    expect(screen.getByRole("checkbox", { name: "Math for Ada" })).not.toBeChecked();
  });

  test("drops the edits after Discard", async () => {
    const { user } = await stepBackAfterEdit();

    await user.press(getButton("Discard"));
    await user.press(getButton("Next day"));

    expect(screen.getByRole("checkbox", { name: "Math for Ada" })).toBeChecked();
  });

  test("steps without a question once an edit is reversed", async () => {
    const { user } = await openLogDay("");
    await user.press(getButton("Skip Ben"));
    await user.press(getButton("Include Ben"));

    await user.press(getButton("Previous day"));

    expect(screen.getByText("Wednesday, January 6")).toBeVisible();
  });

  test("stays the same when the app resumes on the next day", async () => {
    const { user, database } = await openLogDay("?studentId=ben");
    jest.setSystemTime(new Date("2027-01-08T08:00"));
    await changeAppState("active");

    await user.press(getButton("Log all"));

    expect((await database.readTables()).activityLogs).toMatchObject([{ date: "2027-01-07" }]);
  });

  test.each(["2027-01-09", "2026-02-31"])("is today for the route param %p", async (date) => {
    await openLogDay(`?date=${date}`);

    expect(screen.getByText("Thursday, January 7")).toBeVisible();
  });

  test("has a hint when it is outside every school year", async () => {
    await openLogDay("?date=2026-01-08");

    expect(screen.getByText(/counts toward no goal/)).toBeVisible();
  });
});
