import { type QueryKey, useQueryClient } from "@tanstack/react-query";
import { useNavigation, useRoute } from "expo-router/react-navigation";

import type { Database } from "./database";
import { useDatabase } from "./DatabaseProvider";

/** Long enough for the focused route to reload and render after a commit. */
const UNFOCUSED_DELAY_MILLISECONDS = 300;
/** Long enough for a saved form to unmount, which aborts its reload. */
const FORM_DELAY_MILLISECONDS = 10;

export interface ReloadOptions {
  /** For a form that closes when it saves, so that its reload does not block the next route's. */
  isReloadDelayed?: boolean;
}

interface RouteQueryOptions {
  /** queryKey, scoped to the route, because its reads follow that route's focus. */
  routeQueryKey: QueryKey;
  read: Database["readCached"];
}

/** Reads are serialized, so a route that isn't focused waits for focus or a delay before it reads. */
export function useRouteQueryOptions(
  queryKey: QueryKey,
  { isReloadDelayed = false }: ReloadOptions = {},
): RouteQueryOptions {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const routeQueryKey = [...queryKey, useRoute().key];

  function waitForFocusOrDelay(delayMilliseconds: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(finishWaiting, delayMilliseconds);
      const removeListener = navigation.addListener("focus", finishWaiting);

      function finishWaiting(): void {
        clearTimeout(timer);
        removeListener();
        resolve();
      }
    });
  }

  return {
    routeQueryKey,
    async read(operation, signal) {
      const isReload = queryClient.getQueryData(routeQueryKey) !== undefined;
      if (!navigation.isFocused()) await waitForFocusOrDelay(UNFOCUSED_DELAY_MILLISECONDS);
      else if (isReload && isReloadDelayed) await waitForFocusOrDelay(FORM_DELAY_MILLISECONDS);
      return database.readCached(operation, signal);
    },
  };
}
