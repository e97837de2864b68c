import { screen } from "@testing-library/react-native";

import { getButton, renderApp } from "../../support/renderApp";
import { seedTwoYears } from "./exportScreenSupport";

/** 31 days before the default date of a test, 2027-01-07. */
const EXPIRED_CSV_NAME = "school-log_2026-27_20261207.csv";

function renderWithFile(fileName: string) {
  return renderApp({
    route: "/export",
    seed: seedTwoYears,
    configureServices: ({ storedFiles }) => storedFiles.set(fileName, ""),
  });
}

test.each([EXPIRED_CSV_NAME, "school-report_Ada_2026-27-Q1_20261207.pdf"])(
  "an export deletes the expired file %s",
  async (fileName) => {
    const { user, services } = await renderWithFile(fileName);

    await user.press(getButton("Export CSV"));

    expect([...services.storedFiles.keys()]).toEqual(["school-log_2026-27_20270107.csv"]);
  },
);

test.each([
  "school-log_2026-27_20261208.csv",
  "hoursprout-backup_20200101.json",
  "hoursprout-copy_1_20200101T0900_5-logs.json",
])("an export keeps %s", async (fileName) => {
  const { user, services } = await renderWithFile(fileName);

  await user.press(getButton("Export CSV"));

  expect([...services.storedFiles.keys()]).toContain(fileName);
});

test("a failed share deletes no file", async () => {
  const { user, services } = await renderWithFile(EXPIRED_CSV_NAME);
  services.sharing.isAvailable.mockResolvedValue(false);

  await user.press(getButton("Export CSV"));

  expect([...services.storedFiles.keys()]).toContain(EXPIRED_CSV_NAME);
});

test("a failed deletion is not reported as a failed export", async () => {
  const { user, services } = await renderWithFile(EXPIRED_CSV_NAME);
  services.files.deleteFile.mockRejectedValue(new Error("EBUSY"));

  await user.press(getButton("Export CSV"));

  expect(screen.queryByRole("alert")).toBeNull();
});
