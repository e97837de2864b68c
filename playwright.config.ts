import { defineConfig } from "@playwright/test";

import { getLaunchOptions } from "./dev/browser/chromium";
import { PHONE_CONTEXT } from "./dev/browser/previewPage";

export default defineConfig({
  globalSetup: "./dev/browser/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "line",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "screenshots", testDir: "dev/screenshots", testMatch: "capture.ts" },
  ],
});
