import { createContext } from "react";
import { useStore } from "zustand";

import { useRequiredContext } from "@/hooks/useRequiredContext";

import type { PreferenceKey, Preferences } from "../model/preferences";
import type { PreferencesState, PreferencesStore } from "../store/preferencesStore";

export const PreferencesContext = createContext<PreferencesStore | null>(null);

export function usePreferencesStore(): PreferencesStore {
  return useRequiredContext(PreferencesContext, "PreferencesContext");
}

export function usePreference<Key extends PreferenceKey>(key: Key): Preferences[Key] {
  return useStore(usePreferencesStore(), (state) => state.preferences[key]);
}

export function useUpdatePreferences(): PreferencesState["updatePreferences"] {
  return useStore(usePreferencesStore(), (state) => state.updatePreferences);
}
