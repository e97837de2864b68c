import { detectFileKind } from "@/lib/fileKind";
import { BYTES_PER_MEGABYTE, decodeUtf8, MAXIMUM_CSV_BYTES } from "@/lib/fileTypes";

import { parseTable } from "./table/parseTable";
import { hasContent, type Table } from "./table/table";

export const FILE_ERRORS = {
  unreadable: {
    title: "Couldn't open that file",
    message: "If it's stored online, download it to this phone first, then try again.",
  },
  tooLarge: {
    title: "This file is too large",
    message: `A spreadsheet can be up to ${MAXIMUM_CSV_BYTES / BYTES_PER_MEGABYTE} MB. Split it into smaller files and import each one.`,
  },
  notUtf8: {
    title: "This file needs to be saved again",
    message:
      "Open it in your spreadsheet app and save it as “CSV UTF-8”, then choose the new file.",
  },
  notCsv: {
    title: "This isn't a CSV file",
    message: "In your spreadsheet app, save a copy as “CSV UTF-8”, then choose that file.",
  },
  backup: {
    title: "This is a Hoursprout backup",
    message:
      "A backup is restored rather than imported. You'll see what it holds before anything changes.",
  },
  empty: {
    title: "This file has no rows",
    message: "A CSV file holds one sheet. Open the sheet with your hours, then save it again.",
  },
  noTable: {
    title: "Couldn't find your hours",
    message:
      "Each row needs a date and the time spent, under headings such as Date, Student, Subject and Minutes.",
  },
};

export type FileErrorCode = keyof typeof FILE_ERRORS;

/** Checks, decodes and parses a picked file. Never throws. */
export function readSpreadsheet(
  bytes: Uint8Array,
): { table: Table } | { errorCode: FileErrorCode } {
  const text = decodeUtf8(bytes);
  if (text === null) return { errorCode: "notUtf8" };
  if (!/\S/.test(text)) return { errorCode: "empty" };

  const fileKind = detectFileKind(text);
  if (fileKind === "backup") return { errorCode: "backup" };
  if (bytes.length > MAXIMUM_CSV_BYTES) return { errorCode: "tooLarge" };

  const table = parseTable(text);
  if (!table) return { errorCode: fileKind === "csv" ? "noTable" : "notCsv" };
  return table.rows.some(hasContent) ? { table } : { errorCode: "empty" };
}
