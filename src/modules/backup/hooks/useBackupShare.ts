import { useEffect, useRef, useState } from "react";

import { showToast } from "@/components/feedback/toast";
import { useDatabase } from "@/database/DatabaseProvider";
import { type AsyncAction, useAsyncAction } from "@/hooks/useAsyncAction";
import { ignoreError, ValidationError } from "@/lib/errors";
import { FILE_TYPES } from "@/lib/fileTypes";
import { getToday } from "@/lib/localDate";
import { usePreferencesStore } from "@/modules/preferences/hooks/usePreferences";
import type { StoredFile } from "@/services/services";
import { useServices } from "@/services/ServicesContext";
import { type FileShare, useFileShare } from "@/services/useFileShare";

import { deleteOtherBackupFiles, writeBackupFile } from "../data/backupFileRepository";

interface BackupShare {
  shareBackup: () => void;
  fileShare: FileShare;
  /** Explains fileShare.failure when the records exceed the size limit. */
  sizeErrorMessage: string | null;
  /** True from the closing of the share sheet until the user says whether the file was saved. */
  isAwaitingConfirmation: boolean;
  confirmation: AsyncAction;
  cancelConfirmation: () => void;
}

/** A cancelled share looks like a completed one, so a backup counts only once it is confirmed. */
export function useBackupShare(): BackupShare {
  const database = useDatabase();
  const { files } = useServices();
  const preferencesStore = usePreferencesStore();
  const [sharedFile, setSharedFile] = useState<StoredFile | null>(null);
  const [sizeErrorMessage, setSizeErrorMessage] = useState<string | null>(null);
  const fileShare = useFileShare(FILE_TYPES.json, setSharedFile);

  // An Undo, or a restore before "Share again", can commit after the file is written.
  const isFileStaleRef = useRef(false);
  useEffect(() => {
    return database.addCommitListener(() => {
      isFileStaleRef.current = true;
    });
  }, [database]);

  function createFile(): Promise<StoredFile> {
    isFileStaleRef.current = false;
    setSizeErrorMessage(null);
    const { preferences } = preferencesStore.getState();
    return writeBackupFile(database, files, preferences).catch((error: unknown) => {
      if (error instanceof ValidationError) setSizeErrorMessage(error.userMessage);
      throw error;
    });
  }

  const confirmation = useAsyncAction(async () => {
    preferencesStore.getState().updatePreferences({
      lastBackupDate: getToday(),
      firstUnbackedChangeDate: isFileStaleRef.current ? getToday() : null,
      backupReminderDismissalDate: null,
    });
    setSharedFile(null);
    showToast("Backed up");
    if (sharedFile) await deleteOtherBackupFiles(files, sharedFile.name).catch(ignoreError);
  });

  return {
    shareBackup: () => fileShare.shareFile(createFile),
    fileShare,
    sizeErrorMessage,
    isAwaitingConfirmation: sharedFile !== null,
    confirmation,
    cancelConfirmation() {
      confirmation.reset();
      setSharedFile(null);
    },
  };
}
