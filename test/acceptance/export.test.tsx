import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../support/renderApp";
import { buildLog, createSeed } from "../support/seeds";

test("acceptance 9: the shared CSV has a header and 3 rows, and quotes a note with a comma", async () => {
  const { user, services } = await renderApp({
    route: "/export",
    seed: createSeed({
      activityLogs: [
        buildLog({ date: "2027-01-04", durationMinutes: 30 }),
        buildLog({ date: "2027-01-05", note: "Fractions, decimals" }),
        buildLog({ date: "2027-01-06", durationMinutes: 60, source: "schedule" }),
      ],
    }),
  });
  expect(screen.getByText("3 rows")).toBeVisible();

  await user.press(getButton("Export CSV"));

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    "file:///documents/school-log_2026-27_20270107.csv",
    expect.objectContaining({ mimeType: "text/csv" }),
  );
  expect(services.storedFiles.get("school-log_2026-27_20270107.csv")).toBe(
    "\uFEFFDate,Student,Grade,Subject,Subject Type,Minutes,Hours,Note,Source\r\n" +
      "2027-01-04,Ada,3,Math,Core,30,0.50,,manual\r\n" +
      '2027-01-05,Ada,3,Math,Core,45,0.75,"Fractions, decimals",manual\r\n' +
      "2027-01-06,Ada,3,Math,Core,60,1.00,,schedule\r\n",
  );
});
