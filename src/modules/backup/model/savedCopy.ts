import dayjs from "dayjs";

const FILE_NAME_PATTERN = /^hoursprout-copy_(\d+)_(\d{8}T\d{4})_(\d+)-logs\.json$/;

/** A backup of the data that a restore replaced. Its name holds these fields, so listing reads no file. */
export interface SavedCopy {
  fileName: string;
  /** Increases with each copy, so the name is unique and the order is right whatever the clock. */
  sequenceNumber: number;
  /** Local time, as YYYYMMDDTHHmm. */
  createdAt: string;
  logCount: number;
}

export function buildSavedCopyName(
  sequenceNumber: number,
  createdAt: string,
  logCount: number,
): string {
  const localTime = dayjs(createdAt).format("YYYYMMDD[T]HHmm");
  return `hoursprout-copy_${sequenceNumber}_${localTime}_${logCount}-logs.json`;
}

/** Returns null for the name of any other file. */
export function parseSavedCopyName(fileName: string): SavedCopy | null {
  const [, sequenceNumber, createdAt, logCount] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (createdAt === undefined) return null;
  return {
    fileName,
    sequenceNumber: Number(sequenceNumber),
    createdAt,
    logCount: Number(logCount),
  };
}
