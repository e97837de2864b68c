import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../support/renderApp";
import { buildScheduleItem, buildSubject, createSeed } from "../support/seeds";

test("acceptance 4: Log all logs Monday's schedule, which then shows as already logged", async () => {
  const { user, database } = await renderApp({
    now: "2027-01-04T15:00",
    seed: createSeed({
      subjects: [buildSubject(), buildSubject({ name: "PE" })],
      scheduleItems: [
        buildScheduleItem({ weekday: 1, subjectId: "math", durationMinutes: 60 }),
        buildScheduleItem({ weekday: 1, subjectId: "pe", durationMinutes: 30, sortOrder: 1 }),
      ],
    }),
  });

  await user.press(getButton(/^Log today's schedule/));
  await user.press(getButton("Log all"));

  expect((await database.readTables()).activityLogs).toMatchObject([
    { subjectId: "math", date: "2027-01-04", durationMinutes: 60, source: "schedule" },
    { subjectId: "pe", date: "2027-01-04", durationMinutes: 30, source: "schedule" },
  ]);

  await user.press(getButton(/^Log today's schedule/));

  expect(screen.getByRole("checkbox", { name: "Math for Ada, Already logged" })).not.toBeChecked();
  expect(screen.getByRole("checkbox", { name: "PE for Ada, Already logged" })).not.toBeChecked();
});
