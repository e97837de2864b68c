import { screen } from "@testing-library/react-native";

import { forwardDocument, takeForwardedDocument } from "@/services/forwardedDocument";

import { getButton } from "../../support/renderApp";
import { buildBackupText, buildDocument } from "./backupFixtures";
import { pickDocument, renderRestore } from "./restoreScreenSupport";

afterEach(() => void takeForwardedDocument());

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
