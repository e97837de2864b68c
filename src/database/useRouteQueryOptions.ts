import type { QueryKey } from "@tanstack/react-query";
import { useNavigation, useRoute } from "expo-router/react-navigation";

import type { Database } from "./database";
import { useDatabase } from "./DatabaseProvider";

/** Long enough for the focused route to reload and render after a commit. */
const UNFOCUSED_DELAY_MILLISECONDS = 300;

interface RouteQueryOptions {
  /** queryKey, scoped to the route, because its reads follow that route's focus. */
  routeQueryKey: QueryKey;
  read: Database["read"];
}

/** Reads are serialized, so a route that isn't focused waits for focus or a delay before it reads. */
export function useRouteQueryOptions(queryKey: QueryKey): RouteQueryOptions {
  const database = useDatabase();
  const navigation = useNavigation();
  const route = useRoute();

  function waitForFocusOrDelay(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(finishWaiting, UNFOCUSED_DELAY_MILLISECONDS);
      const removeListener = navigation.addListener("focus", finishWaiting);

      function finishWaiting(): void {
        clearTimeout(timer);
        removeListener();
        resolve();
      }
    });
  }

  return {
    routeQueryKey: [...queryKey, route.key],
    async read(operation, signal) {
      if (!navigation.isFocused()) await waitForFocusOrDelay();
      return database.read(operation, signal);
    },
  };
}
