import { screen } from "@testing-library/react-native";

import { readPreferences } from "@/modules/preferences/data/preferencesRepository";

import type { FakeServices } from "../../support/fakeServices";
import { getButton, pickDate, renderApp } from "../../support/renderApp";
import { getCheckbox, getRadio, seedTwoYears } from "./exportScreenSupport";
import { readText } from "./reportSupport";

const ROUTE = "/export?format=report&studentId=ada";

function renderReport(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ route: ROUTE, seed: seedTwoYears, ...options });
}

function readPrintedText(services: FakeServices) {
  return readText(services.printing.printToPdf.mock.lastCall?.[1] ?? "");
}

test("shows the hours and school days of the linked student", async () => {
  await renderReport();

  expect(screen.getByText("1 h 30 min · 2 school days")).toBeVisible();
});

test("says that a student without logs is left out", async () => {
  const { user } = await renderReport();

  await user.press(getCheckbox("Cora"));

  expect(screen.getByText("Nothing logged, so not in the report")).toBeVisible();
});

test("disables the report when no log matches", async () => {
  const { user } = await renderReport();

  await user.press(getRadio("Quarter 4"));

  expect(screen.getByText("Nothing to export")).toBeVisible();
  expect(getButton("Export PDF")).toBeDisabled();
});

test("says that a range across school years has no goals", async () => {
  const { user } = await renderReport();

  await user.press(getRadio("All dates"));

  expect(screen.getByText(/the report leaves out goals/)).toBeVisible();
});

test("shares a PDF of the chosen quarter", async () => {
  const { user, services } = await renderReport();

  await user.press(getRadio("Quarter 2"));
  await user.press(getButton("Export PDF"));

  expect(readPrintedText(services)).toContain("Quarter 2 Oct 24, 2026 – Jan 14, 2027");
  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    "file:///documents/school-report_Ada_2026-27-Q2_20270107.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("a chosen quarter does not narrow the spreadsheet", async () => {
  const { user } = await renderReport();
  await user.press(getRadio("Quarter 2"));

  await user.press(getRadio("Spreadsheet"));

  expect(screen.getByText("2 rows")).toBeVisible();
});

test("explains a failure to print", async () => {
  const { user, services } = await renderReport();
  services.printing.printToPdf.mockRejectedValueOnce(new Error("Printing failed"));

  await user.press(getButton("Export PDF"));

  expect(screen.getByText(/^Couldn't create the file/)).toBeVisible();
});

describe("sections", () => {
  test("prints a checked optional section", async () => {
    const { user, services } = await renderReport();

    await user.press(getCheckbox(/^Daily log/));
    await user.press(getButton("Export PDF"));

    expect(readPrintedText(services)).toContain("Daily Log");
  });

  test("requires at least one", async () => {
    const { user } = await renderReport();

    await user.press(getCheckbox(/^Summary/));
    await user.press(getCheckbox(/^Attendance/));

    expect(screen.getByText("Choose at least one section.")).toBeVisible();
    expect(getButton("Export PDF")).toBeDisabled();
  });
});

describe("school and parent names", () => {
  test("saves a typed name to the preferences", async () => {
    const { user, storage } = await renderReport();

    await user.type(screen.getByLabelText("School name (optional)"), "Elm ");

    expect(readPreferences(storage).preferences.schoolName).toBe("Elm");
  });

  test("prints a saved name", async () => {
    const { user, services } = await renderReport({ preferences: { parentName: "Rachel" } });

    await user.press(getButton("Export PDF"));

    expect(readPrintedText(services)).toContain("Parent or guardian Rachel");
  });

  test("rejects a name of 61 characters", async () => {
    const { user } = await renderReport();

    await user.paste(screen.getByLabelText("Parent name (optional)"), "x".repeat(61));

    expect(screen.getByText("Use 60 characters or fewer.")).toBeVisible();
    expect(getButton("Export PDF")).toBeDisabled();
  });

  test("reports a failed save and still prints the typed name", async () => {
    const { user, services, storage } = await renderReport();
    jest.spyOn(storage, "setString").mockImplementation(() => {
      throw new Error("ENOSPC");
    });

    await user.paste(screen.getByLabelText("School name (optional)"), "Maple Hill");
    await user.press(getButton("Export PDF"));

    expect(screen.getByText("Couldn't save — try again")).toBeVisible();
    expect(readPrintedText(services)).toContain("Maple Hill");
  });
});

describe("quarter dates", () => {
  async function editFirstQuarter(endDate: string) {
    const app = await renderReport();
    await app.user.press(getRadio("Quarter 2"));
    await app.user.press(getButton("Edit quarters"));
    await app.user.press(getButton("Quarter 1 ends, Oct 23, 2026"));
    await pickDate(endDate);
    return app;
  }

  test("a saved end date moves the start of the next quarter, also after a restart", async () => {
    const firstLaunch = await editFirstQuarter("2026-10-31");
    await firstLaunch.user.press(getButton("Save"));
    screen.unmount();

    const { user } = await renderReport({ database: firstLaunch.database });
    await user.press(getRadio("Quarter 2"));

    expect(screen.getByText("Totals for Nov 1, 2026 – Jan 14, 2027")).toBeVisible();
  });

  test("rejects an end date after that of the next quarter", async () => {
    const { user } = await editFirstQuarter("2027-02-01");

    await user.press(getButton("Save"));

    expect(screen.getByText("Each quarter must end after the one before it.")).toBeOnTheScreen();
  });

  test("Use four equal quarters restores the default dates", async () => {
    const { user } = await editFirstQuarter("2026-10-31");

    await user.press(getButton("Use four equal quarters"));

    expect(getButton("Quarter 1 ends, Oct 23, 2026")).toBeOnTheScreen();
  });

  test("keeps the picked date when the write fails", async () => {
    const { user, database } = await editFirstQuarter("2026-10-31");
    database.failNextStatement(/^COMMIT/);

    await user.press(getButton("Save"));

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(getButton("Quarter 1 ends, Oct 31, 2026")).toBeOnTheScreen();
  });
});
