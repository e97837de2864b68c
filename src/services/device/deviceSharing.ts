import { isAvailableAsync, shareAsync } from "expo-sharing";

import type { SharingService } from "../services";

export const deviceSharing: SharingService = {
  isAvailable: () => isAvailableAsync(),
  shareFile: (uri, { mimeType, uti }) => shareAsync(uri, { mimeType, UTI: uti }),
};
