import { act, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState, type AppStateStatus } from "react-native";

import type { Preferences } from "@/modules/preferences/model/preferences";
import { AppRuntime } from "@/shell/AppRuntime";

import { createMemoryStorage } from "../../dev/services/memoryStorage";
import { createFakeServices, type FakeServices } from "./fakeServices";
import type { Seed } from "./seeds";
import { createTestDatabase, type TestDatabase } from "./testDatabase";

/** Enough rounds for a write, the navigation that follows it and the next screen's query. */
const FLUSH_ROUND_COUNT = 5;

interface RenderAppOptions {
  route?: string;
  seed?: Seed;
  /** Local time, such as "2026-01-12T23:30". Defaults to Thursday 2027-01-07 09:41. */
  now?: string;
  preferences?: Partial<Preferences>;
  /** Reuses the database of an earlier render, as a restart does. */
  database?: TestDatabase;
  /** Adjusts the fakes before the first render. */
  configureServices?: (services: FakeServices) => void;
}

/** Renders the real routes on real SQLite with fake device services, and waits for the data. */
export async function renderApp({
  route = "/",
  seed,
  now,
  preferences = {},
  database: existingDatabase,
  configureServices,
}: RenderAppOptions = {}) {
  if (now) jest.setSystemTime(new Date(now));
  const database = existingDatabase ?? (await createTestDatabase(seed));
  const storage = createMemoryStorage({ preferences: JSON.stringify(preferences) });
  const services = createFakeServices(database.connection, storage);
  configureServices?.(services);
  jest.spyOn(AppState, "addEventListener").mockClear();

  const router = renderRouter("app", {
    initialUrl: route,
    wrapper: ({ children }) => <AppRuntime services={services}>{children}</AppRuntime>,
  });
  await flushUpdates();
  return { user: createUser(), database, services, storage, router };
}

/** Runs pending promises, zero-delay timers and the renders that they cause. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** A userEvent instance whose press resolves after the resulting writes and reloads. */
function createUser() {
  const user = userEvent.setup();
  return {
    ...user,
    async press(element: Parameters<typeof user.press>[0]) {
      await user.press(element);
      await flushUpdates();
    },
  };
}

/** Chooses date in the open date picker. */
export async function pickDate(date: string) {
  const { onSelect } = screen.getByTestId("datePicker").props;
  await act(async () => onSelect(date));
  await flushUpdates();
}

export async function changeAppState(status: AppStateStatus) {
  const { calls } = jest.spyOn(AppState, "addEventListener").mock;
  await act(async () => {
    for (const [eventName, listener] of calls) {
      if (eventName === "change") listener(status);
    }
  });
  await flushUpdates();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}
