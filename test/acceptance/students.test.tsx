import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../support/renderApp";
import { buildLog, buildStudent, createSeed } from "../support/seeds";

/** Starts in History, so that its list is already loaded when Ada is deleted. */
async function deleteAda() {
  const app = await renderApp({
    route: "/history",
    seed: createSeed({
      students: [buildStudent(), buildStudent({ name: "Ben" })],
      activityLogs: [
        buildLog({ note: "Fractions" }),
        buildLog({ studentId: "ben", note: "Counting" }),
      ],
    }),
  });
  await app.user.press(screen.getByRole("tab", { name: "Students" }));
  await app.user.press(getButton(/^Ada,/));
  await app.user.press(getButton("Delete student"));
  await app.user.press(getButton("Delete"));
  return app;
}

test("acceptance 12: a deleted student's logs no longer appear in History", async () => {
  const { user } = await deleteAda();

  await user.press(screen.getByRole("tab", { name: "History" }));

  expect(screen.getByText(/Counting/)).toBeVisible();
  expect(screen.queryByText(/Fractions/)).toBeNull();
});

test("acceptance 12: a deleted student's logs no longer appear in exports", async () => {
  const { user, services } = await deleteAda();
  await user.press(getButton("Settings"));
  await user.press(getButton(/^Export/));

  await user.press(getButton("Export CSV"));

  const csv = services.storedFiles.get("school-log_2026-27_20270107.csv");
  expect(csv?.split("\r\n").slice(1)).toEqual([
    "2027-01-07,Ben,3,Math,Core,45,0.75,Counting,manual",
    "",
  ]);
});
