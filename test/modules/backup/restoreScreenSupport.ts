import { DEFAULT_PREFERENCES } from "@/modules/preferences/model/preferences";
import type { PickedDocument } from "@/services/services";

import { getButton, renderApp } from "../../support/renderApp";
import { buildLog, createSeed } from "../../support/seeds";
import { buildBackupText, buildDocument, EDITED_PREFERENCES } from "./backupFixtures";

type App = Awaited<ReturnType<typeof renderApp>>;

export const CURRENT_PREFERENCES = {
  ...DEFAULT_PREFERENCES,
  firstUnbackedChangeDate: "2026-12-20",
};

/** The phone has Ada and three logs, of which the backup has the one with the id "log". */
export async function renderRestore() {
  const app = await renderApp({
    route: "/backup/restore",
    seed: createSeed({ activityLogs: [buildLog({ id: "log" }), buildLog(), buildLog()] }),
    preferences: CURRENT_PREFERENCES,
  });
  return { ...app, initialTables: await app.database.readTables() };
}

export async function pickDocument({ user, services }: App, document: PickedDocument) {
  services.documentPicker.pickDocument.mockResolvedValueOnce({ status: "picked", document });
  await user.press(getButton("Choose backup file"));
}

export async function renderPreview() {
  const app = await renderRestore();
  await pickDocument(app, buildDocument(buildBackupText({ preferences: EDITED_PREFERENCES })));
  return app;
}

export async function confirmRestore({ user }: App, confirmLabel = "Replace") {
  await user.press(getButton("Restore this backup"));
  await user.press(getButton(confirmLabel));
}
