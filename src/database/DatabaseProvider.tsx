import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { useRequiredContext } from "@/hooks/useRequiredContext";

import type { Database } from "./database";

const DatabaseContext = createContext<Database | null>(null);

interface DatabaseProviderProps {
  database: Database;
  children: ReactNode;
}

/** Provides the database and a query cache that every commit invalidates. */
export function DatabaseProvider({ database, children }: DatabaseProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    return database.addCommitListener(() => {
      // Inactive results are removed, so a form never takes its initial values from stale rows.
      queryClient.removeQueries({ type: "inactive" });
      void queryClient.invalidateQueries();
    });
  }, [database, queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      focusManager.setFocused(status === "active");
    });
    return () => subscription.remove();
  }, []);

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, "DatabaseProvider");
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: "always", retry: false, staleTime: Infinity } },
  });
}
