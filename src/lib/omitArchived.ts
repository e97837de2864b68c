/** keptId names an archived record that stays in the result, such as the value of an edited row. */
export function omitArchived<T extends { id: string; isArchived: boolean }>(
  records: readonly T[],
  keptId?: string | null,
): T[] {
  return records.filter(({ id, isArchived }) => !isArchived || id === keptId);
}
