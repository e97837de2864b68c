import type { ReactElement } from "react";

import type { FileShare } from "@/services/useFileShare";

import { Notice } from "./Notice";

/** Explains a failure of useFileShare. Renders nothing when there is none. */
export function FileShareNotice({ fileShare }: { fileShare: FileShare }): ReactElement | null {
  const { failure, shareFile } = fileShare;
  if (!failure) return null;

  if (failure.step === "create") {
    return (
      <Notice
        tone="danger"
        message="Couldn't create the file. Your records are safe. Check that this phone has free space, then try again."
      />
    );
  }
  return (
    <Notice
      tone="danger"
      message={`Couldn't open sharing. The file is kept on this phone as ${failure.file.name}`}
      action={{ label: "Share again", onPress: () => shareFile(async () => failure.file) }}
    />
  );
}
