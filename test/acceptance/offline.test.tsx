import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../support/renderApp";
import { seedSingleStudent } from "../support/seeds";

test("acceptance 11: logs, edits and exports while offline", async () => {
  onlineManager.setOnline(false);
  const { user, services } = await renderApp({ route: "/history", seed: seedSingleStudent });

  await user.press(screen.getAllByRole("button", { name: "Log activity" })[0]!);
  await user.press(screen.getByRole("radio", { name: "45 min" }));
  await user.press(getButton("Save"));
  await user.press(getButton("Math, Ada, 45 min"));
  await user.press(screen.getByRole("radio", { name: "30 min" }));
  await user.press(getButton("Save"));
  await user.press(getButton("Export"));
  await user.press(getButton("Export CSV"));

  expect(services.storedFiles.get("school-log_2026-27_20270107.csv")).toContain(
    "\r\n2027-01-07,Ada,3,Math,Core,30,0.50,,manual\r\n",
  );
});
