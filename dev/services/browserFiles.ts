import type { FileService, PrintService, SharingService } from "@/services/services";

import { isFaultEnabled, throwIfFaultEnabled } from "./faults";

/** The documents directory, kept in memory. A file's name is also its URI. */
const filesByName = new Map<string, Blob>();

function getFile(fileName: string): Blob {
  const file = filesByName.get(fileName);
  if (!file) throw new Error(`No file is named ${fileName}`);
  return file;
}

export const browserFiles: FileService = {
  async writeText(fileName, text) {
    throwIfFaultEnabled("fileWrite");
    filesByName.set(fileName, new Blob([text]));
    return { name: fileName, uri: fileName };
  },
  async readBytes(fileName) {
    throwIfFaultEnabled("fileRead");
    return new Uint8Array(await getFile(fileName).arrayBuffer());
  },
  listFileNames: async () => [...filesByName.keys()],
  deleteFile: async (fileName) => void filesByName.delete(fileName),
};

/** Sharing downloads the file. */
export const browserSharing: SharingService = {
  isAvailable: async () => !isFaultEnabled("sharing"),
  async shareFile(uri) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(getFile(uri));
    link.download = uri;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

/** A page cannot write a PDF, so this stores the HTML, which the browser can print. */
export const browserPrinting: PrintService = {
  printToPdf: (fileName, html) => browserFiles.writeText(fileName.replace(/\.pdf$/, ".html"), html),
};
