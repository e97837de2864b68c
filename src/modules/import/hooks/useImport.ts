import { useState } from "react";

import { showToast } from "@/components/feedback/toast";
import { useNavigationLock } from "@/components/navigation/useNavigationLock";
import { useDatabaseWrite } from "@/database/useDatabaseWrite";
import { useToday } from "@/hooks/TodayProvider";
import type { AsyncAction } from "@/hooks/useAsyncAction";

import { importSpreadsheet } from "../data/importRepository";
import { undoImport } from "../data/undoImport";
import type { ImportChange } from "../model/importChange";
import type { ImportChoices } from "../model/importChoices";
import type { ImportPreview } from "../model/importPreview";
import type { Table } from "../model/table/table";

interface ImportState {
  /** Takes the preview that the parent confirmed. */
  write: AsyncAction<ImportPreview>;
  undo: AsyncAction<ImportChange>;
  progressPercent: number;
  /** Null before the import and after its undo. */
  result: { preview: ImportPreview; change: ImportChange } | null;
}

export function useImport(table: Table, choices: ImportChoices): ImportState {
  const today = useToday();
  const [progressPercent, setProgressPercent] = useState(0);
  const [result, setResult] = useState<ImportState["result"]>(null);

  const write = useDatabaseWrite(
    (transaction, { logCount }: ImportPreview) =>
      importSpreadsheet(transaction, { table, choices, today }, (insertedRowCount) =>
        setProgressPercent(Math.floor((insertedRowCount * 100) / logCount)),
      ),
    {
      onSuccess(change, preview) {
        setResult({ preview, change });
        setProgressPercent(0);
      },
      onError: () => setProgressPercent(0),
    },
  );
  const undo = useDatabaseWrite(undoImport, {
    onSuccess() {
      setResult(null);
      showToast("Import undone");
    },
  });

  // Leaving would finish the import unseen, with no way to undo it.
  useNavigationLock(write.status === "pending", "import");

  return { write, undo, progressPercent, result };
}
