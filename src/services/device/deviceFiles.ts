import { File, Paths } from "expo-file-system";

import type { FileService } from "../services";
import { deleteTemporaryFile, moveToDocuments } from "./temporaryFiles";

export const deviceFiles: FileService = {
  async writeText(fileName, text) {
    // A write that fails on a full disk must not truncate an earlier file with the same name.
    const temporaryFile = new File(Paths.cache, fileName);
    try {
      writeUtf8(temporaryFile, text);
    } catch (error) {
      deleteTemporaryFile(temporaryFile);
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

/** Android would copy a string to the Java heap twice, which a large backup can exhaust. */
function writeUtf8(file: File, text: string): void {
  const bytes = new TextEncoder().encode(text);
  file.write(bytes);
  // Android ignores the count that FileChannel.write returns, which is short on a full disk.
  if (file.size !== bytes.length) {
    throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${file.uri}`);
  }
}
