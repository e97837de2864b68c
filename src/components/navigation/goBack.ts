import { router } from "expo-router";

/** Opens the dashboard when a deep link left no previous route. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
