import { nativeApplicationVersion } from "expo-application";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import { ignoreError } from "@/lib/errors";

import type { Services } from "../services";
import { DeviceDatePicker } from "./DeviceDatePicker";
import { deviceDocumentPicker } from "./deviceDocumentPicker";
import { deviceFiles } from "./deviceFiles";
import { deviceMail } from "./deviceMail";
import { devicePrinting } from "./devicePrinting";
import { deviceSharing } from "./deviceSharing";
import { openMmkvStorage } from "./mmkvStorage";
import { openSqliteConnection } from "./sqliteConnection";

export const deviceServices: Services = {
  openDatabaseConnection: () => openSqliteConnection("hoursprout.db"),
  openKeyValueStorage: openMmkvStorage,
  files: deviceFiles,
  sharing: deviceSharing,
  mail: deviceMail,
  printing: devicePrinting,
  documentPicker: deviceDocumentPicker,
  haptics: { playImpact: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignoreError) },
  appInfo: {
    version: nativeApplicationVersion ?? "unknown",
    feedbackEmail: Constants.expoConfig?.extra?.feedbackEmail || null,
  },
  generateId: randomUUID,
  DatePicker: DeviceDatePicker,
};
