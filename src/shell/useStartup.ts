import { useEffect, useEffectEvent, useState } from "react";

import type { Database } from "@/database/database";
import { SCHEMA_VERSION } from "@/database/migrate";
import { openDatabase } from "@/database/openDatabase";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { trackUnbackedChanges } from "@/modules/backup/data/trackUnbackedChanges";
import { mirrorSchemaVersion } from "@/modules/preferences/data/preferencesRepository";
import {
  createPreferencesStore,
  type PreferencesStore,
} from "@/modules/preferences/store/preferencesStore";
import type { Services } from "@/services/services";

interface StoredData {
  database: Database;
  preferencesStore: PreferencesStore;
}

type Startup =
  | { status: "pending" }
  | { status: "error"; error: unknown }
  | ({ status: "ready" } & StoredData);

export function useStartup(services: Services): { startup: Startup; retryStartup: () => void } {
  const [startup, setStartup] = useState<Startup>({ status: "pending" });
  const open = useAsyncAction(() => openStoredData(services), {
    onSuccess: (storedData) => setStartup({ status: "ready", ...storedData }),
    onError: (error) => setStartup({ status: "error", error }),
  });

  const runStartup = useEffectEvent(() => open.run());
  useEffect(() => runStartup(), []);

  return { startup, retryStartup: open.run };
}

async function openStoredData(services: Services): Promise<StoredData> {
  const storage = services.openKeyValueStorage();
  const preferencesStore = createPreferencesStore(storage);
  const database = await openDatabase(await services.openDatabaseConnection(), services.generateId);
  mirrorSchemaVersion(storage, SCHEMA_VERSION);
  trackUnbackedChanges(database, preferencesStore);
  return { database, preferencesStore };
}
