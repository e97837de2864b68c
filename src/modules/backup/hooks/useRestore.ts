import { useState } from "react";

import { hideToast } from "@/components/feedback/toast";
import { useDatabase } from "@/database/DatabaseProvider";
import { type AsyncAction, useAsyncAction } from "@/hooks/useAsyncAction";
import { usePreferencesStore } from "@/modules/preferences/hooks/usePreferences";
import { useServices } from "@/services/ServicesContext";

import { restoreTables } from "../data/restoreRepository";
import { getRestoredPreferences, type RestoreSource } from "../model/restoreSource";

interface Restore {
  /** Saves a copy, replaces the tables and then runs preferencesWrite. */
  tablesWrite: AsyncAction;
  /** Preferences are outside the transaction, so this step fails and is retried separately. */
  preferencesWrite: AsyncAction;
  progressPercent: number;
  hasSavedCopy: boolean;
}

export function useRestore(source: RestoreSource): Restore {
  const database = useDatabase();
  const { files, haptics } = useServices();
  const preferencesStore = usePreferencesStore();
  const [insertedLogCount, setInsertedLogCount] = useState(0);
  const [hasSavedCopy, setHasSavedCopy] = useState(false);

  const preferencesWrite = useAsyncAction(async () => {
    preferencesStore.getState().updatePreferences(getRestoredPreferences(source));
  });

  const tablesWrite = useAsyncAction(
    () => {
      // The Undo of an earlier write must not run on the restored tables.
      hideToast();
      setInsertedLogCount(0);
      return restoreTables(database, files, {
        tables: source.backup.tables,
        currentPreferences: preferencesStore.getState().preferences,
        onProgress: setInsertedLogCount,
      });
    },
    {
      onSuccess(result) {
        hideToast();
        setHasSavedCopy(result.hasSavedCopy);
        preferencesWrite.run();
        haptics.playImpact();
      },
    },
  );

  const progressPercent = Math.floor(
    (insertedLogCount * 100) / Math.max(source.summary.logCount, 1),
  );
  return { tablesWrite, preferencesWrite, progressPercent, hasSavedCopy };
}
