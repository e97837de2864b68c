import { format } from "node:util";

import fc from "fast-check";
import type { StateCreator, StoreApi } from "zustand";

fc.configureGlobal({ seed: 20_270_107 });

// Module-level zustand stores outlive a test, so each one is recorded and reset.
const mockStores: StoreApi<unknown>[] = [];
jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  return {
    ...zustand,
    create(createState: StateCreator<unknown>) {
      const store = zustand.create(createState);
      mockStores.push(store);
      return store;
    },
  };
});

let consoleErrors: string[] = [];

beforeEach(() => {
  // Thursday, January 7, 2027, in the morning of the process's time zone.
  jest.useFakeTimers({ now: new Date("2027-01-07T09:41:00") });
  for (const store of mockStores) store.setState(store.getInitialState(), true);
  consoleErrors = [];
  console.error = (...parts) => consoleErrors.push(format(...parts));
});

afterEach(() => {
  if (consoleErrors.length > 0) throw new Error(`Unexpected console.error: ${consoleErrors[0]}`);
});
