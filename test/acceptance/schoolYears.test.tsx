import { screen } from "@testing-library/react-native";

import { listDates } from "@/lib/localDate";

import { getButton, pickDate, renderApp } from "../support/renderApp";
import { CURRENT_YEAR } from "../support/schoolYearRecords";
import { buildLog, buildStudent, createSeed } from "../support/seeds";

/** Gives Ada and Ben 50 h of Core logs each, and types a default Core goal of 100 h. */
async function enterDefaultCoreGoal() {
  const dates = listDates({ startDate: "2026-12-07", endDate: "2026-12-11" });
  const app = await renderApp({
    route: "/school-years/current/goals",
    seed: createSeed({
      students: [buildStudent(), buildStudent({ name: "Ben" })],
      activityLogs: ["ada", "ben"].flatMap((studentId) =>
        dates.map((date) => buildLog({ studentId, date, durationMinutes: 600 })),
      ),
    }),
  });
  await app.user.type(screen.getByLabelText("Core"), "100");
  return app;
}

function getProgressBar(name: string) {
  return screen.getByRole("progressbar", { name });
}

test("acceptance 6: 50 h of a 100 h Core goal shows 50%", async () => {
  const { user } = await enterDefaultCoreGoal();

  await user.press(getButton("Save"));

  expect(getProgressBar("Core for Ada")).toHaveAccessibilityValue({ text: "50%" });
});

test("acceptance 7: an override of 200 h shows 25% for that student only", async () => {
  const { user } = await enterDefaultCoreGoal();

  await user.press(screen.getByRole("radio", { name: "Ada" }));
  await user.type(screen.getByLabelText("Core"), "200");
  await user.press(getButton("Save"));

  expect(getProgressBar("Core for Ada")).toHaveAccessibilityValue({ text: "25%" });
  expect(getProgressBar("Core for Ben")).toHaveAccessibilityValue({ text: "50%" });
});

test("acceptance 8: a year starting June 1 is rejected when it overlaps year A", async () => {
  const { user, database } = await renderApp({
    route: "/school-years",
    seed: createSeed({ schoolYears: [{ ...CURRENT_YEAR, name: "Year A" }] }),
  });

  await user.press(getButton("Add a school year"));
  await user.paste(screen.getByLabelText("Name"), "Year B");
  await user.press(getButton(/^Start date/));
  await pickDate("2027-06-01");
  await user.press(getButton("Save"));

  expect(
    screen.getByText("These dates overlap Year A (Aug 1, 2026 – Jun 30, 2027)."),
  ).toBeVisible();
  expect((await database.readTables()).schoolYears).toHaveLength(1);
});
