import { File, Paths } from "expo-file-system";

import type { StoredFile } from "../services";

/** Replaces any document named fileName. Deletes temporaryFile when the move fails. */
export async function moveToDocuments(temporaryFile: File, fileName: string): Promise<StoredFile> {
  try {
    const destination = new File(Paths.document, fileName);
    await temporaryFile.move(destination, { overwrite: true });
    return { name: fileName, uri: destination.uri };
  } catch (error) {
    deleteTemporaryFile(temporaryFile);
    throw error;
  }
}

/** Never throws, so it cannot replace the result or the error of the operation that it follows. */
export function deleteTemporaryFile(temporaryFile: File): void {
  try {
    temporaryFile.delete();
  } catch {
    // The file was never created, or it stays until the system purges the cache directory.
  }
}
