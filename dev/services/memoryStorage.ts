import type { KeyValueStorage } from "@/services/services";

export function createMemoryStorage(initialValues: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
  };
}
