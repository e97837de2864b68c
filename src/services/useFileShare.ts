import { useState } from "react";

import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { FileType } from "@/lib/fileTypes";

import type { StoredFile } from "./services";
import { useServices } from "./ServicesContext";

type FileFactory = () => Promise<StoredFile>;

type FileShareFailure = { step: "create" } | { step: "share"; file: StoredFile };

export interface FileShare {
  /** Calls createFile, then opens the share sheet. Ignored while a share is in progress. */
  shareFile: (createFile: FileFactory) => void;
  isPending: boolean;
  failure: FileShareFailure | null;
}

/** onSheetClosed also runs after a cancelled share, which the platforms report as a success. */
export function useFileShare(
  fileType: FileType,
  onSheetClosed?: (file: StoredFile) => void,
): FileShare {
  const { sharing } = useServices();
  const [createdFile, setCreatedFile] = useState<StoredFile | null>(null);

  const share = useAsyncAction(
    async (createFile: FileFactory) => {
      setCreatedFile(null);
      const file = await createFile();
      setCreatedFile(file);
      if (!(await sharing.isAvailable())) throw new Error(`Sharing is unavailable for ${file.uri}`);
      await sharing.shareFile(file.uri, fileType);
      return file;
    },
    { onSuccess: (file) => onSheetClosed?.(file) },
  );

  const failure: FileShareFailure = createdFile
    ? { step: "share", file: createdFile }
    : { step: "create" };
  return {
    shareFile: share.run,
    isPending: share.status === "pending",
    failure: share.status === "error" ? failure : null,
  };
}
