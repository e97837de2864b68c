import { File, Paths } from "expo-file-system";

import type { FileService, StoredFile } from "../services";

export async function moveToDocuments(source: File, fileName: string): Promise<StoredFile> {
  const destination = new File(Paths.document, fileName);
  await source.move(destination, { overwrite: true });
  return { name: fileName, uri: destination.uri };
}

export const deviceFiles: FileService = {
  async writeText(fileName, text) {
    // A write that fails on a full disk must not truncate an earlier file with the same name.
    const temporaryFile = new File(Paths.cache, fileName);
    try {
      temporaryFile.write(text);
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      throw error;
    }
    return moveToDocuments(temporaryFile, fileName);
  },
  async readBytes(fileName) {
    return new File(Paths.document, fileName).bytes();
  },
  async listFileNames() {
    return Paths.document
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => file.name);
  },
  async deleteFile(fileName) {
    new File(Paths.document, fileName).delete();
  },
};
