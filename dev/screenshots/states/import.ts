import { expect, type Page } from "@playwright/test";

import { pickSpreadsheet } from "../../browser/importPage";
import { getButton, openSheet, setFaults } from "../../browser/previewPage";
import type { FaultName } from "../../services/faults";
import type { ScreenState } from "../screenState";

const CLEAN_FILE = `Date,Child,Subject,Time,Notes
9/14/2026,Ada,Math,50 min,Lesson 1
9/15/2026,Ben,Reading,1h 20m,
10/20/2026,Ada,Science,1:30,Volcano`;

const NEW_NAMES_FILE = `${CLEAN_FILE}
10/21/2026,Dora,Piano,25 min,
10/22/2026,Dora,Spelling,20 min,`;

const AMBIGUOUS_FILE = `Date,Math,Reading,Art,Total
9/1/2026,1,2,x,3
9/2/2026,1,1,,2`;

const UNUSABLE_FILE = `Our school hours
${NEW_NAMES_FILE}
10/23/2026,Aaliyah-Josephine Wilhelmina Featherstonehaugh-Montgomery IV,Introduction to Entrepreneurship and Small Business Finances,11 h,
10/23/2026,Ada,Math,a while,
10/23/2026,Ada,Math,14 h,
10/23/2026,Ada,,30 min,
${"last week,Ada,Math,45 min,\n".repeat(3200)}`;

function buildState(
  name: string,
  content: string | Buffer,
  interact?: (page: Page) => Promise<unknown>,
  options: Partial<ScreenState> = {},
): ScreenState {
  return {
    name: `import-${name}`,
    route: "/import",
    scenario: "sampleFamily",
    async prepare(page) {
      await pickSpreadsheet(page, content);
      await getButton(page, /^(Use a different|Choose another) file$/)
        .first()
        .waitFor();
      await interact?.(page);
    },
    ...options,
  };
}

async function pressImport(page: Page, faults: FaultName[] = []): Promise<void> {
  await setFaults(page, faults);
  await getButton(page, /^Import \d/).click();
}

async function finishImport(page: Page): Promise<void> {
  await pressImport(page);
  await getButton(page, "Undo import").waitFor();
}

export const screenStates: ScreenState[] = [
  { name: "import-pick", route: "/import" },
  {
    name: "import-reading",
    route: "/import",
    scenario: "singleStudent",
    faults: ["databaseDelay"],
    prepare: (page) => pickSpreadsheet(page, CLEAN_FILE),
  },
  buildState("not-utf8", Buffer.from("Date,Student\n9/14/2026,Zoë", "latin1")),
  buildState("backup-file", '{"format":"hoursprout-backup"}'),
  buildState("preview-clean", CLEAN_FILE),
  buildState("preview-fresh-install", NEW_NAMES_FILE, undefined, { scenario: undefined }),
  buildState("preview-questions", AMBIGUOUS_FILE),
  buildState("preview-warning", "Date,Math,Math\n9/14/2026,50,35"),
  buildState("preview-unknown-columns", "Datum;Fach;Dauer\n14.09.2026;Mathe;45"),
  buildState("preview-stress", UNUSABLE_FILE, undefined, { scenario: "stressTest" }),
  buildState("preview-duplicates", CLEAN_FILE, async (page) => {
    await finishImport(page);
    await pickSpreadsheet(page, CLEAN_FILE);
    await page.getByText("Nothing to import").waitFor();
  }),
  buildState("sheet-unusable-rows", UNUSABLE_FILE, (page) =>
    openSheet(getButton(page, /^Problem with the date/)),
  ),
  buildState("sheet-columns", AMBIGUOUS_FILE, (page) => openSheet(getButton(page, /^Columns/))),
  buildState("sheet-column-role", CLEAN_FILE, async (page) => {
    await openSheet(getButton(page, /^Columns/));
    await openSheet(getButton(page, /^Time,/));
  }),
  buildState("sheet-student", AMBIGUOUS_FILE, (page) =>
    openSheet(getButton(page, "Choose the student")),
  ),
  buildState("sheet-subject", NEW_NAMES_FILE, (page) => openSheet(getButton(page, /^Piano/))),
  buildState("progress", CLEAN_FILE, (page) => pressImport(page, ["databaseDelay"])),
  buildState("save-error", CLEAN_FILE, async (page) => {
    await pressImport(page, ["databaseWrite"]);
    await expect(page.getByRole("alert")).toBeVisible();
  }),
  buildState("result", NEW_NAMES_FILE, finishImport),
  buildState("undo-error", UNUSABLE_FILE, async (page) => {
    await finishImport(page);
    await setFaults(page, ["databaseWrite"]);
    await getButton(page, "Undo import").click();
    await expect(page.getByRole("alert")).toBeVisible();
  }),
];
