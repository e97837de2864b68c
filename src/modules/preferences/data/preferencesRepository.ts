import type { KeyValueStorage } from "@/services/services";

import {
  DEFAULT_PREFERENCES,
  PREFERENCE_KEYS,
  type PreferenceKey,
  type Preferences,
  preferencesSchema,
} from "../model/preferences";

const PREFERENCES_STORAGE_KEY = "preferences";

export interface StoredPreferences {
  preferences: Preferences;
  /** Keys whose stored value is unreadable. They have their default value in preferences. */
  invalidKeys: readonly PreferenceKey[];
}

/** Validates each key separately, so one corrupt value does not reset the others. */
export function readPreferences(storage: KeyValueStorage): StoredPreferences {
  const storedValues = parseJsonObject(storage.getString(PREFERENCES_STORAGE_KEY) ?? "{}");
  if (!storedValues) return { preferences: DEFAULT_PREFERENCES, invalidKeys: PREFERENCE_KEYS };

  const preferences = { ...DEFAULT_PREFERENCES };
  const invalidKeys: PreferenceKey[] = [];
  for (const key of PREFERENCE_KEYS) {
    if (!(key in storedValues)) continue;
    const result = preferencesSchema.shape[key].safeParse(storedValues[key]);
    if (result.success) Object.assign(preferences, { [key]: result.data });
    else invalidKeys.push(key);
  }
  return { preferences, invalidKeys };
}

/** One storage key holds every preference, so a change to several is atomic. */
export function writePreferences(storage: KeyValueStorage, preferences: Preferences): void {
  storage.setString(PREFERENCES_STORAGE_KEY, JSON.stringify(preferences));
}

export function mirrorSchemaVersion(storage: KeyValueStorage, schemaVersion: number): void {
  try {
    storage.setString("schemaVersion", String(schemaVersion));
  } catch {
    // PRAGMA user_version is authoritative, so a full disk must not block reading the records.
  }
}

function parseJsonObject(json: string): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(json);
    return typeof value === "object" ? (value as Record<string, unknown> | null) : null;
  } catch {
    return null;
  }
}
