import { screen } from "@testing-library/react-native";

import { renderApp } from "../../support/renderApp";
import { seedSingleStudent } from "../../support/seeds";

/** Opens the form and chooses 45 minutes of Math. */
export async function fillForm(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: "/logs/new", seed: seedSingleStudent, ...options });
  await app.user.press(screen.getByRole("radio", { name: "Math" }));
  await app.user.press(screen.getByRole("radio", { name: "45 min" }));
  return { ...app, readLogs: async () => (await app.database.readTables()).activityLogs };
}
