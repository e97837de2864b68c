export interface ArchivableRecord {
  id: string;
  isArchived: boolean;
}

/** keptId names an archived record that stays in the result, such as the value of an edited row. */
export function omitArchived<T extends ArchivableRecord>(
  records: readonly T[],
  keptId?: string | null,
): T[] {
  return records.filter(({ id, isArchived }) => !isArchived || id === keptId);
}
