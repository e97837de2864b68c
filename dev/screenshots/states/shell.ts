import type { ScreenState } from "../screenState";

export const screenStates: ScreenState[] = [
  { name: "shell-startup-error", faults: ["databaseOpen"] },
  { name: "shell-newer-database", faults: ["databaseVersion"] },
  { name: "shell-invalid-preferences", scenario: "sampleFamily", faults: ["preferencesRead"] },
  { name: "shell-render-error", route: "/settings/about", faults: ["render"] },
  { name: "shell-unknown-route", route: "/missing" },
];
