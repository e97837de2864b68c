import { useEffect, useEffectEvent, useState } from "react";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import { ValidationError } from "@/lib/errors";
import { BYTES_PER_MEGABYTE, MAXIMUM_BACKUP_BYTES } from "@/lib/fileTypes";
import { yieldToEventLoop } from "@/lib/yieldToEventLoop";
import { takeForwardedDocument } from "@/services/forwardedDocument";
import type { DocumentPickerService, FileService, PickedDocument } from "@/services/services";
import { useServices } from "@/services/ServicesContext";

import { readSavedCopy } from "../data/savedCopyRepository";
import {
  type FileSelection,
  parsePickedDocument,
  parseRestoreSource,
} from "../model/restoreSource";
import type { SavedCopy } from "../model/savedCopy";

const READ_ERROR_MESSAGE =
  "Couldn't open this file. If it's stored online, download it to this phone, then try again.";
const UNREADABLE_COPY_MESSAGE = "This copy couldn't be read and may be damaged.";

export interface FileSelectionState {
  selection: FileSelection | null;
  isLoading: boolean;
  errorMessage: string | null;
  /** The saved copy that errorMessage refers to. Null when it refers to another file. */
  unreadableCopy: SavedCopy | null;
  pickFile: () => void;
  selectSavedCopy: (savedCopy: SavedCopy) => void;
  clearSelection: () => void;
}

/** Reads and validates a picked file, a saved copy or the file that Import forwarded. */
export function useFileSelection(): FileSelectionState {
  const { documentPicker, files } = useServices();
  const [selection, setSelection] = useState<FileSelection | null>(null);
  const [requestedCopy, setRequestedCopy] = useState<SavedCopy | null>(null);
  const load = useAsyncAction((loadFile: () => Promise<FileSelection | null>) => loadFile(), {
    onSuccess: (result) => setSelection(result),
  });

  const selectForwardedFile = useEffectEvent(() => {
    const forwardedDocument = takeForwardedDocument();
    if (forwardedDocument) load.run(() => loadForwardedFile(forwardedDocument));
  });
  useEffect(() => selectForwardedFile(), []);

  return {
    selection,
    isLoading: load.status === "pending",
    errorMessage: load.status === "error" ? getLoadErrorMessage(load.error, requestedCopy) : null,
    unreadableCopy: load.status === "error" ? requestedCopy : null,
    pickFile() {
      setRequestedCopy(null);
      load.run(() => loadPickedFile(documentPicker));
    },
    selectSavedCopy(savedCopy) {
      setRequestedCopy(savedCopy);
      load.run(() => loadSavedCopy(files, savedCopy.fileName));
    },
    clearSelection() {
      setSelection(null);
      load.reset();
    },
  };
}

async function loadPickedFile(picker: DocumentPickerService): Promise<FileSelection | null> {
  const result = await picker.pickDocument(MAXIMUM_BACKUP_BYTES);
  if (result.status === "cancelled") return null;
  if (result.status === "picked") return parsePickedDocument(result.document);
  throw new ValidationError(`${result.name} exceeds ${MAXIMUM_BACKUP_BYTES} bytes`, {
    userMessage: `This file is too large. A backup can be up to ${MAXIMUM_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB.`,
  });
}

async function loadSavedCopy(files: FileService, fileName: string): Promise<FileSelection> {
  return parseRestoreSource("savedCopy", fileName, await readSavedCopy(files, fileName));
}

async function loadForwardedFile(forwardedDocument: PickedDocument): Promise<FileSelection> {
  await yieldToEventLoop();
  return parsePickedDocument(forwardedDocument);
}

function getLoadErrorMessage(error: unknown, requestedCopy: SavedCopy | null): string {
  // The other messages suggest downloading the file again, which is impossible for a saved copy.
  if (requestedCopy) return UNREADABLE_COPY_MESSAGE;
  return error instanceof ValidationError ? error.userMessage : READ_ERROR_MESSAGE;
}
