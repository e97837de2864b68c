import { act, fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, getButton } from "../../support/renderApp";
import { buildLog, CORE_TYPE_ID, createSeed } from "../../support/seeds";
import { BASIC_HEADER, readFixture } from "../../support/spreadsheets";
import { VALID_CSV, pickCsv } from "./importScreenSupport";

function getRadio(name: string) {
  return screen.getByRole("radio", { name });
}

describe("preview", () => {
  test("lists an unusable row with its number and reason", async () => {
    const { user } = await pickCsv(readFixture("import/invalid-rows.csv"));

    await user.press(getButton("Problem with the date, 1 row"));

    expect(screen.getByText("Row 3")).toBeVisible();
    expect(screen.getByText("“2026-02-31” isn't a date.")).toBeVisible();
  });

  test("pages through thousands of unusable rows", async () => {
    const { user } = await pickCsv([...VALID_CSV, ...Array<string>(3000).fill("soon,Ada,Math,45")]);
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
    await user.press(getButton("Minutes, “2”, Minutes"));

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
    const { user, database } = await pickCsv(VALID_CSV);

    await user.press(getButton(/^Ben, New/));
    await user.press(getRadio("Grade 5"));
    await user.press(getButton("Done"));
    await user.press(getButton("Import 2 logs"));

    expect((await database.readTables()).students).toContainEqual(
      expect.objectContaining({ name: "Ben", gradeLevel: "5" }),
    );
  });

  test("changes the type of a new subject", async () => {
    const { user, database } = await pickCsv(VALID_CSV);

    await user.press(getButton("Art, New · Elective, 30 min"));
    await user.press(getRadio("Core"));
    await user.press(getButton("Done"));
    await user.press(getButton("Import 2 logs"));

    expect((await database.readTables()).subjects).toContainEqual(
      expect.objectContaining({ name: "Art", typeId: CORE_TYPE_ID }),
    );
  });

  test("declines the offered school year", async () => {
    const { user, database } = await pickCsv(VALID_CSV, createSeed({ schoolYears: [] }));

    await user.press(screen.getByRole("switch", { name: "Add school year 2026-27" }));
    await user.press(getButton("Import 2 logs"));

    expect((await database.readTables()).schoolYears).toEqual([]);
  });

  test("says so when every row is a duplicate", async () => {
    await pickCsv(
      VALID_CSV.slice(0, 2),
      createSeed({ activityLogs: [buildLog({ date: "2026-10-14" })] }),
    );

    expect(screen.getByText("Everything in this file is already in Hoursprout.")).toBeVisible();
  });
});

describe("importing", () => {
  test("a double tap writes once", async () => {
    const { services } = await pickCsv(VALID_CSV);
    const importButton = getButton("Import 2 logs");

    await act(async () => {
      fireEvent.press(importButton);
      fireEvent.press(importButton);
    });
    await flushUpdates();

    expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  test("shows progress until the write commits", async () => {
    await pickCsv(VALID_CSV);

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
    const { user, database } = await pickCsv(VALID_CSV);
    const initialTables = await database.readTables();
    await user.press(getButton("Import 2 logs"));

    await user.press(getButton("Undo import"));

    expect(screen.getByText("Import undone")).toBeOnTheScreen();
    expect(await database.readTables()).toEqual(initialTables);
  });

  test("a failed undo stays available", async () => {
    const { user, database } = await pickCsv(VALID_CSV);
    await user.press(getButton("Import 2 logs"));
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Undo import"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(getButton("Undo import")).toBeEnabled();
  });
});
