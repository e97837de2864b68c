import { act, fireEvent, screen } from "@testing-library/react-native";

import { showToast } from "@/components/feedback/toast";
import { readPreferences } from "@/modules/preferences/data/preferencesRepository";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { seedSampleFamily } from "../../support/seeds";
import { buildBackupText, buildDocument, buildTables, EDITED_PREFERENCES } from "./backupFixtures";
import {
  confirmRestore,
  CURRENT_PREFERENCES,
  pickDocument,
  renderPreview,
} from "./restoreScreenSupport";

test("restoring a backup of sampleFamily into a fresh install gives identical tables", async () => {
  const oldApp = await renderApp({ route: "/backup", seed: seedSampleFamily });
  await oldApp.user.press(getButton("Back up now"));
  const [backupText = ""] = oldApp.services.storedFiles.values();
  screen.unmount();
  const newApp = await renderApp({ route: "/backup/restore" });

  await pickDocument(newApp, buildDocument(backupText));
  await confirmRestore(newApp, "Restore");

  expect(await newApp.database.readTables()).toEqual(await oldApp.database.readTables());
});

test("restores logs dated after the device clock", async () => {
  const document = buildDocument(buildBackupText());
  const app = await renderApp({ route: "/backup/restore", now: "2020-01-01T08:00" });

  await pickDocument(app, document);
  await confirmRestore(app, "Restore");

  expect((await app.database.readTables()).activityLogs).toMatchObject([{ date: "2026-12-17" }]);
});

describe("preview", () => {
  test("shows the contents of the file and of the phone", async () => {
    await renderPreview();

    for (const text of ["Zoë", "1 log · 45 min", "Ada", "3 logs · 2 h 15 min"]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test("counts the stored logs that the backup lacks", async () => {
    await renderPreview();

    expect(screen.getByText("This phone has 2 logs that this backup doesn't.")).toBeVisible();
  });

  test("changes nothing when the question is cancelled", async () => {
    const { user, database, initialTables } = await renderPreview();

    await user.press(getButton("Restore this backup"));
    await user.press(getButton("Cancel"));

    expect(await database.readTables()).toEqual(initialTables);
  });

  test("returns to the file selection", async () => {
    const { user } = await renderPreview();

    await user.press(getButton("Use a different backup"));

    expect(getButton("Choose backup file")).toBeVisible();
  });
});

describe("restoring", () => {
  test("restores the preferences and counts the picked file as the last backup", async () => {
    const app = await renderPreview();

    await confirmRestore(app);

    expect(readPreferences(app.storage).preferences).toEqual({
      ...EDITED_PREFERENCES,
      lastBackupDate: "2026-12-18",
      firstUnbackedChangeDate: null,
      backupReminderDismissalDate: null,
    });
  });

  test("restores once for a double tap", async () => {
    const { user, services } = await renderPreview();
    await user.press(getButton("Restore this backup"));
    const replaceButton = getButton("Replace");

    act(() => {
      fireEvent.press(replaceButton);
      fireEvent.press(replaceButton);
    });
    await flushUpdates();

    expect(services.storedFiles.size).toBe(1);
  });

  test("opens the dashboard from the result", async () => {
    const app = await renderPreview();
    await confirmRestore(app);

    await app.user.press(getButton("Go to Dashboard"));

    expect(app.router.getPathname()).toBe("/");
  });

  test("removes a pending Undo before the tables change", async () => {
    const app = await renderPreview();
    app.services.files.writeText.mockReturnValueOnce(new Promise(() => {}));
    await app.user.press(getButton("Restore this backup"));
    act(() => showToast("Logged", { action: { label: "Undo", onPress: jest.fn() } }));
    expect(screen.getByText("Undo")).toBeOnTheScreen();

    await app.user.press(getButton("Replace"));

    expect(screen.queryByText("Undo")).not.toBeOnTheScreen();
  });

  test("ignores Back while the restore is in progress", async () => {
    const app = await renderPreview();
    app.services.files.writeText.mockReturnValueOnce(new Promise(() => {}));
    await confirmRestore(app);

    await app.user.press(getButton("Back"));

    expect(screen.getByRole("progressbar", { name: "Restoring" })).toBeVisible();
  });

  test("explains a failure to save the copy", async () => {
    const app = await renderPreview();
    app.services.files.writeText.mockRejectedValueOnce(new Error("ENOSPC"));

    await confirmRestore(app);

    expect(screen.getByText(/^Couldn't save a copy .+ nothing was replaced\./)).toBeVisible();
  });

  test("keeps the preferences when the transaction fails", async () => {
    const app = await renderPreview();
    app.database.failNextStatement(/^COMMIT/);

    await confirmRestore(app);

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(readPreferences(app.storage).preferences).toEqual(CURRENT_PREFERENCES);
  });

  test("restores on a retry after a failed transaction", async () => {
    const app = await renderPreview();
    app.database.failNextStatement(/^COMMIT/);
    await confirmRestore(app);

    await confirmRestore(app);

    expect(await app.database.readTables()).toEqual(buildTables());
  });

  test("retries a preferences write that failed after the tables were replaced", async () => {
    const app = await renderPreview();
    const setString = jest.spyOn(app.storage, "setString").mockImplementation(() => {
      throw new Error("ENOSPC");
    });
    await confirmRestore(app);
    expect(screen.getByText(/the backup's settings couldn't be saved/)).toBeVisible();
    setString.mockRestore();

    await app.user.press(getButton("Try again"));

    expect(readPreferences(app.storage).preferences.schoolName).toBe("École du Chêne");
  });
});
