import { useEffect, useEffectEvent, useState } from "react";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { MAXIMUM_BACKUP_BYTES } from "@/lib/fileTypes";
import { yieldToEventLoop } from "@/lib/yieldToEventLoop";
import { takeForwardedDocument } from "@/services/forwardedDocument";
import type { DocumentPickResult, PickedDocument } from "@/services/services";
import { useServices } from "@/services/ServicesContext";

import { type FileErrorCode, readSpreadsheet } from "../model/readSpreadsheet";
import type { Table } from "../model/table/table";

export interface SpreadsheetFile {
  /** Differs for each pick, since the parent may correct a file and choose it again. */
  id: string;
  name: string;
  table: Table;
}

export type PickerState =
  | { status: "idle" }
  | { status: "reading"; fileName: string }
  | { status: "failed"; errorCode: FileErrorCode; fileName?: string; document?: PickedDocument }
  | { status: "parsed"; file: SpreadsheetFile };

interface SpreadsheetPicker {
  state: PickerState;
  isPicking: boolean;
  /** Cancelling the system picker leaves state unchanged. */
  pickFile: () => void;
}

/** Picks and parses a file. On mount it takes the file that Restore forwarded, if any. */
export function useSpreadsheetPicker(): SpreadsheetPicker {
  const { documentPicker, generateId } = useServices();
  const [state, setState] = useState<PickerState>({ status: "idle" });

  async function loadFile(getPickResult: () => Promise<DocumentPickResult>): Promise<void> {
    const pickResult = await getPickResult();
    if (pickResult.status === "cancelled") return;
    if (pickResult.status === "tooLarge") {
      setState({ status: "failed", errorCode: "tooLarge", fileName: pickResult.name });
      return;
    }

    const { name, bytes } = pickResult.document;
    setState({ status: "reading", fileName: name });
    await yieldToEventLoop();
    const result = readSpreadsheet(bytes);
    setState(
      "table" in result
        ? { status: "parsed", file: { id: generateId(), name, table: result.table } }
        : {
            status: "failed",
            errorCode: result.errorCode,
            fileName: name,
            document: pickResult.document,
          },
    );
  }

  const load = useAsyncAction(loadFile, {
    onError: () => setState({ status: "failed", errorCode: "unreadable" }),
  });

  const loadForwardedFile = useEffectEvent(() => {
    const forwardedDocument = takeForwardedDocument();
    if (forwardedDocument)
      load.run(async () => ({ status: "picked", document: forwardedDocument }));
  });
  useEffect(() => loadForwardedFile(), []);

  return {
    state,
    isPicking: load.status === "pending",
    // The larger limit lets a backup reach Restore. readSpreadsheet applies the CSV limit.
    pickFile: () => load.run(() => documentPicker.pickDocument(MAXIMUM_BACKUP_BYTES)),
  };
}
