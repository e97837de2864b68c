import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import {
  changeAppState,
  flushUpdates,
  getButton,
  pickDate,
  renderApp,
} from "../../support/renderApp";
import { seedSingleStudent } from "../../support/seeds";
import { fillForm } from "./logActivitySupport";

describe("date", () => {
  test.each([
    ["2027-01-08", "2027-01-08"],
    ["2027-01-09", "2027-01-07"],
    ["2026-02-31", "2027-01-07"],
  ])("the date param %s gives a log dated %s", async (dateParam, expectedDate) => {
    const { user, readLogs } = await fillForm({ route: `/logs/new?date=${dateParam}` });

    await user.press(getButton("Save"));

    expect(await readLogs()).toMatchObject([{ date: expectedDate }]);
  });

  test("limits the picker to tomorrow", async () => {
    const { user } = await fillForm();

    await user.press(getButton("Pick a date"));

    expect(screen.getByTestId("datePicker")).toHaveProp("maximumDate", "2027-01-08");
  });

  test("saves a date outside every school year, with a hint", async () => {
    const { user, readLogs } = await fillForm();
    await user.press(getButton("Pick a date"));
    await pickDate("2026-07-04");
    expect(screen.getByText(/it counts toward no goal/)).toBeVisible();

    await user.press(getButton("Save"));

    expect(await readLogs()).toMatchObject([{ date: "2026-07-04" }]);
  });

  test("dates a save at 23:30 with the local date", async () => {
    const { user, readLogs } = await fillForm({ now: "2026-01-12T23:30" });

    await user.press(getButton("Save"));

    expect(await readLogs()).toMatchObject([{ date: "2026-01-12" }]);
  });

  test("keeps the date of an open form over midnight", async () => {
    const { user, readLogs } = await fillForm({ now: "2026-01-12T23:59:50" });
    await act(() => jest.advanceTimersByTimeAsync(15_000));
    expect(screen.getByRole("radio", { name: "Yesterday" })).toBeChecked();

    await user.press(getButton("Save"));

    expect(await readLogs()).toMatchObject([{ date: "2026-01-12" }]);
  });

  test("defaults to the new date after the app resumes a day later", async () => {
    const { user, database } = await renderApp({
      seed: seedSingleStudent,
      now: "2026-01-12T15:00",
    });
    jest.setSystemTime(new Date("2026-01-13T08:00"));
    await changeAppState("active");
    await act(async () => router.navigate("/logs/new"));
    await flushUpdates();
    await user.press(screen.getByRole("radio", { name: "45 min" }));

    await user.press(getButton("Save"));

    expect((await database.readTables()).activityLogs).toMatchObject([{ date: "2026-01-13" }]);
  });
});
