export interface FileType {
  mimeType: string;
  /** Uniform Type Identifier, which iOS uses in place of mimeType. */
  uti: string;
}

export const FILE_TYPES = {
  csv: { mimeType: "text/csv", uti: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", uti: "public.json" },
  pdf: { mimeType: "application/pdf", uti: "com.adobe.pdf" },
} satisfies Record<string, FileType>;

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAXIMUM_CSV_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAXIMUM_BACKUP_BYTES = 100 * BYTES_PER_MEGABYTE;

/** Drops a leading byte order mark. Returns null when bytes is not valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
