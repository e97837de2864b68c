import { screen } from "@testing-library/react-native";

import { forwardDocument } from "@/services/forwardedDocument";
import type { DocumentPickResult } from "@/services/services";

import { getButton, renderApp } from "../../support/renderApp";
import { encodeCsv } from "../../support/spreadsheets";
import { buildPickResult, VALID_CSV, pickCsv } from "./importScreenSupport";

describe("picking", () => {
  test("a cancelled pick keeps the preview", async () => {
    const { user } = await pickCsv(VALID_CSV);

    await user.press(getButton("Use a different file"));

    expect(getButton("Import 2 logs")).toBeVisible();
  });

  test("a corrected file with the same name replaces the preview", async () => {
    const { user, services } = await pickCsv(VALID_CSV);
    services.documentPicker.pickDocument.mockResolvedValueOnce(
      buildPickResult(VALID_CSV.slice(0, 2)),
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
    forwardDocument({ name: "hours.csv", bytes: encodeCsv(VALID_CSV) });

    await renderApp({ route: "/import" });

    expect(await screen.findByRole("button", { name: "Import 2 logs" })).toBeVisible();
  });
});
