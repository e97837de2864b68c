import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStorage } from "@/services/services";

import {
  readPreferences,
  type StoredPreferences,
  writePreferences,
} from "../data/preferencesRepository";
import { type Preferences, preferencesSchema } from "../model/preferences";

export interface PreferencesState extends StoredPreferences {
  /** Throws, and changes nothing, when a value is invalid or the storage write fails. */
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
  return createStore<PreferencesState>((set, get) => ({
    ...readPreferences(storage),
    updatePreferences(changes) {
      const preferences = preferencesSchema.parse({ ...get().preferences, ...changes });
      writePreferences(storage, preferences);
      set({ preferences, invalidKeys: [] });
    },
  }));
}
