import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getGreeting } from "../model/greeting";

/** Reads the clock on every render and on return to the foreground. */
export function useGreeting(): string {
  return useSyncExternalStore(subscribeToAppState, () => getGreeting(new Date().getHours()));
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
