import { act, fireEvent, screen } from "@testing-library/react-native";

import { forwardDocument } from "@/services/forwardedDocument";
import type { DocumentPickResult } from "@/services/services";

import { flushUpdates, getButton, renderApp } from "../../support/renderApp";
import { buildLog, CORE_TYPE_ID, createSeed, seedSingleStudent } from "../../support/seeds";
import { BASIC_HEADER, type CsvText, encodeCsv, readFixture } from "../../support/spreadsheets";

const CLEAN_FILE = [BASIC_HEADER, "2026-10-14,Ada,Math,45", "2026-10-15,Ben,Art,30"];

function buildPickResult(csv: CsvText): DocumentPickResult {
  return { status: "picked", document: { name: "hours.csv", bytes: encodeCsv(csv) } };
}

async function pickCsv(csv: CsvText, seed = seedSingleStudent) {
  const app = await renderApp({ route: "/import", seed });
  app.services.documentPicker.pickDocument.mockResolvedValueOnce(buildPickResult(csv));
  await app.user.press(getButton("Choose a CSV file"));
  return app;
}

function getRadio(name: string) {
  return screen.getByRole("radio", { name });
}

describe("picking", () => {
  test("a cancelled pick keeps the preview", async () => {
    const { user } = await pickCsv(CLEAN_FILE);

    await user.press(getButton("Use a different file"));

    expect(getButton("Import 2 logs")).toBeVisible();
  });

  test("a corrected file with the same name replaces the preview", async () => {
    const { user, services } = await pickCsv(CLEAN_FILE);
    services.documentPicker.pickDocument.mockResolvedValueOnce(
      buildPickResult(CLEAN_FILE.slice(0, 2)),
    );

    await user.press(getButton("Use a different file"));

    expect(getButton("Import 1 log")).toBeVisible();
  });

  test.each<[string, () => Promise<DocumentPickResult>, RegExp]>([
    [
      "a file that is too large",
      async () => ({ status: "tooLarge", name: "big.csv" }),
      /up to 50 MB/,
    ],
    [
      "a file that is not UTF-8",
      async () => ({
        status: "picked",
        document: { name: "old.csv", bytes: Uint8Array.of(0xeb, 0x2c) },
      }),
      /save it as “CSV UTF-8”/,
    ],
    [
      "a picker failure",
      () => Promise.reject(new Error("Injected failure")),
      /Couldn't open that file/,
    ],
  ])("explains %s", async (_description, pickDocument, expectedText) => {
    const { user, services } = await renderApp({ route: "/import" });
    services.documentPicker.pickDocument.mockImplementationOnce(pickDocument);

    await user.press(getButton("Choose a CSV file"));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test("offers a backup to Restore", async () => {
    const { user, router } = await pickCsv('{"format":"hoursprout-backup"}');

    await user.press(getButton("Open in Restore"));

    expect(router.getPathname()).toBe("/backup/restore");
  });

  test("previews a file that Restore forwarded", async () => {
    forwardDocument({ name: "hours.csv", bytes: encodeCsv(CLEAN_FILE) });

    await renderApp({ route: "/import" });

    expect(await screen.findByRole("button", { name: "Import 2 logs" })).toBeVisible();
  });
});

describe("preview", () => {
  test("lists an unusable row with its number and reason", async () => {
    const { user } = await pickCsv(readFixture("import/invalid-rows.csv"));

    await user.press(getButton("Problem with the date, 1 row"));

    expect(screen.getByText("Row 3")).toBeVisible();
    expect(screen.getByText("“2026-02-31” isn't a date.")).toBeVisible();
  });

  test("pages through thousands of unusable rows", async () => {
    const { user } = await pickCsv([
      ...CLEAN_FILE,
      ...Array<string>(3000).fill("soon,Ada,Math,45"),
    ]);
    await user.press(getButton("Problem with the date, 3,000 rows"));

    await user.press(getButton("Next rows"));

    expect(screen.getByText("26–50 of 3,000")).toBeVisible();
    expect(screen.getAllByText(/^Row \d+$/)).toHaveLength(25);
  });

  test("switches an open date order", async () => {
    const { user } = await pickCsv([BASIC_HEADER, "10/11/2026,Ada,Math,45"]);

    await user.press(getRadio("November 10"));

    expect(screen.getByText(/Nov 10, 2026/)).toBeVisible();
  });

  test("changes the role of a column", async () => {
    const { user } = await pickCsv([BASIC_HEADER, "2026-10-14,Ada,Math,2"]);
    await user.press(getButton(/^Columns/));
    await user.press(getButton("Minutes, 2, Minutes"));

    await user.press(getRadio("Hours"));
    await user.press(getButton("Close"));

    expect(screen.getByText("2 h")).toBeVisible();
  });

  test("asks for a missing student and subject", async () => {
    const { user, database } = await pickCsv(["Date,Minutes", "2026-10-14,45"]);

    await user.press(getButton("Choose the student"));
    await user.press(getRadio("Ada"));
    await user.press(getButton("Choose the subject"));
    await user.press(getRadio("Math"));
    await user.press(getButton("Import 1 log"));

    expect((await database.readTables()).activityLogs).toMatchObject([
      { studentId: "ada", subjectId: "math" },
    ]);
  });

  test("changes the grade of a new student", async () => {
    const { user, database } = await pickCsv(CLEAN_FILE);

    await user.press(getButton(/^Ben, New/));
    await user.press(getRadio("Grade 5"));
    await user.press(getButton("Done"));
    await user.press(getButton("Import 2 logs"));

    expect((await database.readTables()).students).toContainEqual(
      expect.objectContaining({ name: "Ben", gradeLevel: "5" }),
    );
  });

  test("changes the type of a new subject", async () => {
    const { user, database } = await pickCsv(CLEAN_FILE);

    await user.press(getButton("Art, New · Elective, 30 min"));
    await user.press(getRadio("Core"));
    await user.press(getButton("Done"));
    await user.press(getButton("Import 2 logs"));

    expect((await database.readTables()).subjects).toContainEqual(
      expect.objectContaining({ name: "Art", typeId: CORE_TYPE_ID }),
    );
  });

  test("declines the offered school year", async () => {
    const { user, database } = await pickCsv(CLEAN_FILE, createSeed({ schoolYears: [] }));

    await user.press(screen.getByRole("switch", { name: "Add school year 2026-27" }));
    await user.press(getButton("Import 2 logs"));

    expect((await database.readTables()).schoolYears).toEqual([]);
  });

  test("says so when every row is a duplicate", async () => {
    await pickCsv(
      CLEAN_FILE.slice(0, 2),
      createSeed({ activityLogs: [buildLog({ date: "2026-10-14" })] }),
    );

    expect(screen.getByText("Everything in this file is already in Hoursprout.")).toBeVisible();
  });
});

describe("importing", () => {
  test("a double tap writes once", async () => {
    const { services } = await pickCsv(CLEAN_FILE);
    const importButton = getButton("Import 2 logs");

    await act(async () => {
      fireEvent.press(importButton);
      fireEvent.press(importButton);
    });
    await flushUpdates();

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test("shows progress until the write commits", async () => {
    await pickCsv(CLEAN_FILE);

    fireEvent.press(getButton("Import 2 logs"));

    expect(screen.getByRole("progressbar", { name: "Import progress" })).toBeVisible();
    await flushUpdates();
    expect(screen.getByText("2 logs imported")).toBeVisible();
  });

  test("a failed write keeps the parent's choices", async () => {
    const { user, database } = await pickCsv([BASIC_HEADER, "10/11/2026,Ada,Math,45"]);
    await user.press(getRadio("November 10"));
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Import 1 log"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(getRadio("November 10")).toBeChecked();
  });

  test("leaves the result without a question", async () => {
    const { user, router } = await pickCsv([BASIC_HEADER, "10/11/2026,Ada,Math,45"]);
    await user.press(getRadio("November 10"));
    await user.press(getButton("Import 1 log"));

    await user.press(getButton("Go to Dashboard"));

    expect(router.getPathname()).toBe("/");
  });

  test("undo restores every table", async () => {
    const { user, database } = await pickCsv(CLEAN_FILE);
    const initialTables = await database.readTables();
    await user.press(getButton("Import 2 logs"));

    await user.press(getButton("Undo import"));

    expect(screen.getByText("Import undone")).toBeOnTheScreen();
    expect(await database.readTables()).toEqual(initialTables);
  });

  test("a failed undo stays available", async () => {
    const { user, database } = await pickCsv(CLEAN_FILE);
    await user.press(getButton("Import 2 logs"));
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Undo import"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(getButton("Undo import")).toBeEnabled();
  });
});
