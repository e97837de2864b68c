export type FaultName =
  | "backupSize"
  | "databaseOpen"
  | "databaseVersion"
  | "databaseRead"
  | "databaseWrite"
  | "databaseDelay"
  | "fileRead"
  | "fileWrite"
  | "mail"
  | "preferencesRead"
  | "preferencesWrite"
  | "render"
  | "sharing";

declare global {
  interface Window {
    /** The failures that the stand-ins simulate. Initialized from `?fault=NAME`. */
    previewFaults: string[];
  }
}

export function isFaultEnabled(faultName: FaultName): boolean {
  return window.previewFaults.includes(faultName);
}

export function throwIfFaultEnabled(faultName: FaultName): void {
  if (isFaultEnabled(faultName)) throw new Error(`Simulated fault ${faultName}`);
}
