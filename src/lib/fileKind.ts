type FileKind = "backup" | "csv" | "unknown";

/** The value of `format`, the first property of a backup file. */
export const BACKUP_FORMAT_NAME = "hoursprout-backup";

const BACKUP_PREFIX = `{"format":"${BACKUP_FORMAT_NAME}"`;
const SAMPLE_LENGTH = 8192;

/** JSON objects, RTF, XML, HTML and PDF contain separators too, and a binary file contains U+0000. */
const OTHER_FORMAT_PATTERN = /^([[\s]*\{\s*["\\]|<(\?xml|!doctype|html)|%PDF-)/i;
const SEPARATOR_PATTERN = /[,;\t|]/;

/** Classifies text without parsing it, so a truncated or invalid backup is still "backup". */
export function detectFileKind(text: string): FileKind {
  const sample = text.slice(0, SAMPLE_LENGTH).trim();
  if (sample.startsWith("{")) {
    if (BACKUP_PREFIX.startsWith(sample) || text.includes(`"${BACKUP_FORMAT_NAME}"`))
      return "backup";
  }
  if (OTHER_FORMAT_PATTERN.test(sample) || sample.includes("\0")) return "unknown";
  return SEPARATOR_PATTERN.test(sample) ? "csv" : "unknown";
}
