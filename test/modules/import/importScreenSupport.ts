import type { DocumentPickResult } from "@/services/services";

import { getButton, renderApp } from "../../support/renderApp";
import { seedSingleStudent } from "../../support/seeds";
import { BASIC_HEADER, type CsvText, encodeCsv } from "../../support/spreadsheets";

export const VALID_CSV = [BASIC_HEADER, "2026-10-14,Ada,Math,45", "2026-10-15,Ben,Art,30"];

export function buildPickResult(csv: CsvText): DocumentPickResult {
  return { status: "picked", document: { name: "hours.csv", bytes: encodeCsv(csv) } };
}

export async function pickCsv(csv: CsvText, seed = seedSingleStudent) {
  const app = await renderApp({ route: "/import", seed });
  app.services.documentPicker.pickDocument.mockResolvedValueOnce(buildPickResult(csv));
  await app.user.press(getButton("Choose a CSV file"));
  return app;
}
