import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage } from "../services";

export function openMmkvStorage(): KeyValueStorage {
  const mmkv = createMMKV({ id: "settings" });
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
  };
}
