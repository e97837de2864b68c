import { screen } from "@testing-library/react-native";

import { readPreferences } from "@/modules/preferences/data/preferencesRepository";

import { getButton, renderApp } from "../../support/renderApp";
import { buildDocument } from "./backupFixtures";
import {
  confirmRestore,
  CURRENT_PREFERENCES,
  pickDocument,
  renderPreview,
} from "./restoreScreenSupport";

const SAVED_COPY_LABEL = "Jan 7, 2027 at 9:41 AM, 3 logs";

/** Completes a restore, then starts the app again with the same database and files. */
async function renderAfterRestore() {
  const firstApp = await renderPreview();
  await confirmRestore(firstApp);
  screen.unmount();
  const app = await renderApp({
    route: "/backup/restore",
    database: firstApp.database,
    configureServices({ storedFiles }) {
      for (const [name, text] of firstApp.services.storedFiles) storedFiles.set(name, text);
    },
  });
  await app.user.press(getButton(SAVED_COPY_LABEL));
  return { ...app, initialTables: firstApp.initialTables };
}

describe("saved copies", () => {
  test("going back restores the replaced tables", async () => {
    const app = await renderAfterRestore();

    await confirmRestore(app);

    expect(await app.database.readTables()).toEqual(app.initialTables);
  });

  test("going back does not count as a backup", async () => {
    const app = await renderAfterRestore();

    await confirmRestore(app);

    expect(readPreferences(app.storage).preferences).toEqual(CURRENT_PREFERENCES);
  });

  test("going back saves another copy", async () => {
    const app = await renderAfterRestore();

    await confirmRestore(app);

    expect([...app.services.storedFiles.keys()]).toEqual([
      "hoursprout-copy_1_20270107T0941_3-logs.json",
      "hoursprout-copy_2_20270107T0941_1-logs.json",
    ]);
  });

  test("deletes a copy after asking", async () => {
    const { user, services } = await renderAfterRestore();

    await user.press(getButton("Delete this copy"));
    await user.press(getButton("Delete"));

    expect(services.storedFiles.size).toBe(0);
    expect(screen.queryByRole("button", { name: SAVED_COPY_LABEL })).toBeNull();
  });

  test("deletes a copy that cannot be parsed", async () => {
    const { user, services } = await renderApp({
      route: "/backup/restore",
      configureServices: ({ storedFiles }) =>
        storedFiles.set("hoursprout-copy_1_20270107T0941_3-logs.json", '{"format":"hourspr'),
    });
    await user.press(getButton(SAVED_COPY_LABEL));

    await user.press(getButton("Delete this copy"));
    await user.press(getButton("Delete"));

    expect(services.storedFiles.size).toBe(0);
    expect(screen.queryByRole("button", { name: SAVED_COPY_LABEL })).toBeNull();
  });

  test("does not offer deletion for a picked file that cannot be parsed", async () => {
    const app = await renderAfterRestore();
    await app.user.press(getButton("Use a different backup"));

    await pickDocument(app, buildDocument('{"format":"hourspr'));

    expect(screen.queryByRole("button", { name: "Delete this copy" })).toBeNull();
  });

  test("explains a failed deletion", async () => {
    const { user, services } = await renderAfterRestore();
    services.files.deleteFile.mockRejectedValueOnce(new Error("EIO"));

    await user.press(getButton("Delete this copy"));
    await user.press(getButton("Delete"));

    expect(screen.getByText("Couldn't delete — try again")).toBeVisible();
  });

  test("explains a failed listing", async () => {
    await renderApp({
      route: "/backup/restore",
      configureServices: ({ files }) => files.listFileNames.mockRejectedValueOnce(new Error("EIO")),
    });

    expect(screen.getByText("Couldn't look for copies saved on this phone.")).toBeVisible();
  });
});
