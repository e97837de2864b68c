import { View } from "react-native";

import type { DatabaseConnection } from "@/database/connection";
import type { FileType } from "@/lib/fileTypes";
import type {
  DatePickerProps,
  DocumentPickResult,
  KeyValueStorage,
  MailDraft,
  Services,
} from "@/services/services";

import { generateSequentialId } from "./seeds";

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Every method is a jest.fn, so a test can read its calls or replace its result. */
export function createFakeServices(connection: DatabaseConnection, storage: KeyValueStorage) {
  /** The documents directory: text by file name. A "PDF" holds the HTML that was printed. */
  const storedFiles = new Map<string, string>();

  async function storeFile(fileName: string, text: string) {
    storedFiles.set(fileName, text);
    return { name: fileName, uri: `file:///documents/${fileName}` };
  }

  async function readFile(fileName: string): Promise<Uint8Array> {
    const text = storedFiles.get(fileName);
    if (text === undefined) throw new Error(`No file is named ${fileName}`);
    return Uint8Array.from(Buffer.from(text));
  }

  const services = {
    openDatabaseConnection: jest.fn(async () => connection),
    openKeyValueStorage: jest.fn(() => storage),
    files: {
      writeText: jest.fn(storeFile),
      readBytes: jest.fn(readFile),
      listFileNames: jest.fn(async () => [...storedFiles.keys()]),
      deleteFile: jest.fn(async (fileName: string) => void storedFiles.delete(fileName)),
    },
    sharing: {
      isAvailable: jest.fn(async (): Promise<boolean> => true),
      shareFile: jest.fn(async (_uri: string, _fileType: FileType) => {}),
    },
    mail: {
      openDraft: jest.fn(async (_draft: MailDraft): Promise<"opened" | "unavailable"> => "opened"),
    },
    printing: { printToPdf: jest.fn(storeFile) },
    documentPicker: {
      pickDocument: jest.fn(async (_maximumByteCount: number): Promise<DocumentPickResult> => ({
        status: "cancelled",
      })),
    },
    haptics: { playImpact: jest.fn() },
    appInfo: { version: "1.2.3", feedbackEmail: null as string | null },
    generateId: generateSequentialId,
    DatePicker: (props: DatePickerProps) => <View testID="datePicker" {...props} />,
  } satisfies Services;

  return { ...services, storedFiles };
}
