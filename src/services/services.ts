import type { ComponentType } from "react";

import type { DatabaseConnection } from "@/database/connection";
import type { FileType } from "@/lib/fileTypes";
import type { LocalDate } from "@/lib/localDate";

/** Everything that touches the device. An entry point builds it and passes it to App. */
export interface Services {
  openDatabaseConnection: () => Promise<DatabaseConnection>;
  openKeyValueStorage: () => KeyValueStorage;
  files: FileService;
  sharing: SharingService;
  mail: MailService;
  printing: PrintService;
  documentPicker: DocumentPickerService;
  haptics: { playImpact: () => void };
  appInfo: { version: string; feedbackEmail: string | null };
  generateId: () => string;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  setString: (key: string, value: string) => void;
}

export interface StoredFile {
  name: string;
  uri: string;
}

/** Files at the top level of the app's documents directory. */
export interface FileService {
  /** Writes UTF-8. On failure, an existing file named fileName is unchanged. */
  writeText: (fileName: string, text: string) => Promise<StoredFile>;
  readBytes: (fileName: string) => Promise<Uint8Array>;
  listFileNames: () => Promise<string[]>;
  deleteFile: (fileName: string) => Promise<void>;
}

export interface SharingService {
  isAvailable: () => Promise<boolean>;
  /** Resolves when the share sheet closes, whether the user sent the file or cancelled. */
  shareFile: (uri: string, fileType: FileType) => Promise<void>;
}

export interface MailDraft {
  recipient: string | null;
  subject: string;
  body: string;
}

export interface MailService {
  openDraft: (draft: MailDraft) => Promise<"opened" | "unavailable">;
}

/** iOS takes the margin from PrintService; other platforms take it from the HTML's `@page` rule. */
export const PRINT_MARGIN_POINTS = 36;

export interface PrintService {
  /** Renders html as a US Letter PDF in the documents directory. */
  printToPdf: (fileName: string, html: string) => Promise<StoredFile>;
}

export interface PickedDocument {
  name: string;
  bytes: Uint8Array;
}

export type DocumentPickResult =
  | { status: "picked"; document: PickedDocument }
  | { status: "tooLarge"; name: string }
  | { status: "cancelled" };

export interface DocumentPickerService {
  /** Does not read a file larger than maximumByteCount. */
  pickDocument: (maximumByteCount: number) => Promise<DocumentPickResult>;
}

/** The picker is open while mounted. The parent unmounts it in onSelect and onCancel. */
export interface DatePickerProps {
  title: string;
  value: LocalDate;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  onCancel: () => void;
}
