import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { writeBackupFile } from "@/modules/backup/data/backupFileRepository";
import { readPreferences } from "@/modules/preferences/data/preferencesRepository";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { seedSingleStudent } from "../../support/seeds";
import { createTestDatabase } from "../../support/testDatabase";
import { EDITED_PREFERENCES } from "./backupFixtures";

type App = Awaited<ReturnType<typeof renderApp>>;

function renderBackup(preferences = EDITED_PREFERENCES) {
  return renderApp({ route: "/backup", seed: seedSingleStudent, preferences });
}

async function shareBackup() {
  const app = await renderBackup();
  await app.user.press(getButton("Back up now"));
  return app;
}

async function commitStudentEdit({ user }: App) {
  act(() => router.push("/students/ada/edit"));
  await flushUpdates();
  await user.press(getButton("Save"));
}

test("shares a JSON file named after today", async () => {
  const { services } = await shareBackup();

  expect(services.sharing.shareFile.mock.calls).toEqual([
    [
      "file:///documents/hoursprout-backup_20270107.json",
      { mimeType: "application/json", uti: "public.json" },
    ],
  ]);
});

test("shares once for a double tap", async () => {
  const { services } = await renderBackup();

  fireEvent.press(getButton("Back up now"));
  fireEvent.press(getButton("Back up now"));
  await flushUpdates();

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

test("disables Back up now on a fresh install", async () => {
  await renderApp({ route: "/backup" });

  expect(getButton("Back up now")).toBeDisabled();
});

test("opens Restore", async () => {
  const app = await renderBackup();

  await app.user.press(getButton(/^Restore from a backup/));

  expect(app.router.getPathname()).toBe("/backup/restore");
});

describe("confirmation", () => {
  test("shows the date of a confirmed backup", async () => {
    const { user } = await shareBackup();

    await user.press(getButton("Mark as saved"));

    expect(screen.getByText("Last backup Jan 7")).toBeVisible();
  });

  test("resets the reminder dates", async () => {
    const { user, storage } = await shareBackup();

    await user.press(getButton("Mark as saved"));

    expect(readPreferences(storage).preferences).toMatchObject({
      firstUnbackedChangeDate: null,
      backupReminderDismissalDate: null,
    });
  });

  test("changes no preference after Not yet", async () => {
    const { user, storage } = await shareBackup();

    await user.press(getButton("Not yet"));

    expect(readPreferences(storage).preferences).toEqual(EDITED_PREFERENCES);
  });

  test("stays open when the date cannot be stored", async () => {
    const { user, storage } = await shareBackup();
    jest.spyOn(storage, "setString").mockImplementationOnce(() => {
      throw new Error("ENOSPC");
    });

    await user.press(getButton("Mark as saved"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
  });

  test("counts a commit after the file was written as an unbacked change", async () => {
    const app = await renderBackup();
    app.services.sharing.shareFile.mockRejectedValueOnce(new Error("No activity"));
    await app.user.press(getButton("Back up now"));
    await commitStudentEdit(app);

    await app.user.press(getButton("Share again"));
    await app.user.press(getButton("Mark as saved"));

    expect(readPreferences(app.storage).preferences.firstUnbackedChangeDate).toBe("2027-01-07");
  });

  test("deletes earlier shared backups and no other file", async () => {
    const { user, services } = await shareBackup();
    services.storedFiles
      .set("hoursprout-backup_20261001.json", "")
      .set("hoursprout-copy_1_20261001T0900_5-logs.json", "")
      .set("school-log_2026-27_20261001.csv", "");

    await user.press(getButton("Mark as saved"));

    expect([...services.storedFiles.keys()]).toEqual([
      "hoursprout-backup_20270107.json",
      "hoursprout-copy_1_20261001T0900_5-logs.json",
      "school-log_2026-27_20261001.csv",
    ]);
  });
});

describe("failures", () => {
  test("shares a backup when the summary cannot be loaded", async () => {
    const database = await createTestDatabase(seedSingleStudent);
    database.failNextStatement(/^select count\(\*\), sum/);
    const { user, services } = await renderApp({ route: "/backup", database });
    expect(screen.getByText("Couldn't load this")).toBeVisible();

    await user.press(getButton("Back up now"));

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test("offers Restore when the summary cannot be loaded", async () => {
    const database = await createTestDatabase(seedSingleStudent);
    database.failNextStatement(/^select count\(\*\), sum/);

    await renderApp({ route: "/backup", database });

    expect(getButton(/^Restore from a backup/)).toBeVisible();
  });

  test("explains a failed file write", async () => {
    const { user, services } = await renderBackup();
    services.files.writeText.mockRejectedValueOnce(new Error("ENOSPC"));

    await user.press(getButton("Back up now"));

    expect(screen.getByText(/^Couldn't create the file\./)).toBeVisible();
  });

  test("names the kept file when sharing is unavailable", async () => {
    const { user, services } = await renderBackup();
    services.sharing.isAvailable.mockResolvedValueOnce(false);

    await user.press(getButton("Back up now"));

    expect(
      screen.getByText(/kept on this phone as hoursprout-backup_20270107\.json/),
    ).toBeVisible();
  });

  test("rejects a backup larger than maximumByteCount", async () => {
    const { database, services } = await renderBackup();

    await expect(
      writeBackupFile(database, services.files, EDITED_PREFERENCES, 100),
    ).rejects.toThrow("maximum is 100");
  });
});

test.each([
  { storedDate: null, expectedDate: "2027-01-07" },
  { storedDate: "2026-10-02", expectedDate: "2026-10-02" },
  { storedDate: "2030-01-01", expectedDate: "2027-01-07" },
])(
  "a commit changes firstUnbackedChangeDate from $storedDate to $expectedDate",
  async ({ storedDate, expectedDate }) => {
    const app = await renderBackup({ ...EDITED_PREFERENCES, firstUnbackedChangeDate: storedDate });

    await commitStudentEdit(app);

    expect(readPreferences(app.storage).preferences.firstUnbackedChangeDate).toBe(expectedDate);
  },
);

test("start-up alone is not an unbacked change", async () => {
  const { storage } = await renderApp({ route: "/backup" });

  expect(readPreferences(storage).preferences.firstUnbackedChangeDate).toBeNull();
});
