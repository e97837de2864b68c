import { act, fireEvent, screen } from "@testing-library/react-native";

import { showToast } from "@/components/feedback/toast";
import { readPreferences } from "@/modules/preferences/data/preferencesRepository";
import { DEFAULT_PREFERENCES } from "@/modules/preferences/model/preferences";
import { forwardDocument, takeForwardedDocument } from "@/services/forwardedDocument";
import type { PickedDocument } from "@/services/services";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { buildLog, createSeed, seedSampleFamily } from "../../support/seeds";
import { buildBackupText, buildDocument, buildTables, EDITED_PREFERENCES } from "./backupFixtures";

type App = Awaited<ReturnType<typeof renderApp>>;

const CURRENT_PREFERENCES = { ...DEFAULT_PREFERENCES, firstUnbackedChangeDate: "2026-12-20" };
const SAVED_COPY_LABEL = "Jan 7, 2027 at 9:41 AM, 3 logs";

/** The phone has Ada and three logs, of which the backup has the one with the id "log". */
async function renderRestore() {
  const app = await renderApp({
    route: "/backup/restore",
    seed: createSeed({ activityLogs: [buildLog({ id: "log" }), buildLog(), buildLog()] }),
    preferences: CURRENT_PREFERENCES,
  });
  return { ...app, initialTables: await app.database.readTables() };
}

async function pickDocument({ user, services }: App, document: PickedDocument) {
  services.documentPicker.pickDocument.mockResolvedValueOnce({ status: "picked", document });
  await user.press(getButton("Choose backup file"));
}

async function renderPreview() {
  const app = await renderRestore();
  await pickDocument(app, buildDocument(buildBackupText({ preferences: EDITED_PREFERENCES })));
  return app;
}

async function confirmRestore({ user }: App, confirmLabel = "Replace") {
  await user.press(getButton("Restore this backup"));
  await user.press(getButton(confirmLabel));
}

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

afterEach(() => void takeForwardedDocument());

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

describe("file selection", () => {
  test.each([
    ["a truncated backup", '{"format":"hoursprout-backup","ta', /^This backup is cut short/],
    ["a newer backup", '{"format":"hoursprout-backup","formatVersion":2}', /a newer version/],
    ["foreign JSON", '{"logs":[]}', /^This isn't a Hoursprout backup/],
    ["a JPEG image", Uint8Array.of(0xff, 0xd8, 0xff), /^This isn't a Hoursprout backup/],
    ["an empty file", "", /^This file is empty/],
  ])("names the cause for %s", async (_, content, expectedMessage) => {
    await pickDocument(await renderRestore(), buildDocument(content));

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test("names the size limit for a file that exceeds it", async () => {
    const { user, services } = await renderRestore();
    services.documentPicker.pickDocument.mockResolvedValueOnce({ status: "tooLarge", name: "a" });

    await user.press(getButton("Choose backup file"));

    expect(services.documentPicker.pickDocument).toHaveBeenCalledWith(100_000_000);
    expect(screen.getByText("This file is too large. A backup can be up to 100 MB.")).toBeVisible();
  });

  test("explains a picker failure", async () => {
    const { user, services } = await renderRestore();
    services.documentPicker.pickDocument.mockRejectedValueOnce(new Error("FileNotFoundException"));

    await user.press(getButton("Choose backup file"));

    expect(screen.getByText(/^Couldn't open this file\./)).toBeVisible();
  });

  test("shows no error after a cancelled pick", async () => {
    const { user } = await renderRestore();

    await user.press(getButton("Choose backup file"));

    expect(screen.getByText("Find your backup")).toBeVisible();
  });

  test.each([
    ["a CSV with another extension", buildDocument("Date,Minutes\n2027-01-04,45", "hours.txt")],
    ["a .csv file that is not UTF-8", buildDocument(Uint8Array.of(0xe9, 0x2c), "hours.CSV")],
  ])("offers %s to Import", async (_, document) => {
    const app = await renderRestore();

    await pickDocument(app, document);
    await app.user.press(getButton("Open in Import"));

    expect(app.router.getPathname()).toBe("/import");
  });

  test("previews a file that Import forwarded", async () => {
    forwardDocument(buildDocument(buildBackupText()));

    await renderRestore();

    expect(screen.getByText("Made Dec 18, 2026 at 4:30 PM")).toBeVisible();
  });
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
