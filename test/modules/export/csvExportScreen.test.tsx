import { fireEvent, screen } from "@testing-library/react-native";

import { flushUpdates, getButton, pickDate, renderApp } from "../../support/renderApp";
import { buildLog, createSeed } from "../../support/seeds";
import { getCheckbox, getRadio, seedTwoYears } from "./exportScreenSupport";

const FILE_NAME = "school-log_2026-27_20270107.csv";

function renderExport(route = "/export") {
  return renderApp({ route, seed: seedTwoYears });
}

describe("selection", () => {
  test("previews the active year for all students", async () => {
    await renderExport();

    expect(screen.getByText("3 rows")).toBeVisible();
    expect(screen.getByText(FILE_NAME)).toBeVisible();
  });

  test("exports the chosen school year", async () => {
    const { user, services } = await renderExport();

    await user.press(getRadio("2025/26"));
    await user.press(getButton("Export CSV"));

    expect(services.storedFiles.get("school-log_2025-26_20270107.csv")).toMatch(
      /Source\r\n2026-05-01,Ada.*\r\n$/,
    );
  });

  test("All dates includes a log outside every school year", async () => {
    const { user } = await renderExport();

    await user.press(getRadio("All dates"));

    expect(screen.getByText("5 rows")).toBeVisible();
  });

  test("defaults to All dates without a school year", async () => {
    await renderApp({
      route: "/export",
      seed: createSeed({ schoolYears: [], activityLogs: [buildLog()] }),
    });

    expect(getRadio("All dates")).toBeChecked();
  });

  test("counts the rows of a custom range", async () => {
    const { user } = await renderExport();

    await user.press(getRadio("Custom range"));
    await user.press(getButton("Start date, Aug 1, 2026"));
    await pickDate("2026-07-15");

    expect(screen.getByText("4 rows")).toBeVisible();
  });

  test("rejects a custom range that ends before it starts", async () => {
    const { user } = await renderExport();

    await user.press(getRadio("Custom range"));
    await user.press(getButton(/^End date/));
    await pickDate("2026-05-01");

    expect(screen.getByText("The end date can't be before the start date.")).toBeVisible();
    expect(screen.getByText("Check the start and end dates above.")).toBeVisible();
    expect(getButton("Export CSV")).toBeDisabled();
  });

  test("exports only a chosen archived student", async () => {
    const { user, services } = await renderExport();

    await user.press(getCheckbox("Ben (archived)"));
    await user.press(getButton("Export CSV"));

    expect(services.storedFiles.get(FILE_NAME)).toMatch(/Source\r\n2027-01-05,Ben.*\r\n$/);
  });

  test("returns to all students when the last one is unchecked", async () => {
    const { user } = await renderExport("/export?studentId=ada");

    await user.press(getCheckbox("Ada"));

    expect(getCheckbox("All students")).toBeChecked();
  });

  test("disables the export when no log matches", async () => {
    await renderExport("/export?studentId=cora");

    expect(screen.getByText("Nothing to export")).toBeVisible();
    expect(getButton("Export CSV")).toBeDisabled();
  });

  test("has nothing to export on a fresh install", async () => {
    await renderApp({ route: "/export" });

    expect(screen.getByText("Nothing to export")).toBeVisible();
  });

  test("shows the not-found state for an unknown studentId", async () => {
    await renderExport("/export?studentId=missing");

    expect(screen.getByText("This student isn't here")).toBeVisible();
  });

  test("falls back to the spreadsheet for an unknown format", async () => {
    await renderExport("/export?format=xlsx");

    expect(getRadio("Spreadsheet")).toBeChecked();
  });
});

describe("sharing", () => {
  test("shares once for a double tap", async () => {
    const { services } = await renderExport();

    fireEvent.press(getButton("Export CSV"));
    fireEvent.press(getButton("Export CSV"));
    await flushUpdates();

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test("explains a full disk", async () => {
    const { user, services } = await renderExport();
    services.files.writeText.mockRejectedValueOnce(new Error("ENOSPC"));

    await user.press(getButton("Export CSV"));

    expect(screen.getByText(/^Couldn't create the file/)).toBeVisible();
  });

  test("writes no partial file when reading the logs fails", async () => {
    const { user, services, database } = await renderExport();
    database.failNextStatement(/"note"/);

    await user.press(getButton("Export CSV"));

    expect(services.storedFiles.size).toBe(0);
  });

  test("keeps and names the file when sharing is unavailable", async () => {
    const { user, services } = await renderExport();
    services.sharing.isAvailable.mockResolvedValue(false);

    await user.press(getButton("Export CSV"));

    expect(screen.getByText(`kept on this phone as ${FILE_NAME}`, { exact: false })).toBeVisible();
    expect([...services.storedFiles.keys()]).toEqual([FILE_NAME]);
  });

  test("Share again reuses the file after a rejected share", async () => {
    const { user, services } = await renderExport();
    services.sharing.shareFile.mockRejectedValueOnce(new Error("Another share is in progress"));
    await user.press(getButton("Export CSV"));

    await user.press(getButton("Share again"));

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(2);
    expect(services.files.writeText).toHaveBeenCalledTimes(1);
  });
});
