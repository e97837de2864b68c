import { DEFAULT_PREFERENCES } from "@/modules/preferences/model/preferences";
import { createPreferencesStore } from "@/modules/preferences/store/preferencesStore";

import { createMemoryStorage } from "../../../dev/services/memoryStorage";

function readState(storedJson: string) {
  return createPreferencesStore(createMemoryStorage({ preferences: storedJson })).getState();
}

test("starts with the default presets and a Monday weekStart", () => {
  expect(createPreferencesStore(createMemoryStorage()).getState()).toMatchObject({
    preferences: { presetMinutes: [15, 30, 45, 60, 90], weekStart: 1 },
    invalidKeys: [],
  });
});

test("persists an update across stores", () => {
  const storage = createMemoryStorage();

  createPreferencesStore(storage).getState().updatePreferences({ weekStart: 7 });

  expect(createPreferencesStore(storage).getState().preferences.weekStart).toBe(7);
});

test("resets only the key whose value is invalid", () => {
  expect(readState('{"weekStart":9,"appearance":"dark"}')).toMatchObject({
    preferences: { weekStart: 1, appearance: "dark" },
    invalidKeys: ["weekStart"],
  });
});

test.each(["{", "null", "7", ""])("uses the defaults for the stored value %p", (storedJson) => {
  expect(readState(storedJson).preferences).toEqual(DEFAULT_PREFERENCES);
});

test("keeps the previous state when the storage write throws", () => {
  const store = createPreferencesStore({
    getString: () => undefined,
    setString() {
      throw new Error("ENOSPC");
    },
  });

  expect(() => store.getState().updatePreferences({ weekStart: 7 })).toThrow("ENOSPC");
  expect(store.getState().preferences.weekStart).toBe(1);
});
