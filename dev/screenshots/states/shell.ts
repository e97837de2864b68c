import type { ScreenState } from "../screenState";

export const screenStates: ScreenState[] = [
  { name: "shell-startup-error", faults: ["databaseOpen"] },
  { name: "shell-newer-database", faults: ["databaseVersion"] },
  { name: "shell-invalid-preferences", scenario: "sampleFamily", faults: ["preferences"] },
  { name: "shell-unknown-route", route: "/missing" },
];
