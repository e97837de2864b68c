import type { KeyValueStorage } from "@/services/services";

import { isFaultEnabled, throwIfFaultEnabled } from "./faults";
import { createMemoryStorage } from "./memoryStorage";

const browserStorage: KeyValueStorage = {
  getString: (key) => localStorage.getItem(key) ?? undefined,
  setString: (key, value) => localStorage.setItem(key, value),
};

export function openPreviewStorage(isPersistent: boolean): KeyValueStorage {
  if (isFaultEnabled("preferencesRead")) return createMemoryStorage({ preferences: "{" });

  const storage = isPersistent ? browserStorage : createMemoryStorage();
  return {
    getString: storage.getString,
    setString(key, value) {
      throwIfFaultEnabled("preferencesWrite");
      storage.setString(key, value);
    },
  };
}
