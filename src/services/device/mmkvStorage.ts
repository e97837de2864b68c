import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage } from "../services";

export function openMmkvStorage(): KeyValueStorage {
  // By default a checksum error discards every key. readPreferences validates what is recovered.
  const mmkv = createMMKV({ id: "settings", recoveryStrategy: "recover-on-error" });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
  };
}
