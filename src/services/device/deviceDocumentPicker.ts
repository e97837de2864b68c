import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { DocumentPickerService } from "../services";
import { deleteTemporaryFile } from "./temporaryFiles";

export const deviceDocumentPicker: DocumentPickerService = {
  async pickDocument(maximumByteCount) {
    // Providers disagree on the MIME type of a CSV file, so every type is selectable.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return { status: "cancelled" };

    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maximumByteCount) return { status: "tooLarge", name: asset.name };
      return { status: "picked", document: { name: asset.name, bytes: await cachedCopy.bytes() } };
    } finally {
      deleteTemporaryFile(cachedCopy);
    }
  },
};
